import { daysBetween } from '../calendar';
import type { Day } from '../calendar';
import { BASIS_POINTS, sum } from '../money';

/** Charged on the unpaid amount for each midnight after the due time. */
export const LATE_INTEREST_BP = 5;

export const DEPOSIT_STATUSES = ['due', 'pending', 'confirmed', 'overdue', 'covered'] as const;
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];

/** This much of a deposit's amount was unpaid for this many midnights. */
export interface LateSpell {
  amount: number;
  days: number;
}

/** Enough to work out what a deposit lacks on any day, so interest needs no daily write. */
export interface Debt {
  dueOn: Day;
  amount: number;
  fee: number;
  /** Counts towards the amount, then the fee, then interest. */
  paid: number;
  /** The parts of the amount that were paid late. */
  paidLate: LateSpell[];
  waivedInterest: number;
}

export function unpaidAmount({ amount, paid }: Pick<Debt, 'amount' | 'paid'>): number {
  return Math.max(0, amount - paid);
}

export function lateSpells(debt: Debt, day: Day): LateSpell[] {
  const amount = unpaidAmount(debt);
  if (amount === 0 || day <= debt.dueOn) return debt.paidLate;
  return [...debt.paidLate, { amount, days: daysBetween(debt.dueOn, day) }];
}

/** All the interest charged up to this day, paid or not. */
export function lateInterestOn(debt: Debt, day: Day): number {
  const wonDays = sum(lateSpells(debt, day).map(({ amount, days }) => amount * days));
  return Math.max(0, Math.floor((wonDays * LATE_INTEREST_BP) / BASIS_POINTS) - debt.waivedInterest);
}

/** What clears the debt if it is sent on this day. */
export function outstandingOn(debt: Debt, day: Day): number {
  return debt.amount + debt.fee + lateInterestOn(debt, day) - debt.paid;
}

export function unpaidInterestOn(debt: Debt, day: Day): number {
  return Math.min(lateInterestOn(debt, day), outstandingOn(debt, day));
}
