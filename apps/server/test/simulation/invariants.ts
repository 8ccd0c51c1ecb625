import { sql } from 'drizzle-orm';

import { booksBalance } from '../../src/ledger';
import { asOf } from '../../src/modules/deposits';
import { onlyRow, statement } from '../../src/platform';
import type { TestServer } from '../support';

const houseBalance = (kind: string) =>
  `(select coalesce(sum(change), 0) from ledger_house_changes where kind = '${kind}')`;

/** Finds accounts of this kind that differ from the sum of a query's `(owner, amount)` rows. */
const differs = (kind: string, expected: string) => `
  select from (select owner, -balance as amount from ledger_accounts where kind = '${kind}'
    union all ${expected}) part group by owner having sum(amount) <> 0`;

const owes = (member: string) => `(
  exists (select from deposits where member_id = ${member} and received_at is null and due_on < today)
  or exists (select from credit_refunds where member_id = ${member} and shortfall > 0))`;

const businessDayAfter = (day: string, count: number) => `(
  select ${day} + ahead from generate_series(1, 30) ahead
  where extract(isodow from ${day} + ahead) < 6 and ${day} + ahead not in (table holidays)
  order by ahead offset ${count - 1} limit 1)`;

const midnight = (day: string) => `(${day}::timestamp at time zone 'UTC-9')`;

/** Each query finds the breaches of its rule. None uses the product's own SQL or calendar. */
const BREACHES = {
  'the bank holds what the books say': `
    select where ${houseBalance('bank')}
      + (select coalesce(sum(amount), 0) from sandbox_transfers where reversed_at is null)
      <> (select coalesce(sum(amount), 0) from sandbox_sendings where status = 'paid'
        and id not in (select id from withdrawals where status = 'pending'
          union all select return_id from transfers where return_id is not null))`,
  'no wallet or other owned account is negative': `select from ledger_accounts where balance < 0`,
  'a position is paid once, in full': `
    select from positions join stages on stages.id = stage_id
    left join (select ref_id, count(*), sum(amount) from ledger_postings
      where from_kind = 'pot' and reason = 'payout' group by ref_id) made
      on ref_id = positions.id::text
    where case when payout_status = 'scheduled' then ref_id is not null
      else (count, sum) is distinct from (1, payout) end`,
  'a payout is made on its day': `
    select from positions join stages on stages.id = stage_id
    left join payouts on position_id = positions.id
    where started_at is not null
      and made_at is distinct from case when payout_day <= today then ${midnight('payout_day')} end`,
  'a coming payout day is the third business day': `
    select from (select distinct payout_month + due_day - 1 as due_on, payout_day
      from positions join stages on stages.id = stage_id where status = 'running') coming
    where due_on >= today and payout_day <> ${businessDayAfter('due_on', 3)}`,
  'a pending transfer waits for the next business day': `
    select from payments
    where confirms_at > now and confirms_at <> ${midnight(businessDayAfter('today', 1))}`,
  'a pot holds what was paid for months not yet paid out': differs(
    'pot',
    `select deposits.stage_id, least(paid, amount) from deposits join positions
      on positions.stage_id = deposits.stage_id and index = round where payout_status = 'scheduled'`
  ),
  'credit is what was paid less what was used': differs(
    'prepaid',
    `select member_id, amount from payments where reversed_at is null
      union all select member_id, -paid from deposits
      union all select member_id, shortfall from credit_refunds
      union all select member_id, -amount from withdrawals
        where source = 'prepaid' and status <> 'returned'`
  ),
  'held money belongs to held payouts': differs(
    'held_payout',
    'select member_id, amount - set_off from payouts where paid_at is null'
  ),
  'reserved money belongs to pending withdrawals': differs(
    'withdrawing',
    `select member_id, amount from withdrawals where status = 'pending'`
  ),
  'unmatched money is in the queue': `
    select from transfers where state in ('unmatched', 'returning')
    having coalesce(sum(amount), 0) <> ${houseBalance('unmatched')}`,
  'nobody has both credit and arrears': `
    select from ledger_accounts where kind = 'prepaid' and balance > 0 and ${owes('owner')}`,
  'credit waits only for a deposit that is not open': `
    select from ledger_accounts where kind = 'prepaid' and balance > 0 and today >= (
      select opens_on from deposits where member_id = owner and received_at is null
      order by due_on, ordinal limit 1)`,
  'a reversed refund is never repaid with more': 'select from credit_refunds where shortfall < 0',
  'a deposit takes nothing before it opens': `select from deposits where paid > 0 and opens_on > today`,
  'a payout is held only for arrears, in a running stage': `
    select from payouts held join stages on stages.id = stage_id
    where paid_at is null and (status <> 'running' or not ${owes('held.member_id')} and not exists (
      select from payments where member_id = held.member_id and confirms_at > now))`,
  'the payout of a member whom the fund covers that day is held': `
    select from ledger_postings join deposits on member_id = to_owner and covered_at = occurred_at
    where from_kind = 'pot' and to_kind = 'wallet' and not exists (
      select from payments where member_id = to_owner and reversed_at = occurred_at)`,
  'no job fails': 'select from job_faults',
};

const MONEY_TABLES = `ledger_accounts ledger_house_changes deposits payments credit_refunds payouts
  transfers withdrawals positions stages holidays notices`.split(/\s+/);

const checks = Object.entries(BREACHES).map(
  ([rule, breaches]) => `case when exists (${breaches}) then '${rule}' end`
);

// Any write to a row gives it a new `xmin`.
const versions = MONEY_TABLES.map(
  (table) => `(select (count(*), sum(xmin::text::bigint)) from ${table})`
);

const readFindings = statement<{ broken: string[]; version: string }>(sql`
  with clock(now, today) as materialized (
    select ${sql.placeholder('now')}::timestamptz, ${sql.placeholder('today')}::date
  )
  select array_remove(array[${sql.raw(checks.join())}], null) as broken,
    concat(${sql.raw(versions.join())}) as version
  from clock`);

/** The rules that are broken, and a version that changes with any write to the money tables. */
export async function inspect({ services: { db, clock } }: TestServer) {
  const findings = onlyRow(await readFindings(db, asOf(clock.now())));
  if (!(await booksBalance(db))) findings.broken.push('the ledger sums to zero');
  return findings;
}
