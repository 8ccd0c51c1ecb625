import { isNotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, instantColumn, serialColumn } from '../platform/database';

import type { AccountKind, HouseKind, OwnedKind } from './accounts';

export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    owner: uuid().notNull(),
    kind: text().$type<OwnedKind>().notNull(),
    balance: amountColumn().notNull(),
    /** No posting to this account occurred later. */
    changedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.owner, table.kind] })]
);

/**
 * Both entries of a posting share a row, so that one cannot exist without the other. The append-only
 * migration gives `amount` and `from_balance` types that refuse a non-positive amount and an overdraft.
 */
export const ledgerPostings = pgTable(
  'ledger_postings',
  {
    id: serialColumn().primaryKey(),
    amount: amountColumn().notNull(),
    /** Balances after the posting, kept for owned accounts. */
    fromBalance: amountColumn(),
    toBalance: amountColumn(),
    occurredAt: instantColumn().notNull(),
    recordedAt: instantColumn().notNull().defaultNow(),
    fromOwner: uuid(),
    toOwner: uuid(),
    fromKind: text().$type<AccountKind>().notNull(),
    toKind: text().$type<AccountKind>().notNull(),
    reason: text().notNull(),
    refId: text(),
  },
  (table) => [
    index().on(table.fromOwner, table.fromKind, table.id).where(isNotNull(table.fromOwner)),
    index().on(table.toOwner, table.toKind, table.id).where(isNotNull(table.toOwner)),
    // Postings arrive nearly in time order, so this finds a period at almost no cost to writes.
    index().using('brin', table.occurredAt),
  ]
);

/**
 * A house account's balance is the sum of its rows. Nearly every posting touches one, so they are
 * appended to and folded up later: locking one would make all postings queue.
 */
export const houseChanges = pgTable('ledger_house_changes', {
  kind: text().$type<HouseKind>().notNull(),
  change: amountColumn().notNull(),
});
