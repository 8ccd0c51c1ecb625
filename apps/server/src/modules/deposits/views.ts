import {
  dueTime,
  koreanDay,
  lateInterestOn,
  lateSpells,
  monthOf,
  outstandingOn,
} from '@group-savings/core';
import type { Day, DepositStatus } from '@group-savings/core';
import type { MemberDeposit } from '@group-savings/core/operator';
import { and, eq, getTableColumns, gt, gte, isNotNull, isNull, lt, lte, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { found, rowsOf, statement } from '../../platform';
import type { Answer, Queries, Tx } from '../../platform';
import { lockMembers } from '../accounts';

import { idList } from './ids';
import { deposits } from './tables';

type DepositRow = typeof deposits.$inferSelect;
type NamedRow = DepositRow & Pick<MemberDeposit, 'stageName' | 'nickname'>;
export type DepositView = DepositRow & Answer<MemberDeposit>;

/** A status is read off the clock, so midnight changes it without a write. */
function statusOf(deposit: DepositRow, now: Date, today: Day): DepositStatus {
  if (deposit.receivedAt) return deposit.confirmsAt! > now ? 'pending' : 'confirmed';
  if (deposit.coveredAt) return 'covered';
  return deposit.dueOn < today ? 'overdue' : 'due';
}

export function hasStatus(status: DepositStatus, now: Date): SQL | undefined {
  const { receivedAt, confirmsAt, coveredAt, dueOn } = deposits;
  const isLate = and(isNull(receivedAt), lt(dueOn, koreanDay(now)));
  return {
    pending: and(isNotNull(receivedAt), gt(confirmsAt, now)),
    confirmed: and(isNotNull(receivedAt), lte(confirmsAt, now)),
    covered: and(isLate, isNotNull(coveredAt)),
    overdue: and(isLate, isNull(coveredAt)),
    due: and(isNull(receivedAt), gte(dueOn, koreanDay(now))),
  }[status];
}

function viewsOf(rows: NamedRow[], now: Date): DepositView[] {
  const today = koreanDay(now);
  return rows.map((row) => {
    const status = statusOf(row, now, today);
    return Object.assign(row, {
      status,
      month: monthOf(row.dueOn),
      dueAt: dueTime(row.dueOn),
      lateInterest: lateInterestOn(row, today),
      interestWorking: lateSpells(row, today),
      outstanding: outstandingOn(row, today),
      confirmsAt: status === 'pending' ? row.confirmsAt : null,
      confirmedAt: status === 'confirmed' ? row.confirmsAt : null,
    });
  });
}

const ownColumns = Object.entries(getTableColumns(deposits)).map(
  ([name, column]) => sql`${column} as ${sql.identifier(name)}`
);

/** The order in which money reaches deposits. */
export const DUE_ORDER = sql`due_on, ordinal`;

function selection(which: SQL = sql`true`, order: SQL = DUE_ORDER): SQL {
  return sql`
    select ${sql.join(ownColumns, sql`, `)},
      (select name from stages where stages.id = stage_id) as "stageName",
      (select nickname from users where users.id = member_id) as nickname
    from deposits where ${which} order by ${order}`;
}

export async function readDeposits(
  queries: Queries,
  which: SQL | undefined,
  now: Date,
  { order, limit = null }: { order?: SQL; limit?: number | null } = {}
): Promise<DepositView[]> {
  return viewsOf(await rowsOf(queries, sql`${selection(which, order)} limit ${limit}`), now);
}

const readSchedules = statement<NamedRow>(selection(sql`member_id = any(${idList('memberIds')})`));

/** Every deposit of each of these members. */
export async function schedulesOf(
  queries: Queries,
  memberIds: string[],
  now: Date
): Promise<Map<string, DepositView[]>> {
  const schedules = new Map(memberIds.map((id) => [id, [] as DepositView[]]));
  for (const deposit of viewsOf(await readSchedules(queries, { memberIds }), now)) {
    schedules.get(deposit.memberId)?.push(deposit);
  }
  return schedules;
}

export async function readDeposit(queries: Queries, id: string, now: Date): Promise<DepositView> {
  return found(await readDeposits(queries, eq(deposits.id, id), now));
}

/** The deposit as it stands once its member's lock is held. */
export async function lockDeposit(tx: Tx, id: string, now: Date): Promise<DepositView> {
  await lockMembers(tx, [(await readDeposit(tx, id, now)).memberId]);
  return readDeposit(tx, id, now);
}
