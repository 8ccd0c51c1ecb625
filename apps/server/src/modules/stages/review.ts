import { koreanDay, recruitingCloseDay } from '@group-savings/core';

import { Refusal } from '../../platform';
import type { Tx } from '../../platform';

import { announce } from './news';
import { lockStage } from './records';
import type { StageRecord } from './records';
import { changeStatus } from './status';
import type { StatusChange } from './status';

async function decide(
  tx: Tx,
  stageId: string,
  verdict: StatusChange,
  now: Date
): Promise<StageRecord> {
  const stage = await lockStage(tx, stageId);
  if (stage.status !== 'pending_review' || koreanDay(now) >= recruitingCloseDay(stage.startMonth)) {
    throw new Refusal('not_under_review');
  }
  await changeStatus(tx, [stage], verdict);
  const kind = verdict.status === 'recruiting' ? 'stage_approved' : 'stage_rejected';
  await announce(tx, kind, [{ stageId, userIds: [stage.creatorId] }], now);
  return { ...stage, ...verdict };
}

export function approveStage(tx: Tx, stageId: string, now: Date): Promise<StageRecord> {
  return decide(tx, stageId, { status: 'recruiting' }, now);
}

export function rejectStage(
  tx: Tx,
  stageId: string,
  rejectionReason: string,
  now: Date
): Promise<StageRecord> {
  return decide(
    tx,
    stageId,
    { status: 'cancelled', cancelCause: 'rejected', rejectionReason },
    now
  );
}
