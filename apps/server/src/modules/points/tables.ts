import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, instantColumn, serialColumn } from '../../platform/database';
import { userIdColumn } from '../accounts/tables';

export const attendance = pgTable(
  'attendance',
  { userId: userIdColumn(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })]
);

/** The last day for which each wallet was credited, so that a repeated run credits nothing twice. */
export const walletPointDays = pgTable('wallet_point_days', {
  userId: uuid().primaryKey(),
  day: date().notNull(),
});

export const vouchers = pgTable('vouchers', {
  id: idColumn(),
  name: text().notNull(),
  pointCost: integer().notNull(),
  supplierItem: text().notNull(),
  offered: boolean().notNull().default(true),
});

export const voucherRedemptions = pgTable(
  'voucher_redemptions',
  {
    id: idColumn(),
    serial: serialColumn(),
    userId: userIdColumn(),
    voucherId: uuid()
      .notNull()
      .references(() => vouchers.id),
    name: text().notNull(),
    pointCost: integer().notNull(),
    supplierItem: text().notNull(),
    /** `cancelling`: the points are back, and the supplier has yet to hear of it. */
    status: text({ enum: ['pending', 'issued', 'cancelling', 'cancelled'] }).notNull(),
    code: text().notNull().default(''),
    at: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.serial),
    index('voucher_redemptions_unsettled')
      .on(table.serial)
      .where(sql`status in ('pending', 'cancelling')`),
  ]
);

export const events = pgTable(
  'events',
  {
    id: idColumn(),
    serial: serialColumn().unique(),
    title: text().notNull(),
    description: text().notNull(),
    points: integer().notNull(),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.endsAt)]
);

export const eventEntries = pgTable(
  'event_entries',
  {
    userId: userIdColumn(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    /** Of the event and the person. It outlives the account, so signing up again earns nothing. */
    personHash: text().notNull().unique('event_entries_person'),
  },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] })]
);

export const boxes = pgTable(
  'boxes',
  {
    id: idColumn(),
    serial: serialColumn(),
    ownerId: userIdColumn(),
    prizePoints: integer(),
    openedAt: instantColumn(),
    shareCode: text().unique('boxes_share_code'),
    sharedFromId: uuid().unique('boxes_shared_from'),
    shared: boolean().notNull().default(false),
    shareRewardedOn: date(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId, table.serial)]
);
