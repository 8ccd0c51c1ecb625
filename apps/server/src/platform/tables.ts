import { sql } from 'drizzle-orm';
import { date, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn, serialColumn } from './database';

export const storedValues = pgTable('stored_values', {
  name: text().primaryKey(),
  json: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    keyHash: text().notNull(),
    inputHash: text().notNull(),
    /** The record that the request's path names. */
    subjectId: uuid(),
    outcome: json().$type<{ committed?: unknown; answer?: unknown }>().notNull(),
    createdAt: instantColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.keyHash] }),
    index().on(table.createdAt),
    index()
      .on(table.subjectId)
      .where(sql`subject_id is not null`),
  ]
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: serialColumn().primaryKey(),
    operatorId: uuid().notNull(),
    /** The route's name in the contract. */
    action: text().notNull(),
    subject: text(),
    reason: text(),
    input: json().$type<Record<string, unknown>>().notNull(),
    at: instantColumn().notNull(),
  },
  (table) =>
    [table.operatorId, table.action, table.subject].map((column) => index().on(column, table.id))
);

export const dailyRuns = pgTable('daily_runs', {
  day: date().primaryKey(),
  finishedAt: instantColumn().notNull(),
});

export const jobFaults = pgTable(
  'job_faults',
  {
    job: text().notNull(),
    /** The record that the job failed on; empty when it failed as a whole. */
    subject: text().notNull(),
    message: text().notNull(),
    at: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.job, table.subject] })]
);
