import { STAGE_PAYOUT_WON, toBasisPoints } from '@group-savings/core';
import type { Day, ListedStage, Page, StageListQuery } from '@group-savings/core';
import { and, gte, lte, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import * as z from 'zod';

import { gathered, nameQuery, readCursor, rowsOf, statement, toPage } from '../../platform';
import type { Queries } from '../../platform';

import { stageOffers } from './tables';

interface OfferRow {
  rank: number;
  serial: number;
  listing: ListedStage;
  payoutDay: Day;
}

type Place = Record<'audience' | 'rank' | 'serial', unknown>;

const cursorShape = z.tuple([z.number(), z.int()]);
const BEFORE_ALL = [-Number.MAX_VALUE, 0] as const;

// The payout day is read afresh, since a new holiday can move it.
function pageSql({ audience, rank, serial }: Place, limit: number, filters = sql`true`): SQL {
  return sql`
    select rank, stage_serial as serial, listing,
      (select payout_day::text from positions where id = position_id) as "payoutDay"
    from ${stageOffers}
    where audience = ${audience} and (rank, stage_serial) > (${rank}, ${serial}) and ${filters}
    order by rank, stage_serial
    limit ${sql.raw(String(limit + 1))}`;
}

const unfilteredPages = new Map<number, (queries: Queries, place: Place) => Promise<OfferRow[]>>();

/** One statement for each page size: PostgreSQL keeps a plan only when it knows the limit. */
function unfilteredPage(queries: Queries, place: Place, limit: number): Promise<OfferRow[]> {
  let read = unfilteredPages.get(limit);
  if (!read) {
    const [audience, rank, serial] = ['audience', 'rank', 'serial'].map(sql.placeholder);
    read = statement<OfferRow, Place>(pageSql({ audience, rank, serial }, limit));
    unfilteredPages.set(limit, read);
  }
  return read(queries, place);
}

function filtersOf(query: StageListQuery): SQL | undefined {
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
    query.search ? sql`name_endings @@ ${nameQuery(query.search)}::tsquery` : undefined
  );
}

async function listStages(queries: Queries, query: StageListQuery): Promise<Page<ListedStage>> {
  const [rank, serial] = readCursor(query, cursorShape) ?? BEFORE_ALL;
  const place = { audience: query.audience ?? 'all', rank, serial };
  const filters = filtersOf(query);
  // The best index for a filter depends on its values, so those pages are planned one by one.
  const rows = await (filters
    ? rowsOf<OfferRow>(queries, pageSql(place, query.limit, filters))
    : unfilteredPage(queries, place, query.limit));
  const page = toPage(rows, query, (row) => [row.rank, row.serial]);
  const items = page.items.map(({ listing, payoutDay }) => {
    if (listing.bestPosition) listing.bestPosition.payoutDay = payoutDay;
    return listing;
  });
  return { ...page, items };
}

/** A page is the same for every member, so requests that arrive together share its JSON. */
export function stagePages(db: Queries): (query: StageListQuery) => Promise<Buffer | undefined> {
  const pageOf = async (key: string): Promise<Buffer> =>
    Buffer.from(JSON.stringify(await listStages(db, JSON.parse(key))));
  // Each page is its own promise: a bad cursor or a slow filter affects no other request.
  const read = gathered(
    async (keys: string[]) => new Map([...new Set(keys)].map((key) => [key, pageOf(key)]))
  );
  return async (query) => await read(JSON.stringify(query));
}
