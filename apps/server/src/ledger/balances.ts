import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { onlyRow, statement } from '../platform';
import type { Queries } from '../platform';

import type { HouseKind, OwnedAccount, OwnedKind } from './accounts';

/** A balance as part of a larger query. */
export function balanceSql(owner: SQLWrapper | string, kind: SQLWrapper | OwnedKind): SQL<number> {
  return sql`coalesce((select held.balance from ledger_accounts held
    where held.owner = ${owner} and held.kind = ${kind}), 0)`;
}

const readBalance = statement<{ balance: number }, OwnedAccount>(
  sql`select ${balanceSql(sql.placeholder('owner'), sql.placeholder('kind'))} as balance`
);

export async function balanceOf(queries: Queries, account: OwnedAccount): Promise<number> {
  return onlyRow(await readBalance(queries, account)).balance;
}

const readHouseBalance = statement<{ balance: number }>(sql`
  select coalesce(sum(change), 0) as balance from ledger_house_changes
  where kind = ${sql.placeholder('kind')}`);

export async function houseBalance(queries: Queries, kind: HouseKind): Promise<number> {
  return onlyRow(await readHouseBalance(queries, { kind })).balance;
}

/** A subquery of `owner` and `balance`: each account of a kind as it stood just before an instant. */
export function balancesBeforeSql(kind: OwnedKind, instant: Date): SQL {
  const since = sql`${instant.toISOString()}::timestamptz`;
  const movedSince = (side: 'from' | 'to'): SQL => sql`(
    select coalesce(sum(amount), 0)::bigint from ledger_postings
    where ${sql.raw(side)}_owner = account.owner and ${sql.raw(side)}_kind = account.kind
      and occurred_at >= ${since})`;
  return sql`(
    select owner, case when changed_at < ${since} then balance
      else balance + ${movedSince('from')} - ${movedSince('to')} end as balance
    from ledger_accounts account where kind = ${kind})`;
}

/** Keeps house balances quick to read. */
export async function foldHouseChanges(queries: Queries): Promise<void> {
  await queries.execute(sql`
    with folded as (
      delete from ledger_house_changes
      where kind in (select kind from ledger_house_changes group by kind having count(*) > 100)
      returning kind, change
    )
    insert into ledger_house_changes (kind, change)
    select kind, sum(change) from folded group by kind`);
}
