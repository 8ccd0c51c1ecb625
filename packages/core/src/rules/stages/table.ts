import { monthOf, payoutDayFor } from '../calendar';
import type { Day } from '../calendar';
import { BASIS_POINTS, sum } from '../money';

import { audienceOf } from './audiences';
import type { Audience } from './audiences';
import { dueOnFor } from './dates';
import type { StageDates } from './dates';
import { ASSURANCE_FEE_BP, MAX_ANNUAL_RATE_BP } from './limits';

export interface StageFigures {
  months: number;
  payout: number;
  annualRateBp: number;
}

export interface TableRow {
  index: number;
  monthlyDeposit: number;
  /** All the deposits, without the fee. */
  totalPaid: number;
  netResult: number;
  audience: Audience;
}

export function toBasisPoints(rate: number): number {
  return Math.round(rate * BASIS_POINTS);
}

export function assuranceFee(payout: number): number {
  return Math.floor((payout * ASSURANCE_FEE_BP) / BASIS_POINTS);
}

/** M/N × (1 + r/12 × ((N+1)/2 − k)), rounded half up. The last position takes what is left of M. */
export function monthlyDeposits({ months, payout, annualRateBp }: StageFigures): number[] {
  // Twelve months, and a factor of two that clears the half in (N+1)/2.
  const whole = 24 * BASIS_POINTS;
  const divisor = whole * months;
  const allButLast = Array.from({ length: months - 1 }, (_, before) => {
    const share = whole + annualRateBp * (months - 1 - 2 * before);
    return Math.floor((payout * share + divisor / 2) / divisor);
  });
  return [...allButLast, payout - sum(allButLast)];
}

/** No deposit is below this, at any rate, for this payout or more over these months or fewer. */
export function depositFloor(payout: number, months: number): number {
  const mostEarned = ((MAX_ANNUAL_RATE_BP / BASIS_POINTS) * months) / 24;
  return Math.floor((payout / months) * (1 - mostEarned));
}

export function tableRow(
  { months, payout, fee }: { months: number; payout: number; fee: number },
  { index, monthlyDeposit }: Pick<TableRow, 'index' | 'monthlyDeposit'>
): TableRow {
  const totalPaid = months * monthlyDeposit;
  const netResult = payout - totalPaid - fee;
  const audience = audienceOf(index, months, netResult);
  return { index, monthlyDeposit, totalPaid, netResult, audience };
}

export function depositTable(figures: StageFigures): TableRow[] {
  const stage = { ...figures, fee: assuranceFee(figures.payout) };
  return monthlyDeposits(figures).map((monthlyDeposit, before) =>
    tableRow(stage, { index: before + 1, monthlyDeposit })
  );
}

export function payoutDates(
  stage: StageDates,
  index: number,
  holidays: ReadonlySet<Day>
): { payoutMonth: Day; payoutDay: Day } {
  const dueOn = dueOnFor(stage, index);
  return { payoutMonth: monthOf(dueOn), payoutDay: payoutDayFor(dueOn, holidays) };
}

/** The payouts of these positions, less what their holder will have paid in by each. */
export function exposureOf(
  held: readonly { payout: number; index: number; monthlyDeposit: number }[]
): number {
  return sum(
    held.map(({ payout, index, monthlyDeposit }) => Math.max(0, payout - index * monthlyDeposit))
  );
}
