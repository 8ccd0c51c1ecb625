import { koreanDay } from '@group-savings/core';
import type { StageStatus } from '@group-savings/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { accountOf, post } from '../../ledger';
import type { Posting } from '../../ledger';
import { rowsAs } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { announceChange, arrearsAmong, payAtOnce, restrictionsAmong } from '../deposits';
import { notify } from '../inbox';
import type { NewNotice } from '../inbox';
import { stages } from '../stages/tables';

import { payouts } from './tables';

export interface PayoutPart {
  positionId: string;
  memberId: string;
  stageId: string;
  amount: number;
}

export function payoutNotice(
  kind: `payout_${'paid' | 'held' | 'set_off'}`,
  { positionId, memberId, stageId, amount }: PayoutPart,
  at: Date
): NewNotice {
  return { userId: memberId, kind, ref: positionId, stageId, amount, at };
}

export const membersOf = (parts: readonly { memberId: string }[]): string[] => [
  ...new Set(parts.map(({ memberId }) => memberId)),
];

/** What is still held of each payout, oldest first. */
export function heldPayoutsOf(
  queries: Queries,
  memberIds: readonly string[]
): Promise<(PayoutPart & { stageName: string; stageStatus: StageStatus })[]> {
  const { positionId, memberId, stageId, amount, setOff, paidAt } = getTableColumns(payouts);
  const left = sql<number>`${amount} - ${setOff}`;
  return queries
    .select({
      positionId,
      memberId,
      stageId,
      amount: left,
      stageName: stages.name,
      stageStatus: stages.status,
    })
    .from(payouts)
    .innerJoin(stages, eq(stages.id, stageId))
    .where(sql`${memberId} = any(${sql.param(memberIds)}::uuid[]) and ${paidAt} is null`)
    .orderBy(payouts.madeAt, stages.runOrder);
}

async function moveToWallets(tx: Tx, held: readonly PayoutPart[], at: Date): Promise<void> {
  if (held.length === 0) return;
  const ids = sql`${sql.param(held.map(({ positionId }) => positionId))}::uuid[]`;
  await tx.execute(sql`
    with ended as (update payouts set paid_at = ${at.toISOString()} where position_id = any(${ids}))
    update positions set payout_status = 'paid' where id = any(${ids})`);
  const release = ({ memberId, positionId, amount }: PayoutPart): Posting => ({
    from: accountOf(memberId, 'held_payout'),
    to: accountOf(memberId, 'wallet'),
    amount,
    reason: 'payout',
    refId: positionId,
    at,
  });
  await post(tx, held.map(release));
  await notify(
    tx,
    held.filter(({ amount }) => amount > 0).map((part) => payoutNotice('payout_paid', part, at))
  );
  await announceChange(tx, membersOf(held));
}

/** Ends the holds of those now in the clear, and those used up. The caller holds the locks. */
export async function releasePayouts(
  tx: Tx,
  memberIds: readonly string[],
  at: Date
): Promise<void> {
  const held = await heldPayoutsOf(tx, memberIds);
  if (held.length === 0) return;
  const restricted = await restrictionsAmong(tx, membersOf(held), at);
  const free = held.filter(({ memberId, amount }) => !restricted.has(memberId) || amount === 0);
  await moveToWallets(tx, free, at);
}

/** Repays each member's debt from these held payouts as far as they go. Gives the parts used. */
export async function setOff(
  tx: Tx,
  held: readonly PayoutPart[],
  debts: ReadonlyMap<string, number>,
  at: Date
): Promise<PayoutPart[]> {
  const owed = new Map(debts);
  const used = held.flatMap((payout) => {
    const debt = owed.get(payout.memberId) ?? 0;
    const amount = Math.min(debt, payout.amount);
    owed.set(payout.memberId, debt - amount);
    return amount > 0 ? [{ ...payout, amount }] : [];
  });
  if (used.length === 0) return used;
  await tx.execute(sql`
    update payouts set set_off = set_off + used.amount
    from ${rowsAs('used', used, { positionId: 'uuid', amount: 'int' })}
    where position_id = "positionId"`);
  await payAtOnce(tx, 'held_payout', used, at);
  return used;
}

/** Sets what is held in completed stages against arrears, and pays the rest into wallets. */
export async function closeHolds(tx: Tx, memberIds: readonly string[], at: Date): Promise<void> {
  const stillHeld = async (): Promise<PayoutPart[]> =>
    (await heldPayoutsOf(tx, memberIds)).filter(({ stageStatus }) => stageStatus === 'completed');
  const debts = await arrearsAmong(tx, memberIds, koreanDay(at));
  const used = await setOff(tx, await stillHeld(), debts, at);
  await notify(
    tx,
    used.map((part) => payoutNotice('payout_set_off', part, at))
  );
  await moveToWallets(tx, await stillHeld(), at);
  await releasePayouts(tx, memberIds, at);
}
