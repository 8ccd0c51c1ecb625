import {
  ACTIVE_STAGE_STATUSES,
  exposureOf,
  MAX_ACTIVE_POSITIONS,
  wonText,
} from '@group-savings/core';
import type { Position } from '@group-savings/core';
import { and, eq, inArray } from 'drizzle-orm';

import { Refusal, StoredValue } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';
import { isInArrears } from '../deposits';

import { positionOf } from './records';
import type { StageRecord } from './records';
import { positions, stages } from './tables';

export const exposureLimit = new StoredValue<number | null>('exposure_limit');

export interface Claim {
  stage: StageRecord;
  position: Position;
  memberId: string;
  /** Whether the stage takes this member now. A creator takes a position before any review. */
  isOpen: boolean;
}

/** The order of these refusals is part of the API. */
export async function checkClaim(
  tx: Tx,
  { stage, position, memberId, isOpen }: Claim,
  now: Date
): Promise<void> {
  await lockCaller(tx, memberId);
  if (await isInArrears(tx, memberId, now)) throw new Refusal('in_arrears');
  if (positionOf(stage, memberId)) throw new Refusal('already_joined');
  const held = await tx
    .select({
      payout: stages.payout,
      index: positions.index,
      monthlyDeposit: positions.monthlyDeposit,
    })
    .from(positions)
    .innerJoin(stages, eq(stages.id, positions.stageId))
    .where(and(eq(positions.memberId, memberId), inArray(stages.status, ACTIVE_STAGE_STATUSES)));
  if (held.length >= MAX_ACTIVE_POSITIONS) throw new Refusal('position_limit');
  if (position.memberId) throw new Refusal('position_taken');
  if (!isOpen) throw new Refusal('not_recruiting');

  const limit = (await exposureLimit.read(tx)) ?? Infinity;
  const exposure = exposureOf([...held, { ...position, payout: stage.payout }]);
  if (exposure > limit) {
    throw new Refusal('exposure_limit', { exposure: wonText(exposure), limit: wonText(limit) });
  }
}
