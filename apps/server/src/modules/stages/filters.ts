import {
  depositFloor,
  returnsRankFloor,
  STAGE_MONTHS,
  STAGE_PAYOUT_WON,
  toBasisPoints,
} from '@group-savings/core';
import type { StageListQuery } from '@group-savings/core';
import { and, gte, lte } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';

import { stageOffers } from './tables';

export function figureFilters(query: StageListQuery): SQL | undefined {
  // Kept within the columns' range. No payout or deposit is larger, so the answer is the same.
  const asPayout = (won: number): number => Math.min(won, STAGE_PAYOUT_WON.max + 1);
  const asBudget = (won: number): number => Math.min(won, STAGE_PAYOUT_WON.max);
  const bound = (
    compare: typeof gte,
    column: Column,
    value: number | undefined,
    stored: (value: number) => number = Number
  ): SQL | undefined => (value === undefined ? undefined : compare(column, stored(value)));

  return and(
    bound(lte, stageOffers.minBudget, query.maxMonthlyDeposit, asBudget),
    bound(gte, stageOffers.maxBudget, query.maxMonthlyDeposit, asBudget),
    bound(gte, stageOffers.payout, query.minPayout, asPayout),
    bound(lte, stageOffers.payout, query.maxPayout, asPayout),
    bound(gte, stageOffers.months, query.minMonths),
    bound(lte, stageOffers.months, query.maxMonths),
    bound(gte, stageOffers.annualRateBp, query.minRate, toBasisPoints),
    bound(lte, stageOffers.annualRateBp, query.maxRate, toBasisPoints),
    // These two follow from the others, and let an index skip the rows that cannot pass.
    bound(gte, stageOffers.minBudget, query.maxMonthlyDeposit && query.minPayout, (won) =>
      depositFloor(asPayout(won), query.maxMonths ?? STAGE_MONTHS.max)
    ),
    query.audience === 'returns'
      ? bound(gte, stageOffers.rank, query.maxRate, returnsRankFloor)
      : undefined
  );
}
