import * as z from 'zod';

import { DEPOSIT_STATUSES } from '../../rules/deposits';
import { day, id, instant, won } from '../shapes';

export const depositShape = z.object({
  id,
  positionId: id,
  stageId: id,
  stageName: z.string(),
  /** Which month of the stage, from 1. */
  round: z.int(),
  month: day,
  amount: won,
  fee: won,
  /** All that has been charged so far, paid or not, less what was waived. */
  lateInterest: won,
  /** Interest is 0.05% of the sum of amount × days, rounded down. */
  interestWorking: z.array(z.object({ amount: won, days: z.int() })),
  waivedInterest: won,
  paid: won,
  /** The amount, fee and interest still to send. */
  outstanding: won,
  status: z.enum(DEPOSIT_STATUSES),
  /** Money sent before this day waits as prepaid credit. */
  opensOn: day,
  dueAt: instant,
  /** The bank's time for the payment that completed it. */
  receivedAt: instant.nullable(),
  /** While it is pending: when it will be confirmed. */
  confirmsAt: instant.nullable(),
  confirmedAt: instant.nullable(),
  /** The assurance fund's cover, which stays on record after repayment. */
  coveredAt: instant.nullable(),
  coveredAmount: won,
});
export type Deposit = z.output<typeof depositShape>;

export const stageMoneyShape = z.object({
  position: z.int(),
  deposits: z.array(depositShape),
  /** What clears this stage's overdue deposits or, with none, its next one. Null once all are paid. */
  toSend: z
    .object({
      /** `forThisStage` + `forOthers` − `fromCredit`. */
      amount: won,
      forThisStage: won,
      /** Money goes in due order, so what falls due earlier elsewhere is paid first. */
      forOthers: won,
      fromCredit: won,
      dueAt: instant,
      overdue: z.boolean(),
      /** Set while the deposit has yet to open: nothing needs sending before this day. */
      opensOn: day.nullable(),
    })
    .nullable(),
  /** The month whose payout comes next, or the last one. */
  currentRound: z.object({
    round: z.int(),
    dueAt: instant,
    payoutDay: day,
    members: z.array(
      z.object({ position: z.int(), nickname: z.string(), status: z.enum(DEPOSIT_STATUSES) })
    ),
  }),
  roundsPaidOut: z.int(),
  payout: z.object({
    amount: won,
    day,
    status: z.enum(['scheduled', 'paid', 'held']),
    /** Why it is held or, while scheduled, why it would be. */
    holdReason: z.enum(['arrears', 'repayment_pending']).nullable(),
    heldAmount: won,
    /** The part that repaid arrears in place of reaching the wallet. */
    setAgainstArrears: won,
    paidAt: instant.nullable(),
  }),
  arrears: won,
  prepaidCredit: won,
});
export type StageMoney = z.output<typeof stageMoneyShape>;

export const arrearsShape = z.object({
  arrears: won,
  /** What clears the arrears if sent on each of the next seven days, today first. */
  payoff: z.array(z.object({ day, amount: won })),
  /** The deposits that are owed, oldest first. */
  deposits: z.array(depositShape),
  /** The rest of the arrears: refunded credit whose transfer the bank later reversed. */
  reversedRefunds: won,
  /** Repaid by transfer but not yet confirmed. Restrictions last until it is. */
  repaymentPending: won,
  repaymentConfirmsAt: instant.nullable(),
  walletBalance: won,
  heldPayouts: z.array(z.object({ stageId: id, stageName: z.string(), amount: won })),
  /** Every deposit that the fund has covered, repaid or not, newest first. */
  covers: z.array(depositShape),
});
export type Arrears = z.output<typeof arrearsShape>;

export const WITHDRAWAL_STATUSES = ['pending', 'paid', 'returned'] as const;
export const WITHDRAWAL_SOURCES = ['wallet', 'prepaid'] as const;

export const withdrawalShape = z.object({
  id,
  /** `prepaid` is a refund of prepaid credit. */
  source: z.enum(WITHDRAWAL_SOURCES),
  amount: won,
  /** `pending` stays reserved until the bank answers. `returned` is back where it came from. */
  status: z.enum(WITHDRAWAL_STATUSES),
  bankAccount: z.object({ bank: z.string(), number: z.string() }).nullable(),
  createdAt: instant,
  settledAt: instant.nullable(),
});
export type Withdrawal = z.output<typeof withdrawalShape>;

export const walletShape = z.object({
  balance: won,
  /** What may be withdrawn or spent: the balance less `arrears` and `repaymentPending`. */
  available: won,
  arrears: won,
  repaymentPending: won,
  heldPayouts: won,
  /** Reserved for withdrawals and refunds that the bank has yet to answer. */
  withdrawing: won,
  prepaidCredit: won,
  refundableCredit: won,
  /** Daily wallet points: those credited today, and all so far. */
  pointsToday: z.int(),
  pointsEarned: z.int(),
});
export type Wallet = z.output<typeof walletShape>;

export const walletTxnShape = z.object({
  id: z.string(),
  userId: id,
  type: z.enum(['payout', 'withdraw', 'shop_pay', 'repayment']),
  /** Negative when money left. A positive `withdraw` or `shop_pay` is money that came back. */
  amount: won,
  balanceAfter: won,
  /** The position, withdrawal or order. */
  refId: z.string().nullable(),
  /** For a payout. */
  stageName: z.string().nullable(),
  at: instant,
});
export type WalletTxn = z.output<typeof walletTxnShape>;

export const REPAYMENT_SOURCES = ['wallet', 'held_payout'] as const;
export type RepaymentSource = (typeof REPAYMENT_SOURCES)[number];

export const sandboxTransferShape = z.object({
  transferId: z.string(),
  virtualAccountNo: z.string(),
  amount: won,
  transferredAt: instant,
  reversedAt: instant.nullable(),
});
export type SandboxTransfer = z.output<typeof sandboxTransferShape>;
