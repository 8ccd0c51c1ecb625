import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { bulk, databaseFault, onlyRow, Refusal, statement } from '../platform';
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

type Column = (name: string, type: string) => SQL;

const one: Column = (name, type) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
// In a select list, `unnest` streams. In a `from` clause it first copies each array to a table.
const each: Column = (name, type) => sql`unnest(${one(name, `${type}[]`)})`;

const houseChanges = sql`, house as (
  insert into ledger_house_changes (kind, change)
  select ${each('houseKinds', 'text')}, ${each('houseChanges', 'bigint')})`;

function writeSql(column: Column, alsoWritten?: SQL): SQL {
  const side = (name: 'from' | 'to'): SQL =>
    sql`${column(`${name}Owner`, 'uuid')}, ${column(`${name}Kind`, 'text')},
      balances[${column(`${name}Slot`, 'int')}] - ${column(`${name}Later`, 'bigint')}`;
  // `offset 0` has the closing balances gathered once, and not once for each side.
  return sql`
    with owned as (
      insert into ledger_accounts as account (owner, kind, balance, changed_at)
      select ${each('owners', 'uuid')}, ${each('kinds', 'text')}, ${each('changes', 'bigint')},
        ${one('latest', 'timestamptz')}
      on conflict (owner, kind) do update set balance = account.balance + excluded.balance,
        changed_at = greatest(account.changed_at, excluded.changed_at)
      returning owner, kind, balance
    ) ${alsoWritten}
    insert into ledger_postings (amount, reason, ref_id, occurred_at,
      from_owner, from_kind, from_balance, to_owner, to_kind, to_balance)
    select ${column('amount', 'bigint')}, ${column('reason', 'text')}, ${column('refId', 'text')},
      to_timestamp(${column('atMs', 'float8')} / 1000), ${side('from')}, ${side('to')}
    from (select array(select balance from owned order by owner, kind collate "C") offset 0)
      as closing(balances)`;
}

function writers(column: Column): Record<'owned' | 'withHouse', ReturnType<typeof statement>> {
  return {
    owned: statement(writeSql(column)),
    withHouse: statement(writeSql(column, houseChanges)),
  };
}

// Setting a statement up costs more than one posting does, so each call gets the smallest that serves.
const [writeOne, writeMany] = [writers(one), writers(each)];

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

const slotOf = ({ tally }: Side): number | null => tally.slot;
const laterChange = ({ tally, soFar }: Side): number => tally.change - soFar;

function move(tallies: Map<string, Tally>, account: LedgerAccount, change: number): Side {
  const key = `${account.owner}${account.kind}`;
  const tally = tallies.get(key) ?? { account, change: 0, slot: null };
  tallies.set(key, tally);
  tally.change += change;
  return { tally, soFar: tally.change };
}

function write(queries: Queries, postings: Posting[]): Promise<unknown> {
  const tallies = new Map<string, Tally>();
  const sources: Side[] = [];
  const targets: Side[] = [];
  let latest = 0;
  for (const { from, to, amount, at } of postings) {
    if (!Number.isSafeInteger(amount) || currencyOf(from.kind) !== currencyOf(to.kind)) {
      throw new Error(`Cannot post ${amount} from ${from.kind} to ${to.kind}`);
    }
    sources.push(move(tallies, from, -amount));
    targets.push(move(tallies, to, amount));
    latest = Math.max(latest, at.getTime());
  }
  const sorted = [...tallies].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, tally]) => tally);
  const owned = sorted.filter(({ account }) => account.owner);
  const house = sorted.filter(({ account }) => !account.owner);
  owned.forEach((tally, index) => (tally.slot = index + 1));

  const isSingle = postings.length === 1;
  const column: typeof bulk = isSingle ? onlyRow : bulk;
  return (isSingle ? writeOne : writeMany)[house.length > 0 ? 'withHouse' : 'owned'](queries, {
    owners: bulk(owned.map(({ account }) => account.owner)),
    kinds: bulk(owned.map(({ account }) => account.kind)),
    changes: bulk(owned.map(({ change }) => change)),
    houseKinds: house.map(({ account }) => account.kind),
    houseChanges: house.map(({ change }) => change),
    latest: new Date(latest).toISOString(),
    amount: column(postings.map(({ amount }) => amount)),
    reason: column(postings.map(({ reason }) => reason)),
    refId: column(postings.map(({ refId }) => refId ?? null)),
    atMs: column(postings.map(({ at }) => at.getTime())),
    fromOwner: column(postings.map(({ from }) => from.owner)),
    fromKind: column(postings.map(({ from }) => from.kind)),
    fromSlot: column(sources.map(slotOf)),
    fromLater: column(sources.map(laterChange)),
    toOwner: column(postings.map(({ to }) => to.owner)),
    toKind: column(postings.map(({ to }) => to.kind)),
    toSlot: column(targets.map(slotOf)),
    toLater: column(targets.map(laterChange)),
  });
}

/** Applies the postings in order, all or none, in one round trip. An overdraft is refused. */
export async function post(queries: Queries, postings: readonly Posting[]): Promise<void> {
  const moving = postings.filter(({ amount }) => amount !== 0);
  if (moving.length === 0) return;
  try {
    await write(queries, moving);
  } catch (error) {
    if (databaseFault(error).constraint !== 'no_overdraft') throw error;
    const spendsWon = moving.some(({ from }) => from.owner && currencyOf(from.kind) === 'won');
    throw new Refusal(spendsWon ? 'insufficient_balance' : 'insufficient_points');
  }
}
