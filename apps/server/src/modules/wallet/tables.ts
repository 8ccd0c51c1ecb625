import { WITHDRAWAL_SOURCES, WITHDRAWAL_STATUSES } from '@group-savings/core';
import type { BankAccount } from '@group-savings/core';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, idColumn, instantColumn, serialColumn } from '../../platform/database';
import { users } from '../accounts/tables';

export const withdrawals = pgTable(
  'withdrawals',
  {
    id: idColumn(),
    serial: serialColumn().unique('withdrawals_serial'),
    memberId: uuid()
      .notNull()
      .references(() => users.id),
    source: text({ enum: WITHDRAWAL_SOURCES }).notNull(),
    amount: amountColumn().notNull(),
    status: text({ enum: WITHDRAWAL_STATUSES }).notNull().default('pending'),
    /** Erased with the member's account. */
    bankAccount: jsonb().$type<BankAccount>(),
    unansweredTries: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    settledAt: instantColumn(),
  },
  (table) => [index().on(table.memberId, table.serial), index().on(table.status, table.serial)]
);
