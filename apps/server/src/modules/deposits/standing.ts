import { BASIS_POINTS, koreanDay, LATE_INTEREST_BP } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { balanceSql } from '../../ledger';
import { onlyRow, statement } from '../../platform';
import type { Queries } from '../../platform';

import { idList } from './ids';

type Value = SQLWrapper | string;

export const koreanDaySql = (instant: SQL): SQL<Day> =>
  sql`(${instant} at time zone interval '9 hours')::date`;

/** Core's `outstandingOn` for a row named `deposit`, where sums must be made in the database. */
export function outstandingSql(today: Value): SQL<number> {
  const wonDays = sql`greatest(0, deposit.amount - deposit.paid)::bigint
      * greatest(0, ${today}::date - deposit.due_on)
    + case when deposit.paid_late = '[]' then 0 else (select sum(spell.amount * spell.days)::bigint
      from jsonb_to_recordset(deposit.paid_late) as spell(amount bigint, days int)) end`;
  const rate = sql.raw(`${LATE_INTEREST_BP} / ${BASIS_POINTS}`);
  return sql`(deposit.amount + deposit.fee - deposit.paid
    + greatest(0, (${wonDays}) * ${rate} - deposit.waived_interest))`;
}

function reversedRefundsSql(memberId: Value): SQL<number> {
  return sql`(select coalesce(sum(refund.shortfall), 0) from credit_refunds refund
    where refund.member_id = ${memberId})`;
}

/** All that a member owes past its due time. */
export function arrearsSql(memberId: Value, today: Value): SQL<number> {
  return sql`((select coalesce(sum(${outstandingSql(today)}), 0) from deposits deposit
      where deposit.member_id = ${memberId} and deposit.received_at is null
        and deposit.due_on < ${today}::date)
    + ${reversedRefundsSql(memberId)})`;
}

/** Arrears that have been repaid by transfers not yet confirmed. */
export function repaymentPendingSql(memberId: Value, now: Value): SQL<number> {
  const pendingIn = (table: string): SQL => sql`(
    select coalesce(sum(debt.repaying), 0) from ${sql.raw(table)} debt
    where debt.member_id = ${memberId} and debt.repaying > 0
      and debt.confirms_at > ${now}::timestamptz)`;
  return sql`(${pendingIn('deposits')} + ${pendingIn('credit_refunds')})`;
}

/** The values for a statement's `now` and `today` placeholders. */
export function asOf(at: Date): { now: string; today: Day } {
  return { now: at.toISOString(), today: koreanDay(at) };
}

const [today, now] = [sql.placeholder('today'), sql.placeholder('now')];
const askedMembers = sql`unnest(${idList('memberIds')}) as member(id)`;

const readArrears = statement<{ id: string; arrears: number }>(
  sql`select member.id, ${arrearsSql(sql`member.id`, today)} as arrears from ${askedMembers}`
);

export async function arrearsOf(queries: Queries, memberId: string, day: Day): Promise<number> {
  return onlyRow(await readArrears(queries, { memberIds: [memberId], today: day })).arrears;
}

export async function arrearsAmong(
  queries: Queries,
  memberIds: readonly string[],
  day: Day
): Promise<Map<string, number>> {
  const rows = await readArrears(queries, { memberIds, today: day });
  return new Map(rows.map(({ id, arrears }) => [id, arrears]));
}

/** All of a member's money, in one snapshot. */
export interface Standing {
  walletBalance: number;
  prepaidCredit: number;
  refundableCredit: number;
  heldPayouts: number;
  withdrawing: number;
  arrears: number;
  reversedRefunds: number;
  repaymentPending: number;
  /** When the transfers that are still unconfirmed will be confirmed. */
  confirmsAt: Date | null;
}

const theMember = sql`${sql.placeholder('memberId')}::uuid`;

// Credit is spent oldest first, so the unconfirmed transfers are the last of it to go.
const readStanding = statement<Standing>(sql`
  select ${balanceSql(theMember, 'wallet')} as "walletBalance",
    ${balanceSql(theMember, 'prepaid')} as "prepaidCredit",
    greatest(0, ${balanceSql(theMember, 'prepaid')} - coalesce(sum(amount), 0)) as "refundableCredit",
    ${balanceSql(theMember, 'held_payout')} as "heldPayouts",
    ${balanceSql(theMember, 'withdrawing')} as withdrawing,
    ${arrearsSql(theMember, today)} as arrears,
    ${reversedRefundsSql(theMember)} as "reversedRefunds",
    ${repaymentPendingSql(theMember, now)} as "repaymentPending",
    max(confirms_at) as "confirmsAt"
  from payments
  where member_id = ${theMember} and reversed_at is null and confirms_at > ${now}::timestamptz`);

export async function standingOf(queries: Queries, memberId: string, at: Date): Promise<Standing> {
  return onlyRow(await readStanding(queries, { memberId, ...asOf(at) }));
}

const readRestrictions = statement<{ id: string; amount: number }>(sql`
  select member.id,
    ${arrearsSql(sql`member.id`, today)} + ${repaymentPendingSql(sql`member.id`, now)} as amount
  from ${askedMembers}`);

/** Those who are restricted, each with their arrears and unconfirmed repayments together. */
export async function restrictionsAmong(
  queries: Queries,
  memberIds: readonly string[],
  at: Date
): Promise<Map<string, number>> {
  const rows = await readRestrictions(queries, { memberIds, ...asOf(at) });
  return new Map(rows.filter(({ amount }) => amount > 0).map(({ id, amount }) => [id, amount]));
}

/** True until the repayment is confirmed, which can be after the figure has fallen to 0. */
export async function isInArrears(queries: Queries, memberId: string, at: Date): Promise<boolean> {
  return (await restrictionsAmong(queries, [memberId], at)).size > 0;
}

/** A subquery of one row: `total` deposits past their due time, and those paid `on_time`. */
export function onTimeRecordSql(memberId: Value, day: Value): SQL {
  return sql`(
    select count(*) as total,
      count(*) filter (where ${koreanDaySql(sql`deposit.received_at`)} <= deposit.due_on) as on_time
    from deposits deposit where deposit.member_id = ${memberId} and deposit.due_on < ${day}::date)`;
}
