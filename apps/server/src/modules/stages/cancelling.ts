import { earliestStartMonth, FORMING_STATUSES, startOfDay } from '@group-savings/core';
import { and, inArray, lt } from 'drizzle-orm';

import { inChunks, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import type { DailyStep } from '../module';

import { requireForming } from './joining';
import { announce } from './news';
import { holdersOf, lockStage, lockStages } from './records';
import type { StageRecord } from './records';
import { changeStatus } from './status';
import { stages } from './tables';

export const WITHDRAWN = { status: 'cancelled', cancelCause: 'withdrawn' } as const;

export function hasOtherMembers(stage: StageRecord): boolean {
  return holdersOf(stage).some((holder) => holder !== stage.creatorId);
}

export async function withdrawStage(tx: Tx, stageId: string, userId: string): Promise<StageRecord> {
  const stage = await lockStage(tx, stageId);
  if (stage.creatorId !== userId) throw new Refusal('forbidden');
  requireForming(stage);
  if (hasOtherMembers(stage)) throw new Refusal('stage_has_members');
  await changeStatus(tx, [stage], WITHDRAWN);
  return { ...stage, ...WITHDRAWN };
}

export const cancelUnfilled: DailyStep = async (services, day) => {
  const outOfTime = and(
    inArray(stages.status, FORMING_STATUSES),
    lt(stages.startMonth, earliestStartMonth(day))
  );
  const waiting = await services.db.select({ id: stages.id }).from(stages).where(outOfTime);
  await inChunks(services, {
    job: 'unfilled stages',
    ids: waiting.map(({ id }) => id),
    chunkSize: 200,
    async work(tx, ids) {
      const unfilled = await lockStages(tx, and(inArray(stages.id, ids), outOfTime));
      await changeStatus(tx, unfilled, { status: 'cancelled', cancelCause: 'unfilled' });
      const recipients = unfilled.map((stage) => ({
        stageId: stage.id,
        userIds: [stage.creatorId, ...holdersOf(stage)],
      }));
      await announce(tx, 'stage_cancelled', recipients, startOfDay(day));
    },
  });
};
