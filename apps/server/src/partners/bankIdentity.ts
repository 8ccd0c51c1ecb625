import { bankAccountInput, id, identityInput } from '@group-savings/core';
import * as z from 'zod';

import type { PartnerOperation } from './link';

/** `personKey` is the same for one person at every bank, and null when the details do not match. */
export const verifyHolder = {
  path: '/bank/verify-holder',
  request: identityInput,
  reply: z.object({ personKey: z.string().min(1).nullable() }),
} satisfies PartnerOperation;

/** The same `customerId` always gives the same account. */
export const issueVirtualAccount = {
  path: '/bank/virtual-accounts',
  request: z.object({ customerId: id, holder: z.string() }),
  reply: bankAccountInput,
} satisfies PartnerOperation;

/** The code appears as the sender's name on the account's statement. */
export const sendOneWon = {
  path: '/bank/one-won-transfers',
  request: z.object({ id, bankAccount: bankAccountInput, code: z.string() }),
  reply: z.object({}),
} satisfies PartnerOperation;
