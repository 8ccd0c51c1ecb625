import type { Page, PageQuery } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, statement, toPage } from '../platform';
import type { Queries } from '../platform';

import type { OwnedAccount } from './accounts';

export interface LedgerEntry<Reason extends string = string> {
  id: string;
  reason: Reason;
  refId: string | null;
  delta: number;
  balanceAfter: number;
  at: Date;
}

function entriesOn(side: 'from' | 'to'): SQL {
  const column = (name: string): SQL => sql.raw(`${side}_${name}`);
  return sql`(
    select id, reason, ref_id, occurred_at, ${column('balance')} as balance,
      ${sql.raw(side === 'from' ? '-amount' : 'amount')} as delta
    from ledger_postings
    where ${column('owner')} = ${sql.placeholder('owner')}
      and ${column('kind')} = ${sql.placeholder('kind')} and id < ${sql.placeholder('before')}
    order by id desc limit ${sql.placeholder('rows')})`;
}

const readEntries = statement<LedgerEntry>(sql`
  select entry.id::text, reason, ref_id as "refId", delta, balance as "balanceAfter",
    occurred_at as at
  from (${entriesOn('from')} union all ${entriesOn('to')}) entry
  order by entry.id desc limit ${sql.placeholder('rows')}`);

/** An account's entries, newest first. */
export async function historyOf<Reason extends string>(
  queries: Queries,
  account: OwnedAccount,
  page: PageQuery
): Promise<Page<LedgerEntry<Reason>>> {
  const before = readCursor(page, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const entries = await readEntries(queries, { ...account, before, rows: page.limit + 1 });
  return toPage(entries as LedgerEntry<Reason>[], page, ({ id }) => Number(id));
}
