import type { StageCancelCause } from '@group-savings/core';
import { inArray } from 'drizzle-orm';

import type { Tx } from '../../platform';

import { relist } from './offers';
import type { StageRecord } from './records';
import { stages } from './tables';

export type StatusChange =
  | { status: 'recruiting' }
  | { status: 'cancelled'; cancelCause: StageCancelCause; rejectionReason?: string };

export async function changeStatus(
  tx: Tx,
  locked: readonly StageRecord[],
  change: StatusChange
): Promise<void> {
  const ids = locked.map(({ id }) => id);
  const changed = locked.map((stage) => ({ ...stage, ...change }));
  await tx.update(stages).set(change).where(inArray(stages.id, ids));
  await relist(tx, changed);
}
