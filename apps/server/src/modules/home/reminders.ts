import { addDays, REMINDER_DAYS_AHEAD, startOfDay } from '@group-savings/core';
import { and, inArray, isNull, sql } from 'drizzle-orm';

import { inChunks } from '../../platform';
import { outstandingSql } from '../deposits';
import { deposits } from '../deposits/tables';
import { notifySelected } from '../inbox';
import type { DailyStep } from '../module';

export const sendReminders: DailyStep = async (services, day) => {
  const dueDays = REMINDER_DAYS_AHEAD.map((ahead) => addDays(day, ahead));
  const unpaid = await services.db
    .select({ id: deposits.id })
    .from(deposits)
    .where(and(isNull(deposits.receivedAt), inArray(deposits.dueOn, dueDays)))
    .orderBy(deposits.memberId, deposits.ordinal);

  await inChunks(services, {
    job: 'reminders',
    ids: unpaid.map(({ id }) => id),
    work: (tx, ids) =>
      notifySelected(
        tx,
        sql`select member_id,
            case when due_on < ${day}::date then 'deposit_overdue' else 'deposit_due' end,
            ordinal || ' ' || ${day}, ${startOfDay(day).toISOString()}::timestamptz,
            stage_id, ${outstandingSql(sql`due_on`)}, due_on
          from deposits deposit where id = any(${sql.param(ids)}::uuid[]) and received_at is null
          order by member_id, ordinal`
      ),
  });
};
