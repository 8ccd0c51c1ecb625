import { startOfDay } from '@group-savings/core';
import { and, eq, inArray, notExists } from 'drizzle-orm';

import { inChunks } from '../../platform';
import type { DailyStep } from '../module';

import { announce } from './news';
import { holdersOf, lockStages } from './records';
import { positions, stages } from './tables';

/** Runs after the day's payouts, so a stage ends on its last payout day, paid or held. */
export const completeFinished: DailyStep = async (services, day) => {
  const { db } = services;
  const payoutsToCome = db
    .select()
    .from(positions)
    .where(and(eq(positions.stageId, stages.id), eq(positions.payoutStatus, 'scheduled')));
  const isOver = and(eq(stages.status, 'running'), notExists(payoutsToCome));
  const over = await db.select({ id: stages.id }).from(stages).where(isOver);
  await inChunks(services, {
    job: 'finished stages',
    ids: over.map(({ id }) => id),
    chunkSize: 200,
    async work(tx, ids) {
      const finished = await lockStages(tx, inArray(stages.id, ids));
      await tx.update(stages).set({ status: 'completed' }).where(inArray(stages.id, ids));
      const recipients = finished.map((stage) => ({
        stageId: stage.id,
        userIds: holdersOf(stage),
      }));
      await announce(tx, 'stage_completed', recipients, startOfDay(day));
    },
  });
};
