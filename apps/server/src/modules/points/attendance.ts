import { ATTENDANCE_POINTS, koreanDay, monthOf } from '@group-savings/core';
import type { Day, RouteOutput, Routes } from '@group-savings/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import { accountOf, balanceOf, post } from '../../ledger';
import type { Queries, Tx } from '../../platform';
import { lockCaller } from '../accounts';

import { grantBox } from './boxes';
import { reward } from './reward';
import { attendance } from './tables';

export async function checkIn(
  tx: Tx,
  userId: string,
  now: Date
): Promise<RouteOutput<Routes['checkIn']>> {
  const { verified } = await lockCaller(tx, userId);
  const date = koreanDay(now);
  const added = await tx
    .insert(attendance)
    .values({ userId, date })
    .onConflictDoNothing()
    .returning();
  const earned = added.length * ATTENDANCE_POINTS;
  const boxGranted = verified && earned > 0;
  await post(tx, [reward(userId, earned, 'attendance', date, now)]);
  if (boxGranted) await grantBox(tx, userId, now);
  return {
    date,
    earned,
    boxGranted,
    pointBalance: await balanceOf(tx, accountOf(userId, 'points')),
  };
}

export async function datesAttended(db: Queries, userId: string, month: Day): Promise<Day[]> {
  const { date } = attendance;
  const rows = await db
    .select({ date })
    .from(attendance)
    .where(
      and(
        eq(attendance.userId, userId),
        gte(date, monthOf(month)),
        lt(date, sql`${monthOf(month)}::date + interval '1 month'`)
      )
    )
    .orderBy(date);
  return rows.map((row) => row.date);
}
