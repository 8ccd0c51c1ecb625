import { FORMING_STATUSES } from '@group-savings/core';
import type { DeletionObstacle } from '@group-savings/core';
import { and, eq, inArray } from 'drizzle-orm';

import type { Tx } from '../../platform';

import { hasOtherMembers, WITHDRAWN } from './cancelling';
import { freePositions } from './joining';
import { createdOrJoinedBy, lockStages } from './records';
import { changeStatus } from './status';
import { positions, stages } from './tables';

export async function runningPositionObstacle(tx: Tx, userId: string): Promise<DeletionObstacle[]> {
  const running = await tx
    .select({ id: stages.id })
    .from(positions)
    .innerJoin(stages, eq(stages.id, positions.stageId))
    .where(and(eq(positions.memberId, userId), eq(stages.status, 'running')));
  return running.length > 0 ? ['running_position'] : [];
}

/** Frees an account's positions, and withdraws those of its stages that nobody else has joined. */
export async function leaveFormingStages(tx: Tx, userId: string): Promise<void> {
  const forming = await lockStages(
    tx,
    and(createdOrJoinedBy(userId), inArray(stages.status, FORMING_STATUSES))
  );
  const deserted = forming.filter((stage) => stage.creatorId === userId && !hasOtherMembers(stage));
  await changeStatus(tx, deserted, WITHDRAWN);
  await freePositions(
    tx,
    forming.map(({ id }) => id),
    userId
  );
}
