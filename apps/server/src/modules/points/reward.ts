import type { PointType } from '@group-savings/core';

import { accountOf, house } from '../../ledger';
import type { Posting } from '../../ledger';

export function reward(
  userId: string,
  amount: number,
  reason: PointType,
  refId: string,
  at: Date
): Posting {
  return {
    from: house('points_issued'),
    to: accountOf(userId, 'points'),
    amount,
    reason,
    refId,
    at,
  };
}
