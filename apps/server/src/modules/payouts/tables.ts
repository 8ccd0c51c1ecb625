import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instantColumn, serialColumn } from '../../platform/database';
import { positions } from '../stages/tables';

/** Keyed by position, so that none can be paid twice. */
export const payouts = pgTable(
  'payouts',
  {
    positionId: uuid()
      .primaryKey()
      .references(() => positions.id),
    serial: serialColumn(),
    memberId: uuid().notNull(),
    stageId: uuid().notNull(),
    amount: integer().notNull(),
    /** The part that repaid arrears while it was held. */
    setOff: integer().notNull().default(0),
    madeAt: instantColumn().notNull(),
    /** Null while it is held. */
    paidAt: instantColumn(),
  },
  (table) => [index('payouts_held').on(table.memberId).where(isNull(table.paidAt))]
);
