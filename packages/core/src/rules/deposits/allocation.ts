import { daysBetween, koreanDay } from '../calendar';
import type { Day } from '../calendar';

import { outstandingOn, unpaidAmount } from './owed';
import type { Debt } from './owed';

/** When something happened. `order` ranks what happened within one millisecond. */
export interface Moment {
  ms: number;
  order: number;
}

/** What a member's money goes to: a deposit, or prepaid credit that was sent back to them. */
export interface Claim extends Omit<Debt, 'paid' | 'paidLate'> {
  kind: 'deposit' | 'refund';
  /** Until then it neither takes money nor stands in the way of later claims. */
  arose: Moment;
  opensMs: number;
}

export interface Payment {
  amount: number;
  /** By the bank's clock, however late the notice came. */
  made: Moment;
  reversed: Moment | null;
  confirmsMs: number;
}

export interface PaidPart {
  payment: Payment;
  amount: number;
  /** It repaid arrears. */
  late: boolean;
}

export interface Allocation<Owed extends Claim = Claim> extends Debt {
  claim: Owed;
  /** Oldest first. */
  parts: PaidPart[];
}

interface Credit {
  payment: Payment;
  left: number;
}

const byMoment = (a: Moment, b: Moment): number => a.ms - b.ms || a.order - b.order;
const dayMade = ({ made }: Payment): Day => koreanDay(new Date(made.ms));

function byDueOrder(a: Claim, b: Claim): number {
  if (a.dueOn !== b.dueOn) return a.dueOn < b.dueOn ? -1 : 1;
  // A refund is owed at once, and a deposit only at the end of its day.
  if (a.kind !== b.kind) return a.kind === 'refund' ? -1 : 1;
  return a.arose.order - b.arose.order;
}

function unpaid<Owed extends Claim>(claim: Owed): Allocation<Owed> {
  const { dueOn, amount, fee, waivedInterest } = claim;
  return { claim, dueOn, amount, fee, waivedInterest, paid: 0, paidLate: [], parts: [] };
}

function addPart(debt: Allocation, payment: Payment, amount: number): void {
  const isDeposit = debt.claim.kind === 'deposit';
  const days = daysBetween(debt.dueOn, dayMade(payment));
  const late = isDeposit ? days > 0 : byMoment(payment.made, debt.claim.arose) > 0;
  const towardsAmount = Math.min(amount, unpaidAmount(debt));
  if (isDeposit && late && towardsAmount > 0) debt.paidLate.push({ amount: towardsAmount, days });
  debt.paid += amount;
  debt.parts.push({ payment, amount, late });
}

function takeBack(debt: Allocation, reversed: Payment): void {
  const kept = debt.parts.filter(({ payment }) => payment !== reversed);
  if (kept.length === debt.parts.length) return;
  Object.assign(debt, unpaid(debt.claim));
  for (const { payment, amount } of kept) addPart(debt, payment, amount);
}

/** Interest stops once the amount is in, so whether a debt is cleared does not depend on the day. */
export function isCleared(debt: Debt): boolean {
  return debt.paid >= debt.amount && outstandingOn(debt, debt.dueOn) === 0;
}

/** Spends credit, oldest first, on debts in due order, and stops at the first that is not open. */
function spend(credits: Credit[], debts: readonly Allocation[], now: Moment): void {
  for (const debt of debts) {
    if (byMoment(debt.claim.arose, now) > 0) continue;
    for (let [credit] = credits; credit && !isCleared(debt); [credit] = credits) {
      if (debt.claim.opensMs > now.ms) return;
      // Only a deposit bears interest.
      const day = debt.claim.kind === 'deposit' ? dayMade(credit.payment) : debt.dueOn;
      const amount = Math.min(credit.left, outstandingOn(debt, day));
      addPart(debt, credit.payment, amount);
      credit.left -= amount;
      if (credit.left === 0) credits.shift();
    }
  }
}

/**
 * Plays one member's history through, in the order in which it really happened, and gives what each
 * claim has been paid, in due order. What is left of the payments is prepaid credit. The result does
 * not depend on when notices arrived, which is what makes a late one harmless.
 */
export function allocate<Owed extends Claim>(
  claims: readonly Owed[],
  payments: readonly Payment[],
  openUntilMs: number
): Allocation<Owed>[] {
  const debts = [...claims].sort(byDueOrder).map(unpaid);
  let credits: Credit[] = [];

  const events: { at: Moment; happen?(): void }[] = [];
  for (const { arose, opensMs } of claims) {
    if (opensMs <= arose.ms) events.push({ at: arose });
    else if (opensMs <= openUntilMs) events.push({ at: { ms: opensMs, order: 0 } });
  }
  for (const payment of payments) {
    const arrive = (): void => void credits.push({ payment, left: payment.amount });
    const reverse = (): void => {
      credits = credits.filter((credit) => credit.payment !== payment);
      for (const debt of debts) takeBack(debt, payment);
    };
    events.push({ at: payment.made, happen: arrive });
    if (payment.reversed) events.push({ at: payment.reversed, happen: reverse });
  }

  for (const { at, happen } of events.sort((a, b) => byMoment(a.at, b.at))) {
    happen?.();
    if (credits.length > 0) spend(credits, debts, at);
  }
  return debts;
}
