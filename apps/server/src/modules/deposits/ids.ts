import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { rowsOf } from '../../platform';
import type { Queries } from '../../platform';

/** The ids that a query of one column gives, each once, in the order in which locks are taken. */
export async function idsFrom(queries: Queries, query: SQL): Promise<string[]> {
  const sorted = sql`select distinct id from (${query}) as found(id) order by id`;
  return (await rowsOf<{ id: string }>(queries, sorted)).map(({ id }) => id);
}

/** A placeholder for ids. Were its length known, the planner would read a whole table per chunk. */
export const idList = (name: string): SQL => sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;
