import type { Tx } from '../../platform';
import { notify } from '../inbox';

export function announce(
  tx: Tx,
  kind: `stage_${'approved' | 'rejected' | 'started' | 'cancelled' | 'completed'}`,
  recipients: readonly { stageId: string; userIds: string[] }[],
  at: Date
): Promise<void> {
  const notices = recipients.flatMap(({ stageId, userIds }) =>
    [...new Set(userIds)].map((userId) => ({ userId, kind, ref: stageId, stageId, at }))
  );
  return notify(tx, notices);
}
