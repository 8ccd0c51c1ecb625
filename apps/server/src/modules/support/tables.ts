import { FAQ_TOPICS } from '@group-savings/core';
import type { Wording } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { idColumn, instantColumn, serialColumn } from '../../platform/database';
import { userIdColumn } from '../accounts/tables';

export const supportThreads = pgTable(
  'support_threads',
  {
    id: idColumn(),
    userId: userIdColumn().unique('support_threads_user'),
    /** The member spoke last. */
    waiting: boolean().notNull().default(false),
    lastMessageSerial: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index().on(table.lastMessageSerial),
    index('support_threads_waiting')
      .on(table.lastMessageSerial)
      .where(sql`waiting`),
  ]
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: idColumn(),
    serial: serialColumn().unique('support_messages_serial'),
    threadId: uuid()
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    fromOperator: boolean().notNull(),
    /** Made by the sender, so that a message sent again is stored once. */
    clientId: text().notNull(),
    body: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.threadId, table.serial),
    unique('support_messages_once').on(table.threadId, table.fromOperator, table.clientId),
  ]
);

export const faqEntries = pgTable('faq_entries', {
  id: idColumn(),
  serial: serialColumn().unique('faq_entries_serial'),
  topic: text({ enum: FAQ_TOPICS }).notNull(),
  question: jsonb().$type<Wording>().notNull(),
  answer: jsonb().$type<Wording>().notNull(),
});
