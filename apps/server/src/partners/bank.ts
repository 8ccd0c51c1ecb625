import { bankAccountInput, id, MAX_AMOUNT_WON, won } from '@group-savings/core';
import { bankTime, bankTransferId, virtualAccountInput } from '@group-savings/core/operator';
import * as z from 'zod';

import type { PartnerOperation } from './link';

export const BANK_NOTICE_PATH = '/webhooks/bank';

/** A reversal repeats the transfer's details, since it may overtake the transfer's own notice. */
export const bankNotice = z.object({
  kind: z.enum(['transfer', 'reversal']),
  transferId: bankTransferId,
  virtualAccountNo: virtualAccountInput,
  amount: won.min(1).max(MAX_AMOUNT_WON),
  transferredAt: bankTime,
});
export type BankNotice = z.output<typeof bankNotice>;

/** `paid` and `refused` are final for that `id`. */
const sendingOutcome = z.object({ status: z.enum(['paid', 'refused', 'pending']) });
export type SendingOutcome = z.output<typeof sendingOutcome>;

export const sendWithdrawal = {
  path: '/bank/withdrawals',
  request: z.object({ id, amount: won, bankAccount: bankAccountInput }),
  reply: sendingOutcome,
} satisfies PartnerOperation;

export const returnToSender = {
  path: '/bank/returns',
  request: z.object({ id, transferId: bankTransferId }),
  reply: sendingOutcome,
} satisfies PartnerOperation;

export const askBankBalance = {
  path: '/bank/balance',
  request: z.object({}),
  reply: z.object({ balance: won }),
} satisfies PartnerOperation;
