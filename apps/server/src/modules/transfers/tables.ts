import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, idColumn, instantColumn, serialColumn } from '../../platform/database';
import { users } from '../accounts/tables';

/** The bank's notices. A matched one has a payment of the same id. */
export const transfers = pgTable(
  'transfers',
  {
    id: idColumn(),
    serial: serialColumn().unique('transfers_serial'),
    transferId: text().notNull().unique('transfers_bank_id'),
    /** Erased with the member's account. */
    virtualAccountNo: text(),
    memberId: uuid().references(() => users.id),
    amount: amountColumn().notNull(),
    state: text({ enum: ['matched', 'unmatched', 'returning', 'returned', 'reversed'] }).notNull(),
    /** Names a return to the sender until the bank has given its final answer. */
    returnId: uuid().unique('transfers_return'),
    transferredAt: instantColumn().notNull(),
    notifiedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.memberId, table.serial), index().on(table.state, table.serial)]
);
