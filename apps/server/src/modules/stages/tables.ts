import { AUDIENCES, STAGE_CANCEL_CAUSES, STAGE_STATUSES } from '@group-savings/core';
import type { ListedStage, PositionTerms } from '@group-savings/core';
import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgSequence,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, instantColumn, serialColumn, tsvector } from '../../platform/database';
import { users } from '../accounts/tables';

export const stageRunOrder = pgSequence('stage_run_order');

export const stages = pgTable(
  'stages',
  {
    id: idColumn(),
    serial: serialColumn(),
    creatorId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    months: integer().notNull(),
    payout: integer().notNull(),
    annualRateBp: integer().notNull(),
    feeRateBp: integer().notNull(),
    /** The assurance fee of each position, in won. */
    fee: integer().notNull(),
    startMonth: date().notNull(),
    dueDay: integer().notNull(),
    status: text({ enum: STAGE_STATUSES }).notNull(),
    cancelCause: text({ enum: STAGE_CANCEL_CAUSES }),
    rejectionReason: text(),
    /** Rises with each stage that starts running, even within one instant. */
    runOrder: bigint({ mode: 'number' }),
    startedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.status, table.serial), index().on(table.creatorId)]
);

export const positions = pgTable(
  'positions',
  {
    id: idColumn(),
    stageId: uuid()
      .notNull()
      .references(() => stages.id),
    index: integer().notNull(),
    memberId: uuid().references(() => users.id),
    monthlyDeposit: integer().notNull(),
    payoutMonth: date().notNull(),
    payoutDay: date().notNull(),
    payoutStatus: text({ enum: ['scheduled', 'paid', 'held'] })
      .notNull()
      .default('scheduled'),
  },
  (table) => [
    unique().on(table.stageId, table.index),
    unique().on(table.memberId, table.stageId),
    index().on(table.payoutStatus, table.payoutDay),
  ]
);

/** Kept as it was given, also after the member leaves. */
export const stageConsents = pgTable(
  'stage_consents',
  {
    serial: serialColumn().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => users.id),
    stageId: uuid()
      .notNull()
      .references(() => stages.id),
    terms: jsonb().$type<PositionTerms>().notNull(),
    at: instantColumn().notNull(),
  },
  (table) => [index().on(table.memberId, table.stageId)]
);

/**
 * The list of recruiting stages, worked out whenever a position changes hands. For any audience
 * and budget a stage has at most one row, so a page is one walk along an index.
 */
export const stageOffers = pgTable(
  'stage_offers',
  {
    stageSerial: bigint({ mode: 'number' }).notNull(),
    audience: text({ enum: ['all', ...AUDIENCES] }).notNull(),
    rank: doublePrecision().notNull(),
    positionId: uuid(),
    /** The monthly budgets, both ends included, at which this is the stage's best offer. */
    minBudget: integer().notNull(),
    maxBudget: integer().notNull(),
    payout: integer().notNull(),
    months: integer().notNull(),
    annualRateBp: integer().notNull(),
    /** Every ending of the name, so that an index can find any part of it as a prefix. */
    nameEndings: tsvector().notNull(),
    listing: json().$type<ListedStage>().notNull(),
  },
  (table) => [
    index().on(table.stageSerial),
    // The trailing columns let filters pass over rows without leaving the index.
    index('stage_offers_in_order').on(
      table.audience,
      table.rank,
      table.stageSerial,
      table.maxBudget,
      table.minBudget,
      table.payout,
      table.months,
      table.annualRateBp
    ),
    // These serve filters that few stages pass.
    index().on(table.audience, table.minBudget),
    index().on(table.audience, table.payout),
    index().on(table.audience, table.months),
    index().on(table.audience, table.annualRateBp),
    index().using('gin', table.nameEndings).with({ fastupdate: false }),
  ]
);
