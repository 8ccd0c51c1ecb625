import { isNotNull, sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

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

/** Both entries of a posting share a row, so that one cannot exist without the other. */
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
    check('amount_positive', sql`amount > 0`),
    check('insufficient_balance', sql`from_balance >= 0 or from_kind = 'points'`),
    check('insufficient_points', sql`from_balance >= 0 or from_kind <> 'points'`),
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
