import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The outer handle or a transaction. */
export type Queries = PgDatabase<PgQueryResultHKT>;
export type Tx = Parameters<Parameters<Queries['transaction']>[0]>[0];

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** What the embedded database and a PostgreSQL server each provide. */
export interface Database {
  db: Queries;
  /** How many transactions a job may have open at once without holding up requests. */
  jobConnections: number;
  migrate(): Promise<void>;
  /** Waits until no other work of this name runs, in any process. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** `onGap` says that notifications may have been missed. */
  listen(channel: string, onMessage: (payload: string) => void, onGap: () => void): Promise<void>;
  /** Upkeep after the daily run. */
  tidy?(): Promise<void>;
  close(): Promise<void>;
}
