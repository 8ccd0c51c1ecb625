import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import { fingerprint } from '../secrets';

import { DRIZZLE_OPTIONS } from './handle';
import type { Queries } from './handle';

const TIMESTAMPTZ = 1184;
const dialect = new PgDialect(DRIZZLE_OPTIONS);

interface RawResult {
  rows: Record<string, unknown>[];
  fields: { name: string; dataTypeID: number }[];
}

// Drizzle leaves the instants of a raw result as text.
function withDates<Row>(result: unknown): Row[] {
  const { rows, fields } = result as RawResult;
  for (const { name, dataTypeID } of fields) {
    if (dataTypeID !== TIMESTAMPTZ) continue;
    for (const row of rows) row[name] &&= new Date(row[name] as string);
  }
  return rows as Row[];
}

export async function rowsOf<Row>(queries: Queries, query: SQL): Promise<Row[]> {
  return withDates(await queries.execute(query));
}

/** SQL with `sql.placeholder`s, built once and prepared on each connection that runs it. */
export function statement<Row, Values extends object = Record<string, unknown>>(
  query: SQL
): (queries: Queries, values: Values) => Promise<Row[]> {
  const built = dialect.sqlToQuery(query);
  const name = fingerprint(built.sql);
  return async (queries, values) => {
    const prepared = queries._.session.prepareQuery(built, undefined, name, false);
    return withDates(await prepared.execute(values as Record<string, unknown>));
  };
}

/**
 * Many texts, numbers or nulls as one array parameter. The driver escapes them one by one, which is
 * slow. JSON in which nothing had to be escaped is already an array's text, but for its brackets.
 */
export function bulk(values: readonly (string | number | null)[]): unknown {
  const json = JSON.stringify(values);
  return json.includes('\\') ? values : `{${json.slice(1, -1)}}`;
}

/** Many rows as one table, for bulk writes: `from ${rowsAs('paid', rows, { id: 'uuid' })}`. */
export function rowsAs<Row>(
  alias: string,
  rows: readonly Row[],
  columnTypes: { [Column in keyof Row]?: string }
): SQL {
  const columns = Object.entries(columnTypes) as [keyof Row & string, string][];
  const arrays = columns.map(
    ([name, type]) => sql`${sql.param(rows.map((row) => row[name] ?? null))}::${sql.raw(type)}[]`
  );
  const names = columns.map(([name]) => sql.identifier(name));
  return sql`unnest${arrays} as ${sql.identifier(alias)}${names}`;
}

/** The row of a query that always gives one. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('A query that must give a row gave none');
  return row;
}

/** Text for a LIKE pattern in which `%` and `_` mean themselves. */
export function literalPattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
