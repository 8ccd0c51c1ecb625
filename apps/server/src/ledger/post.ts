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

// In a select list, `unnest` streams. In a `from` clause it first copies each array to a table.
const each = (name: string, type: string): SQL =>
  sql`unnest(${sql.placeholder(name)}::${sql.raw(type)}[])`;

function sideValues(side: 'from' | 'to'): SQL {
  return sql`${each(`${side}Owner`, 'uuid')}, ${each(`${side}Kind`, 'text')},
    balances[${each(`${side}Slot`, 'int')}] - ${each(`${side}Later`, 'bigint')}`;
}

// `offset 0` has the closing balances gathered once, and not once for each side.
const write = statement(sql`
  with owned as (
    insert into ledger_accounts as account (owner, kind, balance, changed_at)
    select ${each('owners', 'uuid')}, ${each('kinds', 'text')}, ${each('changes', 'bigint')},
      ${sql.placeholder('latest')}::timestamptz
    on conflict (owner, kind) do update set balance = account.balance + excluded.balance,
      changed_at = greatest(account.changed_at, excluded.changed_at)
    returning owner, kind, balance
  ), house as (
    insert into ledger_house_changes (kind, change)
    select ${each('houseKinds', 'text')}, ${each('houseChanges', 'bigint')}
  )
  insert into ledger_postings (amount, reason, ref_id, occurred_at,
    from_owner, from_kind, from_balance, to_owner, to_kind, to_balance)
  select ${each('amount', 'bigint')}, ${each('reason', 'text')}, ${each('refId', 'text')},
    ${each('at', 'timestamptz')}, ${sideValues('from')}, ${sideValues('to')}
  from (select array(select balance from owned order by owner, kind collate "C") offset 0)
    as closing(balances)`);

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
    [`${name}Owner`]: sides.map(({ tally }) => tally.account.owner),
    [`${name}Kind`]: sides.map(({ tally }) => tally.account.kind),
    [`${name}Slot`]: sides.map(({ tally }) => tally.slot),
    [`${name}Later`]: sides.map(({ tally, soFar }) => tally.change - soFar),
  };
}

function columnsOf(postings: Posting[]): Record<string, unknown> {
  const tallies = new Map<string, Tally>();
  function move(account: LedgerAccount, change: number): Side {
    const key = `${account.owner}${account.kind}`;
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
  const owned = sorted.filter(({ account }) => account.owner);
  const house = sorted.filter(({ account }) => !account.owner);
  owned.forEach((tally, index) => (tally.slot = index + 1));

  return {
    owners: owned.map(({ account }) => account.owner),
    kinds: owned.map(({ account }) => account.kind),
    changes: owned.map(({ change }) => change),
    houseKinds: house.map(({ account }) => account.kind),
    houseChanges: house.map(({ change }) => change),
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
