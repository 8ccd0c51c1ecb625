import { bigint, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { idColumn, instantColumn } from '../../platform/database';
import { users } from '../accounts/tables';

export const stages = pgTable('stages', {
  id: idColumn(),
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
  status: text({
    enum: ['pending_review', 'recruiting', 'running', 'completed', 'cancelled'],
  }).notNull(),
  /** Rises with each stage that starts running, even within one instant. */
  runOrder: bigint({ mode: 'number' }),
  startedAt: instantColumn(),
  createdAt: instantColumn().notNull(),
});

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
