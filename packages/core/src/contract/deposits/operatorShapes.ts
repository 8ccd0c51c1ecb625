import * as z from 'zod';

import { day, id, instant, requiredText, typedDigits, typedInstant, won } from '../shapes';

import { depositShape, withdrawalShape } from './shapes';

export const bankTransferId = requiredText(100);
export const bankTime = typedInstant.refine((text) => text >= '2000', 'date');
export const virtualAccountInput = typedDigits(/^\w{1,40}$/, 'invalid');

export const TRANSFER_STATUSES = [
  'pending',
  'confirmed',
  'unmatched',
  'returning',
  'returned',
  'reversed',
] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export const transferShape = z.object({
  id,
  /** The bank's id. */
  transferId: z.string(),
  virtualAccountNo: z.string().nullable(),
  memberId: id.nullable(),
  nickname: z.string().nullable(),
  amount: won,
  status: z.enum(TRANSFER_STATUSES),
  transferredAt: instant,
  notifiedAt: instant,
  /** Null unless it was matched to a member. */
  confirmsAt: instant.nullable(),
});
export type Transfer = z.output<typeof transferShape>;

const ofMember = { memberId: id, nickname: z.string() };

export const memberDepositShape = depositShape.extend(ofMember);
export type MemberDeposit = z.output<typeof memberDepositShape>;

export const memberWithdrawalShape = withdrawalShape.extend({
  ...ofMember,
  /** How often the bank was asked without a final answer. */
  unansweredTries: z.int(),
});

export const debtorShape = z.object({
  ...ofMember,
  arrears: won,
  oldestDueOn: day,
  daysLate: z.int(),
});
export type Debtor = z.output<typeof debtorShape>;

export const arrearsBandShape = z.object({
  fromDays: z.int(),
  toDays: z.int().nullable(),
  members: z.int(),
  amount: won,
});
export type ArrearsBand = z.output<typeof arrearsBandShape>;

export const booksShape = z.object({
  /** Worked out afresh from the ledger's entries. */
  balanced: z.boolean(),
  /** Below zero it is the operator's debt. */
  fundBalance: won,
  /** What the fund would yet have to cover if everyone who has had a payout stopped paying. */
  fundExposure: won,
  /** What the fund has covered and not yet been repaid. */
  fundCovering: won,
  bank: z.object({
    inBooks: won,
    /** Null, like `agrees`, when the bank did not answer. */
    atBank: won.nullable(),
    /** Sent out with no final answer yet. The bank may be lower by up to this much. */
    inFlight: won,
    agrees: z.boolean().nullable(),
  }),
});
export type Books = z.output<typeof booksShape>;
