import { customType, index, pgTable, integer, uuid } from 'drizzle-orm/pg-core';

import { idColumn, instantColumn } from '../../platform/database';
import { users } from '../accounts/tables';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const pictures = pgTable(
  'pictures',
  {
    id: idColumn(),
    /** Null for the service's own, such as a product's. */
    ownerId: uuid().references(() => users.id),
    bytes: bytea().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId, table.createdAt), index().on(table.createdAt)]
);
