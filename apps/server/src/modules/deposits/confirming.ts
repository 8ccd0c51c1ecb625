import { allocate, confirmationDay, koreanDay, startOfDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';

import { onlyRow, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockMembers } from '../accounts';

import { historiesOf } from './history';
import { idsFrom } from './ids';
import { announceChange, settle } from './settle';
import { creditRefunds, deposits, payments } from './tables';
import type { DepositView } from './views';

export function confirmationTime(madeAt: Date, holidays: ReadonlySet<Day>): Date {
  return startOfDay(confirmationDay(koreanDay(madeAt), holidays));
}

/** Confirms the transfers that paid this deposit, and no others. The caller holds the lock. */
export async function confirmByHand(tx: Tx, deposit: DepositView, now: Date): Promise<void> {
  if (deposit.status !== 'pending') throw new Refusal('deposit_not_pending');
  const history = onlyRow(await historiesOf(tx, [deposit.memberId], now));
  const ordinals = allocate(history.claims, history.payments, history.latestMs)
    .filter(({ claim }) => claim.id === deposit.id)
    .flatMap(({ parts }) => parts.map(({ payment }) => payment.made.order));
  const paidIt = and(eq(payments.memberId, deposit.memberId), inArray(payments.ordinal, ordinals));
  await tx
    .update(payments)
    .set({ confirmsAt: now })
    .where(and(paidIt, gt(payments.confirmsAt, now)));
  await settle(tx, [deposit.memberId], now);
}

/** Whatever is still unconfirmed waits for the same day: the next business day. */
export async function moveConfirmations(
  tx: Tx,
  holidays: ReadonlySet<Day>,
  now: Date
): Promise<void> {
  const confirmsAt = confirmationTime(now, holidays);
  const memberIds = await idsFrom(
    tx,
    sql`select member_id from payments
      where confirms_at > ${now.toISOString()} and confirms_at <> ${confirmsAt.toISOString()}`
  );
  await lockMembers(tx, memberIds);
  for (const table of [payments, deposits, creditRefunds]) {
    const moves = and(gt(table.confirmsAt, now), ne(table.confirmsAt, confirmsAt));
    await tx.update(table).set({ confirmsAt }).where(moves);
  }
  await announceChange(tx, memberIds);
}
