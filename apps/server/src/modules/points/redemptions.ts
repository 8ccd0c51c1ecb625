import { MINUTE_MS } from '@group-savings/core';
import { and, eq, lt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { accountOf, house, post } from '../../ledger';
import type { Posting } from '../../ledger';
import { cancelVoucher, issueVoucher } from '../../partners/vouchers';
import { found, onlyRow, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';
import type { Services } from '../module';

import { voucherRedemptions as redemptions, vouchers } from './tables';

type Redemption = typeof redemptions.$inferSelect;

/** A redemption still pending after this long was cut off by a crash. */
const ABANDONED_AFTER_MS = 2 * MINUTE_MS;
const CANCELLATIONS_PER_SWEEP = 50;

const isPending = eq(redemptions.status, 'pending');

function payment({ id, userId, pointCost }: Redemption, at: Date): Posting {
  const accounts = { from: accountOf(userId, 'points'), to: house('points_spent') };
  return { ...accounts, amount: pointCost, reason: 'voucher', refId: id, at };
}

export async function payForVoucher(
  tx: Tx,
  order: Pick<Redemption, 'userId' | 'voucherId' | 'at'>,
  shownPointCost?: number
): Promise<string> {
  await lockCaller(tx, order.userId);
  const onOffer = and(eq(vouchers.id, order.voucherId), eq(vouchers.offered, true));
  const { name, pointCost, supplierItem } = found(await tx.select().from(vouchers).where(onOffer));
  if (pointCost !== (shownPointCost ?? pointCost)) throw new Refusal('voucher_cost_changed');
  const redemption = onlyRow(
    await tx
      .insert(redemptions)
      .values({ ...order, name, pointCost, supplierItem, status: 'pending' })
      .returning()
  );
  await post(tx, [payment(redemption, order.at)]);
  return redemption.id;
}

/** The member never saw a code, so the points need not wait for the supplier to void it. */
function givePointsBack({ transaction, clock }: Services, which: SQL): Promise<void> {
  return transaction(async (tx) => {
    const failed = await tx
      .update(redemptions)
      .set({ status: 'cancelling' })
      .where(and(isPending, which))
      .returning();
    const payments = failed.map((redemption) => payment(redemption, clock.now()));
    await post(
      tx,
      payments.map((paid) => ({ ...paid, from: paid.to, to: paid.from }))
    );
  });
}

export async function fetchVoucherCode(services: Services, id: string): Promise<Redemption> {
  const { db, partner } = services;
  const thisOne = eq(redemptions.id, id);
  const redemption = onlyRow(await db.select().from(redemptions).where(thisOne));
  if (redemption.status === 'issued') return redemption;
  if (redemption.status !== 'pending') throw new Refusal('voucher_not_issued');

  const code = (await partner.attempt(issueVoucher, { id, item: redemption.supplierItem }))?.code;
  if (code)
    await db.update(redemptions).set({ status: 'issued', code }).where(and(isPending, thisOne));
  else await givePointsBack(services, thisOne);
  return fetchVoucherCode(services, id);
}

export async function settleRedemptions(services: Services): Promise<void> {
  const { db, partner, clock } = services;
  await givePointsBack(
    services,
    lt(redemptions.at, new Date(clock.now().getTime() - ABANDONED_AFTER_MS))
  );
  const toVoid = await db
    .select({ id: redemptions.id })
    .from(redemptions)
    .where(eq(redemptions.status, 'cancelling'))
    .limit(CANCELLATIONS_PER_SWEEP);
  await Promise.all(
    toVoid.map(async ({ id }) => {
      if (!(await partner.attempt(cancelVoucher, { id }))) return;
      await db.update(redemptions).set({ status: 'cancelled' }).where(eq(redemptions.id, id));
    })
  );
}
