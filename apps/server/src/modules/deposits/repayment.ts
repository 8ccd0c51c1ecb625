import type { RepaymentSource } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { accountOf } from '../../ledger';
import { rowsAs } from '../../platform';
import type { Tx } from '../../platform';

import { settle } from './settle';

/** Repays with money that is already here, and so needs no confirming. The caller holds the locks. */
export async function payAtOnce(
  tx: Tx,
  source: RepaymentSource,
  repayments: readonly { memberId: string; amount: number }[],
  at: Date
): Promise<void> {
  await tx.execute(sql`
    insert into payments (member_id, amount, source, made_at, confirms_at)
    select *, ${source}, ${at.toISOString()}::timestamptz, ${at.toISOString()}::timestamptz
    from ${rowsAs('repayment', repayments, { memberId: 'uuid', amount: 'bigint' })}`);
  const causes = repayments.map(({ memberId, amount }) => ({
    from: accountOf(memberId, source),
    to: accountOf(memberId, 'prepaid'),
    amount,
    reason: 'repayment',
    at,
  }));
  const memberIds = repayments.map(({ memberId }) => memberId);
  await settle(tx, memberIds, at, causes);
}
