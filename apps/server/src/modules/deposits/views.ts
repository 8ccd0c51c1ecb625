import {
  dueTime,
  koreanDay,
  lateInterestOn,
  lateSpells,
  monthOf,
  outstandingOn,
} from '@group-savings/core';
import type { DepositStatus } from '@group-savings/core';
import type { MemberDeposit } from '@group-savings/core/operator';
import { and, eq, getTableColumns, gt, gte, isNotNull, isNull, lt, lte } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { found } from '../../platform';
import type { Answer, Queries, Tx } from '../../platform';
import { lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import { stages } from '../stages/tables';

import { deposits } from './tables';

type DepositRow = typeof deposits.$inferSelect;
export type DepositView = DepositRow & Answer<MemberDeposit>;

/** A status is read off the clock, so midnight changes it without a write. */
function statusOf(deposit: DepositRow, now: Date): DepositStatus {
  if (deposit.receivedAt) return deposit.confirmsAt! > now ? 'pending' : 'confirmed';
  if (deposit.coveredAt) return 'covered';
  return deposit.dueOn < koreanDay(now) ? 'overdue' : 'due';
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

/** In due order, which is the order in which money reaches them. */
export async function readDeposits(
  queries: Queries,
  which: SQL | undefined,
  now: Date,
  limit = Number.MAX_SAFE_INTEGER
): Promise<DepositView[]> {
  const rows = await queries
    .select({ ...getTableColumns(deposits), stageName: stages.name, nickname: users.nickname })
    .from(deposits)
    .innerJoin(stages, eq(stages.id, deposits.stageId))
    .innerJoin(users, eq(users.id, deposits.memberId))
    .where(which)
    .orderBy(deposits.dueOn, deposits.ordinal)
    .limit(limit);
  const today = koreanDay(now);
  return rows.map((row) => {
    const status = statusOf(row, now);
    return {
      ...row,
      status,
      month: monthOf(row.dueOn),
      dueAt: dueTime(row.dueOn),
      lateInterest: lateInterestOn(row, today),
      interestWorking: lateSpells(row, today),
      outstanding: outstandingOn(row, today),
      confirmsAt: status === 'pending' ? row.confirmsAt : null,
      confirmedAt: status === 'confirmed' ? row.confirmsAt : null,
    };
  });
}

export async function readDeposit(queries: Queries, id: string, now: Date): Promise<DepositView> {
  return found(await readDeposits(queries, eq(deposits.id, id), now));
}

/** The deposit as it stands once its member's lock is held. */
export async function lockDeposit(tx: Tx, id: string, now: Date): Promise<DepositView> {
  await lockMembers(tx, [(await readDeposit(tx, id, now)).memberId]);
  return readDeposit(tx, id, now);
}
