import { eq, sql } from 'drizzle-orm';

import { accountOf, house, post } from '../../ledger';
import type { LedgerAccount } from '../../ledger';
import type { BankNotice } from '../../partners/bank';
import { onlyRow } from '../../platform';
import type { Tx } from '../../platform';
import { lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import { confirmationTime, settle } from '../deposits';
import { nextOrdinal, payments } from '../deposits/tables';
import { holidaySet } from '../holidays';
import { notify } from '../inbox';
import { releasePayouts } from '../payouts';

import { transfers } from './tables';

export type TransferRow = typeof transfers.$inferSelect;

/** Counts a transfer as the member's, from the bank's time for it. The caller holds their lock. */
export async function creditMember(
  tx: Tx,
  { id, amount, transferredAt }: TransferRow,
  memberId: string,
  from: LedgerAccount,
  at: Date
): Promise<void> {
  const confirmsAt = confirmationTime(transferredAt, await holidaySet(tx));
  await tx
    .insert(payments)
    .values({ id, memberId, source: 'transfer', amount, madeAt: transferredAt, confirmsAt });
  await notify(tx, [{ userId: memberId, kind: 'transfer_received', ref: id, amount, at }]);
  const to = accountOf(memberId, 'prepaid');
  await settle(tx, [memberId], at, [{ from, to, amount, reason: 'transfer', refId: id, at }]);
  await releasePayouts(tx, [memberId], at);
}

/** Gives nothing when the bank's id is already on record. */
async function record(
  tx: Tx,
  { transferId, virtualAccountNo, amount, transferredAt }: BankNotice,
  outcome: Pick<TransferRow, 'state' | 'memberId'>,
  now: Date
): Promise<TransferRow | undefined> {
  // The bank's clock may run ahead of ours.
  const times = {
    transferredAt: new Date(Math.min(Date.parse(transferredAt), now.getTime())),
    notifiedAt: now,
  };
  const [recorded] = await tx
    .insert(transfers)
    .values({ transferId, virtualAccountNo, amount, ...outcome, ...times })
    .onConflictDoNothing({ target: transfers.transferId })
    .returning();
  return recorded;
}

export async function receiveTransfer(tx: Tx, notice: BankNotice, at: Date): Promise<void> {
  const [member] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.virtualAccountNo, notice.virtualAccountNo))
    .for('no key update');
  const state = member ? 'matched' : 'unmatched';
  const transfer = await record(tx, notice, { state, memberId: member?.id ?? null }, at);
  if (!transfer) return;
  const from = house('bank');
  if (member) return creditMember(tx, transfer, member.id, from, at);
  const { id, amount } = transfer;
  await post(tx, [{ from, to: house('unmatched'), amount, reason: 'transfer', refId: id, at }]);
}

export async function reverseTransfer(tx: Tx, notice: BankNotice, at: Date): Promise<void> {
  // Having overtaken its transfer, it leaves a record that makes the transfer's notice a repeat.
  if (await record(tx, notice, { state: 'reversed', memberId: null }, at)) return;
  const thisOne = eq(transfers.transferId, notice.transferId);
  const { id, amount, memberId, state } = onlyRow(
    await tx.select().from(transfers).where(thisOne).for('no key update')
  );
  if (state === 'reversed') return;
  if (memberId) await lockMembers(tx, [memberId]);
  await tx.update(transfers).set({ state: 'reversed' }).where(thisOne);

  const reversal = { to: house('bank'), amount, reason: 'reversal', refId: id, at };
  if (!memberId) {
    return post(tx, [{ from: house(state === 'returned' ? 'fund' : 'unmatched'), ...reversal }]);
  }
  const reversedAt = sql`greatest(${payments.madeAt}, ${at.toISOString()})`;
  await tx
    .update(payments)
    .set({ reversedAt, reversedOrdinal: nextOrdinal })
    .where(eq(payments.id, id));
  await notify(tx, [{ userId: memberId, kind: 'transfer_reversed', ref: id, amount, at }]);
  await settle(tx, [memberId], at, [{ from: accountOf(memberId, 'prepaid'), ...reversal }]);
}
