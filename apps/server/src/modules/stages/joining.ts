import { isForming, koreanDay, positionTerms, recruitingCloseDay } from '@group-savings/core';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { BadInput, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockMembers } from '../accounts';
import { openSchedule } from '../deposits';

import { checkClaim } from './eligibility';
import type { Claim } from './eligibility';
import { announce } from './news';
import { relist, relistStages } from './offers';
import { holdersOf, lockStage, positionOf, readStage } from './records';
import type { StageRecord } from './records';
import { positions, stageConsents, stages } from './tables';

export async function takePosition(tx: Tx, claim: Claim, now: Date): Promise<void> {
  const { stage, position, memberId } = claim;
  await checkClaim(tx, claim, now);
  await tx.update(positions).set({ memberId }).where(eq(positions.id, position.id));
  await tx
    .insert(stageConsents)
    .values({ memberId, stageId: stage.id, terms: positionTerms(stage, position), at: now });
}

async function startRunning(tx: Tx, stageId: string, now: Date): Promise<void> {
  await tx
    .update(stages)
    .set({ status: 'running', startedAt: now, runOrder: sql`nextval('stage_run_order')` })
    .where(eq(stages.id, stageId));
  await openSchedule(tx, stageId, now);
}

export async function joinStage(
  tx: Tx,
  { stageId, index, memberId }: { stageId: string; index: number; memberId: string },
  now: Date
): Promise<StageRecord> {
  const stage = await lockStage(tx, stageId);
  const position = stage.positions[index - 1];
  if (!position) throw new BadInput({ position: 'stage_position' });
  const everyone = [...holdersOf(stage), memberId];
  const fills = everyone.length === stage.months;
  // Starting spends each member's prepaid credit. Taken in one go, their locks cannot deadlock.
  if (fills) await lockMembers(tx, everyone);

  // The date counts too, as the daily run may not have cancelled the stage yet.
  const isOpen =
    stage.status === 'recruiting' && koreanDay(now) < recruitingCloseDay(stage.startMonth);
  await takePosition(tx, { stage, position, memberId, isOpen }, now);
  if (fills) {
    await announce(tx, 'stage_started', [{ stageId, userIds: everyone }], now);
    await startRunning(tx, stageId, now);
  }
  const joined = await readStage(tx, stageId);
  await relist(tx, [joined]);
  return joined;
}

/** The stages must be locked and still forming. */
export async function freePositions(tx: Tx, stageIds: string[], memberId: string): Promise<void> {
  await tx
    .update(positions)
    .set({ memberId: null })
    .where(and(eq(positions.memberId, memberId), inArray(positions.stageId, stageIds)));
  await relistStages(tx, stageIds);
}

export function requireForming({ status }: StageRecord): void {
  if (isForming(status)) return;
  throw new Refusal(status === 'cancelled' ? 'not_recruiting' : 'stage_started');
}

export async function leaveStage(tx: Tx, stageId: string, memberId: string): Promise<StageRecord> {
  const stage = await lockStage(tx, stageId);
  if (!positionOf(stage, memberId)) throw new Refusal('not_joined');
  requireForming(stage);
  await freePositions(tx, [stageId], memberId);
  return readStage(tx, stageId);
}
