import type { Page, PageQuery } from '@group-savings/core';
import { and, desc, lt } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import * as z from 'zod';

import { BadInput } from './refusal';

/** The sort key of the last row of the page before, if there was one. */
export function readCursor<Key>({ cursor }: PageQuery, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadInput({ cursor: 'invalid' });
  }
}

/** Give it `limit + 1` rows: the extra one only shows that there is another page. */
export function toPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  sortKey: (row: Row) => unknown
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

interface Selection<Row> {
  where(filter?: SQL): { orderBy(order: SQL): { limit(rows: number): PromiseLike<Row[]> } };
}

/** A page of a table that has a serial column. */
export async function newestFirst<Row extends { serial: number }>(
  selection: Selection<Row> & PromiseLike<Row[]>,
  serial: Column,
  page: PageQuery,
  filter?: SQL
): Promise<Page<Row>> {
  const before = readCursor(page, z.int());
  const rows = await selection
    .where(and(filter, before === undefined ? undefined : lt(serial, before)))
    .orderBy(desc(serial))
    .limit(page.limit + 1);
  return toPage(rows, page, (row) => row.serial);
}
