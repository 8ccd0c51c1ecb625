import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { house, post } from '../../ledger';
import { returnToSender } from '../../partners/bank';
import { found, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import type { Services } from '../module';

import { creditMember } from './notices';
import type { TransferRow } from './notices';
import { transfers } from './tables';

const RETURNS_PER_SWEEP = 50;

async function lockUnmatched(tx: Tx, id: string): Promise<TransferRow> {
  const transfer = found(
    await tx.select().from(transfers).where(eq(transfers.id, id)).for('no key update')
  );
  if (transfer.state !== 'unmatched') throw new Refusal('transfer_not_unmatched');
  return transfer;
}

export async function assignTransfer(
  tx: Tx,
  id: string,
  memberId: string,
  now: Date
): Promise<void> {
  const transfer = await lockUnmatched(tx, id);
  await lockMembers(tx, [memberId]);
  const isMember = await tx.$count(users, and(eq(users.id, memberId), eq(users.verified, true)));
  if (!isMember) throw new Refusal('assignee_not_member');
  await tx.update(transfers).set({ state: 'matched', memberId }).where(eq(transfers.id, id));
  await creditMember(tx, transfer, memberId, house('unmatched'), now);
}

export async function beginReturn(tx: Tx, id: string): Promise<string> {
  await lockUnmatched(tx, id);
  await tx
    .update(transfers)
    .set({ state: 'returning', returnId: sql`gen_random_uuid()` })
    .where(eq(transfers.id, id));
  return id;
}

async function endReturn(tx: Tx, returnId: string, paid: boolean, at: Date): Promise<void> {
  const thisOne = eq(transfers.returnId, returnId);
  const [transfer] = await tx.select().from(transfers).where(thisOne).for('update');
  if (!transfer) return;
  const { id, amount } = transfer;
  const reversed = transfer.state === 'reversed';
  const outcome = paid ? 'returned' : 'unmatched';
  await tx
    .update(transfers)
    .set({ state: reversed ? 'reversed' : outcome, returnId: null })
    .where(thisOne);
  // Both reversed and returned, it has left the bank twice.
  const from = house(reversed ? 'fund' : 'unmatched');
  if (paid) await post(tx, [{ from, to: house('bank'), amount, reason: 'return', refId: id, at }]);
}

/** Asks the bank about the returns that have no final answer: all of them, or one transfer's. */
export async function pursueReturns(services: Services, id?: string): Promise<void> {
  const { db, partner, transaction, clock } = services;
  const open = await db
    .select({ id: sql<string>`${transfers.returnId}`, transferId: transfers.transferId })
    .from(transfers)
    .where(and(isNotNull(transfers.returnId), id ? eq(transfers.id, id) : undefined))
    .limit(RETURNS_PER_SWEEP);
  await Promise.all(
    open.map(async (request) => {
      const { status = 'pending' } = (await partner.attempt(returnToSender, request)) ?? {};
      if (status === 'pending') return;
      await transaction((tx) => endReturn(tx, request.id, status === 'paid', clock.now()));
    })
  );
}
