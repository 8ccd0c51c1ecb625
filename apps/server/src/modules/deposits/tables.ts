import { REPAYMENT_SOURCES } from '@group-savings/core';
import type { LateSpell } from '@group-savings/core';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, idColumn, instantColumn } from '../../platform/database';
import { users } from '../accounts/tables';
import { positions } from '../stages/tables';

/** Ranks deposits, payments, reversals and refunds that share an instant. */
export const moneyOrder = pgSequence('money_order');
export const nextOrdinal = sql<number>`nextval('money_order')`;

const ordinalColumn = () => bigint({ mode: 'number' }).notNull().default(nextOrdinal);

/** The columns from `paid` on are derived from the member's payments. */
export const deposits = pgTable(
  'deposits',
  {
    id: idColumn(),
    ordinal: ordinalColumn(),
    memberId: uuid().notNull(),
    stageId: uuid().notNull(),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    /** The month of the stage, from 1, which is also the position paid out that month. */
    round: integer().notNull(),
    opensOn: date().notNull(),
    dueOn: date().notNull(),
    amount: integer().notNull(),
    fee: integer().notNull(),
    waivedInterest: integer().notNull().default(0),
    paid: integer().notNull().default(0),
    paidLate: jsonb().$type<LateSpell[]>().notNull().default([]),
    /** Set once nothing is outstanding. */
    receivedAt: instantColumn(),
    /** When all that has been paid is confirmed. */
    confirmsAt: instantColumn(),
    /** Arrears repaid by transfers that are unconfirmed until `confirmsAt`. */
    repaying: integer().notNull().default(0),
    coveredAt: instantColumn(),
    coveredAmount: integer().notNull().default(0),
  },
  (table) => [
    unique().on(table.stageId, table.round, table.positionId),
    index().on(table.memberId, table.dueOn, table.ordinal),
    index().on(table.dueOn, table.ordinal),
    index('deposits_unpaid_by_member')
      .on(table.memberId, table.dueOn)
      .where(isNull(table.receivedAt)),
    index('deposits_unpaid_by_day').on(table.dueOn, table.ordinal).where(isNull(table.receivedAt)),
    index('deposits_covered')
      .on(table.dueOn, table.ordinal)
      .where(sql`received_at is null and covered_at is not null`),
    index().on(table.confirmsAt, table.dueOn, table.ordinal).where(isNotNull(table.confirmsAt)),
  ]
);

/** Money that a member has put towards their deposits. */
export const payments = pgTable(
  'payments',
  {
    /** For a bank transfer, the id of its record. */
    id: idColumn(),
    ordinal: ordinalColumn(),
    memberId: uuid()
      .notNull()
      .references(() => users.id),
    source: text({ enum: ['transfer', ...REPAYMENT_SOURCES] }).notNull(),
    amount: amountColumn().notNull(),
    madeAt: instantColumn().notNull(),
    confirmsAt: instantColumn().notNull(),
    reversedAt: instantColumn(),
    reversedOrdinal: bigint({ mode: 'number' }),
  },
  (table) => [index().on(table.memberId), index().on(table.confirmsAt)]
);

/** Prepaid credit that was sent back to a member. */
export const creditRefunds = pgTable(
  'credit_refunds',
  {
    /** The withdrawal that carries it. */
    id: uuid().primaryKey(),
    ordinal: ordinalColumn(),
    memberId: uuid()
      .notNull()
      .references(() => users.id),
    /** Falls to 0 if the bank refuses the withdrawal. */
    amount: amountColumn().notNull(),
    madeAt: instantColumn().notNull(),
    /** The part that a reversal left without money behind it, which the member owes. */
    shortfall: amountColumn().notNull().default(0),
    confirmsAt: instantColumn(),
    repaying: amountColumn().notNull().default(0),
  },
  (table) => [
    index().on(table.memberId),
    index('credit_refunds_owed')
      .on(table.madeAt)
      .where(sql`shortfall > 0`),
  ]
);
