import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

// These return types are left to inference: Drizzle's builders carry each column's type in them.

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Counts up in the order of insertion, for paging. */
export const serialColumn = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity();

/** Won or points. */
export const amountColumn = () => bigint({ mode: 'number' });

export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
