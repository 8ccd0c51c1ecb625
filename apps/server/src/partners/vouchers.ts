import { id } from '@group-savings/core';
import * as z from 'zod';

import type { PartnerOperation } from './link';

/** The same `id` gives the same code. Null when it is refused or was cancelled. */
export const issueVoucher = {
  path: '/vouchers/issue',
  request: z.object({ id, item: z.string() }),
  reply: z.object({ code: z.string().min(1).nullable() }),
} satisfies PartnerOperation;

/** Voids the voucher, or makes sure that it is never issued. */
export const cancelVoucher = {
  path: '/vouchers/cancel',
  request: z.object({ id }),
  reply: z.object({}),
} satisfies PartnerOperation;
