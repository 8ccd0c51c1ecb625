import {
  depositFloor,
  returnsRankFloor,
  STAGE_MONTHS,
  STAGE_PAYOUT_WON,
  toBasisPoints,
} from '@group-savings/core';
import type { StageListQuery } from '@group-savings/core';
import { and, gte, lte, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';

import { stageOffers } from './tables';

/** With no budget, each stage is offered as to someone who can afford any position. */
export function budgetOf({ maxMonthlyDeposit = Infinity }: StageListQuery): number {
  return Math.min(maxMonthlyDeposit, STAGE_PAYOUT_WON.max);
}

export function figureFilters(query: StageListQuery): SQL | undefined {
  // Kept within the columns' range. No payout or deposit is larger, so the answer is the same.
  const inRange = (won: number): number => Math.min(won, STAGE_PAYOUT_WON.max + 1);
  const bound = (
    compare: typeof gte,
    column: Column,
    value: number | undefined,
    stored: (value: number) => number = Number
  ): SQL | undefined => (value === undefined ? undefined : compare(column, stored(value)));

  return and(
    bound(lte, stageOffers.minBudget, query.maxMonthlyDeposit, inRange),
    bound(gte, stageOffers.payout, query.minPayout, inRange),
    bound(lte, stageOffers.payout, query.maxPayout, inRange),
    bound(gte, stageOffers.months, query.minMonths),
    bound(lte, stageOffers.months, query.maxMonths),
    bound(gte, stageOffers.annualRateBp, query.minRate, toBasisPoints),
    bound(lte, stageOffers.annualRateBp, query.maxRate, toBasisPoints),
    // These two follow from the others, and save walking past rows that cannot pass.
    depositFloor(query.minPayout ?? 0, query.maxMonths ?? STAGE_MONTHS.max) > budgetOf(query)
      ? sql`false`
      : undefined,
    query.audience === 'returns'
      ? bound(gte, stageOffers.rank, query.maxRate, returnsRankFloor)
      : undefined
  );
}
