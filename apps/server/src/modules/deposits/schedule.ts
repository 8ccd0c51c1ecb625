import { koreanDay } from '@group-savings/core';
import { eq, sql } from 'drizzle-orm';

import type { Tx } from '../../platform';
import { lockMembers } from '../accounts';
import { positions } from '../stages/tables';

import { settle } from './settle';

/** Writes every deposit of a stage that has just started, and spends prepaid credit on the first. */
export async function openSchedule(tx: Tx, stageId: string, now: Date): Promise<void> {
  const held = await tx.select().from(positions).where(eq(positions.stageId, stageId));
  const memberIds = held.flatMap(({ memberId }) => memberId ?? []);
  await lockMembers(tx, memberIds);
  await tx.execute(sql`
    insert into deposits (member_id, stage_id, position_id, round, opens_on, due_on, amount, fee)
    select holder.member_id, stage.id, holder.id, round,
      case when round = 1 then ${koreanDay(now)}::date
        else (due_on - interval '1 month')::date + 1 end,
      due_on, holder.monthly_deposit, case when round = 1 then stage.fee else 0 end
    from stages stage
    join positions holder on holder.stage_id = stage.id
    cross join generate_series(1, stage.months) as round
    cross join lateral (
      select (stage.start_month + (round - 1) * interval '1 month')::date + stage.due_day - 1
    ) as month(due_on)
    where stage.id = ${stageId} order by round, holder.index`);
  await settle(tx, memberIds, now);
}
