import { USER_STATUSES } from '@group-savings/core';
import type { BankAccount } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, instantColumn, serialColumn } from '../../platform/database';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    serial: serialColumn().unique('users_serial'),
    nickname: text().notNull(),
    email: text().unique('users_email'),
    phone: text().unique('users_phone'),
    passwordHash: text(),
    operator: boolean().notNull().default(false),
    status: text({ enum: USER_STATUSES }).notNull().default('active'),
    verified: boolean().notNull().default(false),
    name: text(),
    birthDate: date(),
    /** The bank's key for the person, which holds each to one account. */
    personKey: text().unique('users_person'),
    bankAccount: jsonb().$type<BankAccount>(),
    virtualAccountNo: text().unique('users_virtual_account'),
    virtualAccountBank: text(),
    /** Also when the terms were accepted. */
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('users_nickname_search').on(sql`lower(nickname) text_pattern_ops`),
    index('users_name_search').on(sql`lower(name) text_pattern_ops`),
    index('users_email_search').on(sql`email text_pattern_ops`),
    index('users_operators')
      .on(table.id)
      .where(sql`operator`),
  ]
);

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const signIns = pgTable(
  'sign_ins',
  {
    id: idColumn(),
    userId: userIdColumn(),
    /** The newest pair of tokens that the client is known to have received. */
    receivedPairId: uuid(),
    refreshedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.refreshedAt)]
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: idColumn(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The pair that was traded for this one. */
    parentId: uuid(),
    accessHash: text().notNull().unique('token_pairs_access'),
    refreshHash: text().notNull().unique('token_pairs_refresh'),
    issuedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.signInId), index().on(table.issuedAt)]
);

export const attemptCounts = pgTable('attempt_counts', {
  subjectHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});

export const passwordResets = pgTable('password_resets', {
  id: idColumn(),
  userId: userIdColumn().unique('password_resets_user'),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});
