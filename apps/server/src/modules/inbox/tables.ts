import { NOTICE_KINDS } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, instantColumn, serialColumn } from '../../platform/database';

/** Without foreign keys, whose checks would lock and slow every account that a daily step tells. */
export const notices = pgTable(
  'notices',
  {
    id: serialColumn(),
    userId: uuid().notNull(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    ref: text().notNull(),
    stageId: uuid(),
    amount: amountColumn(),
    day: date(),
    read: boolean().notNull().default(false),
    at: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique().on(table.userId, table.kind, table.ref),
    index('notices_unread')
      .on(table.userId)
      .where(sql`not read`),
  ]
);
