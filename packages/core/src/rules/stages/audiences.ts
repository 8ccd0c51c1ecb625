import { daysBetween } from '../calendar';

import { dueOnFor } from './dates';
import type { StageDates } from './dates';

export const AUDIENCES = ['quick', 'plan', 'returns'] as const;
export type Audience = (typeof AUDIENCES)[number];

interface Candidate {
  index: number;
  monthlyDeposit: number;
  netResult: number;
  audience: Audience;
}

type RankedStage = StageDates & { months: number; payout: number };

export function audienceOf(index: number, months: number, netResult: number): Audience {
  if (index <= Math.floor(months / 3)) return 'quick';
  return netResult > 0 ? 'returns' : 'plan';
}

/** Lower is better, among the positions of one audience in all stages. */
export function audienceRank(stage: RankedStage, position: Candidate): number {
  switch (position.audience) {
    case 'quick':
      // Payout days follow the order of due days, which no new holiday can move.
      return daysBetween('1970-01-01', dueOnFor(stage, position.index));
    case 'plan':
      return -position.netResult / stage.payout;
    case 'returns':
      return -position.netResult / (stage.payout * stage.months);
  }
}

/** No returns position ranks better at this yearly rate: its money waits half the term at most. */
export function returnsRankFloor(annualRate: number): number {
  return -annualRate / 24;
}

/**
 * The free positions that are an audience's best at some monthly budget: the best of all first,
 * then each one that takes over when the one before it costs too much.
 */
export function bestByBudget<Position extends Candidate>(
  stage: RankedStage,
  free: readonly Position[],
  audience: Audience
): Position[] {
  const ranked = free
    .filter((position) => position.audience === audience)
    .sort((a, b) => audienceRank(stage, a) - audienceRank(stage, b) || a.index - b.index);
  return ranked.filter(({ monthlyDeposit }, place) =>
    ranked.slice(0, place).every((better) => better.monthlyDeposit > monthlyDeposit)
  );
}
