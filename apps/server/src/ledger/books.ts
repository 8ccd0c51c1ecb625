import { sql } from 'drizzle-orm';

import { onlyRow, rowsOf } from '../platform';
import type { Queries } from '../platform';

/**
 * Adds up every entry afresh, in one snapshot. The books balance when each account holds the sum
 * of its entries, and won and points each come to zero.
 */
export async function booksBalance(queries: Queries): Promise<boolean> {
  const query = sql`
    with entered as (
      select owner, kind, sum(change) as balance from (
        select from_owner as owner, from_kind as kind, -amount as change from ledger_postings
        union all select to_owner, to_kind, amount from ledger_postings
      ) entry group by owner, kind
    ), kept as (
      select owner, kind, balance from ledger_accounts
      union all select null, kind, change from ledger_house_changes
    )
    select not exists (
      select from (table kept union all select owner, kind, -balance from entered) difference
      group by owner, kind having sum(balance) <> 0
    ) and not exists (
      select from kept group by kind like 'points%' having sum(balance) <> 0
    ) as balanced`;
  return onlyRow(await rowsOf<{ balanced: boolean }>(queries, query)).balanced;
}
