import type { Day } from '../calendar';
import { LATE_INTEREST_BP } from '../deposits';
import { BASIS_POINTS, groupDigits } from '../money';

import { dueOnFor } from './dates';
import type { StageDates } from './dates';
import type { TableRow } from './table';

/** What a member agrees to on taking a position. */
export interface PositionTerms {
  position: number;
  months: number;
  firstPayment: number;
  firstDueOn: Day;
  lastDueOn: Day;
  dueDay: number;
  monthlyDeposit: number;
  fee: number;
  payout: number;
  payoutDay: Day;
  netResult: number;
  dailyLateRate: number;
}

export function positionTerms(
  stage: StageDates & { months: number; payout: number; fee: number },
  position: TableRow & { payoutDay: Day }
): PositionTerms {
  return {
    position: position.index,
    months: stage.months,
    firstPayment: position.monthlyDeposit + stage.fee,
    firstDueOn: dueOnFor(stage, 1),
    lastDueOn: dueOnFor(stage, stage.months),
    dueDay: stage.dueDay,
    monthlyDeposit: position.monthlyDeposit,
    fee: stage.fee,
    payout: stage.payout,
    payoutDay: position.payoutDay,
    netResult: position.netResult,
    dailyLateRate: LATE_INTEREST_BP / BASIS_POINTS,
  };
}

/** `300만 원 · 12개월`. */
export function defaultStageName({ payout, months }: { payout: number; months: number }): string {
  return `${groupDigits(payout / 10_000)}만 원 · ${months}개월`;
}
