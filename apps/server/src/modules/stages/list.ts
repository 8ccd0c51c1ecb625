import type { Day, ListedStage, Page, StageListQuery } from '@group-savings/core';
import { and, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { gathered, nameQuery, readCursor, rowsOf, statement, toPage } from '../../platform';
import type { Queries } from '../../platform';

import { budgetOf, figureFilters } from './filters';
import { stageOffers } from './tables';

interface OfferRow {
  rank: number;
  serial: number;
  listing: ListedStage;
  payoutDay: Day;
}

type Place = Record<'audience' | 'budget' | 'rank' | 'serial', unknown>;

const cursorShape = z.tuple([z.number(), z.int()]);
const BEFORE_ALL = [-Number.MAX_VALUE, 0] as const;

/** How many offers a search looks through in order, for each row of its page. */
const SEARCH_REACH = 30;

function offersAfter({ audience, budget, rank, serial }: Place, filters = sql`true`): SQL {
  return sql`select * from ${stageOffers}
    where audience = ${audience} and max_budget >= ${budget}
      and (rank, stage_serial) > (${rank}, ${serial}) and ${filters}`;
}

function firstOf(offers: SQL, count: number): SQL {
  return sql`(${offers} order by rank, stage_serial limit ${sql.raw(String(count))}) as offer`;
}

// The payout day is read afresh, since a new holiday can move it.
function pageSql(offers: SQL, limit: number): SQL {
  return sql`
    select rank, stage_serial as serial, listing,
      (select payout_day::text from positions where id = position_id) as "payoutDay"
    from ${firstOf(offers, limit + 1)} order by rank, stage_serial`;
}

const unfilteredPages = new Map<number, (queries: Queries, place: Place) => Promise<OfferRow[]>>();

/** One statement for each page size: PostgreSQL keeps a plan only when it knows the limit. */
function unfilteredPage(queries: Queries, place: Place, limit: number): Promise<OfferRow[]> {
  let read = unfilteredPages.get(limit);
  if (!read) {
    const [audience, budget, rank, serial] = ['audience', 'budget', 'rank', 'serial'].map(
      sql.placeholder
    );
    read = statement<OfferRow, Place>(
      pageSql(offersAfter({ audience, budget, rank, serial }), limit)
    );
    unfilteredPages.set(limit, read);
  }
  return read(queries, place);
}

async function offerRows(
  queries: Queries,
  place: Place,
  query: StageListQuery
): Promise<OfferRow[]> {
  const { limit, search } = query;
  const figures = figureFilters(query);
  if (!figures && !search) return unfilteredPage(queries, place, limit);
  // The best index for a filter depends on its values, so these pages are planned one by one.
  const read = (offers: SQL): Promise<OfferRow[]> => rowsOf(queries, pageSql(offers, limit));
  if (!search) return read(offersAfter(place, figures));

  // The name index gives every match, unsorted. A common word fills its page sooner without it.
  const named = sql`name_endings @@ ${nameQuery(search)}::tsquery`;
  const nearest = firstOf(offersAfter(place, figures), limit * SEARCH_REACH);
  const near = await read(sql`select * from ${nearest} where ${named}`);
  return near.length > limit ? near : read(offersAfter(place, and(figures, named)));
}

async function listStages(queries: Queries, query: StageListQuery): Promise<Page<ListedStage>> {
  const [rank, serial] = readCursor(query, cursorShape) ?? BEFORE_ALL;
  const place = { audience: query.audience ?? 'all', budget: budgetOf(query), rank, serial };
  const rows = await offerRows(queries, place, query);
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
