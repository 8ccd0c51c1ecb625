import type { Page, PageQuery } from '@group-savings/core';
import type * as z from 'zod';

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
