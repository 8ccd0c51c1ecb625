import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { databaseFault, Refusal, statement } from '../platform';
import type { Queries } from '../platform';

import { currencyOf } from './accounts';
import type { LedgerAccount } from './accounts';

export interface Posting {
  from: LedgerAccount;
  to: LedgerAccount;
  /** Whole won or points. A posting of 0 is left out. */
  amount: number;
  reason: string;
  refId?: string;
  at: Date;
}

// The subquery hides the array's length from the planner, which then keeps one plan for all sizes.
const list = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)}[])`;

const write = statement(sql`
  with changes as (
    select * from unnest(${list('owners', 'uuid')}, ${list('kinds', 'text')},
      ${list('changes', 'bigint')}) as change(owner, kind, change)
  ), owned as (
    insert into ledger_accounts as account (owner, kind, balance, changed_at)
    select owner, kind, change, ${sql.placeholder('latest')}::timestamptz
    from changes where owner is not null
    on conflict (owner, kind) do update set balance = account.balance + excluded.balance,
      changed_at = greatest(account.changed_at, excluded.changed_at)
    returning owner, kind, balance
  ), house as (
    insert into ledger_house_changes (kind, change)
    select kind, change from changes where owner is null
  )
  insert into ledger_postings (amount, reason, ref_id, occurred_at,
    from_owner, from_kind, from_balance, to_owner, to_kind, to_balance)
  select amount, reason, ref_id, occurred_at,
    owners[from_slot], from_kind, balances[from_slot] - from_later,
    owners[to_slot], to_kind, balances[to_slot] - to_later
  from (
    select array_agg(owner) as owners, array_agg(balance) as balances
    from (select * from owned order by owner, kind collate "C") sorted
  ) closing, unnest(
    ${list('amount', 'bigint')}, ${list('reason', 'text')}, ${list('refId', 'text')},
    ${list('at', 'timestamptz')},
    ${list('fromKind', 'text')}, ${list('fromSlot', 'int')}, ${list('fromLater', 'bigint')},
    ${list('toKind', 'text')}, ${list('toSlot', 'int')}, ${list('toLater', 'bigint')}
  ) as posting(amount, reason, ref_id, occurred_at,
    from_kind, from_slot, from_later, to_kind, to_slot, to_later)`);

interface Tally {
  account: LedgerAccount;
  change: number;
  /** An owned account's place, from 1, in the order in which accounts are locked. */
  slot: number | null;
}

/** One side of a posting, and the account's change up to and including it. */
interface Side {
  tally: Tally;
  soFar: number;
}

function sideColumns(name: 'from' | 'to', sides: Side[]): Record<string, unknown[]> {
  return {
    [`${name}Kind`]: sides.map(({ tally }) => tally.account.kind),
    [`${name}Slot`]: sides.map(({ tally }) => tally.slot),
    [`${name}Later`]: sides.map(({ tally, soFar }) => tally.change - soFar),
  };
}

function columnsOf(postings: Posting[]): Record<string, unknown> {
  const tallies = new Map<string, Tally>();
  function move(account: LedgerAccount, change: number): Side {
    // "~" sorts after every id, which puts house accounts last.
    const key = `${account.owner ?? '~'}${account.kind}`;
    const tally = tallies.get(key) ?? { account, change: 0, slot: null };
    tallies.set(key, tally);
    tally.change += change;
    return { tally, soFar: tally.change };
  }

  const sources: Side[] = [];
  const targets: Side[] = [];
  let latest = 0;
  for (const { from, to, amount, at } of postings) {
    if (!Number.isSafeInteger(amount) || currencyOf(from.kind) !== currencyOf(to.kind)) {
      throw new Error(`Cannot post ${amount} from ${from.kind} to ${to.kind}`);
    }
    sources.push(move(from, -amount));
    targets.push(move(to, amount));
    latest = Math.max(latest, at.getTime());
  }
  const sorted = [...tallies].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, tally]) => tally);
  sorted.forEach((tally, index) => (tally.slot = tally.account.owner ? index + 1 : null));

  return {
    owners: sorted.map(({ account }) => account.owner),
    kinds: sorted.map(({ account }) => account.kind),
    changes: sorted.map(({ change }) => change),
    latest: new Date(latest).toISOString(),
    amount: postings.map(({ amount }) => amount),
    reason: postings.map(({ reason }) => reason),
    refId: postings.map(({ refId }) => refId ?? null),
    at: postings.map(({ at }) => at.toISOString()),
    ...sideColumns('from', sources),
    ...sideColumns('to', targets),
  };
}

/** Applies the postings in order, all or none, in one round trip. An overdraft is refused. */
export async function post(queries: Queries, postings: readonly Posting[]): Promise<void> {
  const moving = postings.filter(({ amount }) => amount !== 0);
  if (moving.length === 0) return;
  try {
    await write(queries, columnsOf(moving));
  } catch (error) {
    const { constraint } = databaseFault(error);
    const overdrawn = constraint === 'insufficient_balance' || constraint === 'insufficient_points';
    throw overdrawn ? new Refusal(constraint) : error;
  }
}
