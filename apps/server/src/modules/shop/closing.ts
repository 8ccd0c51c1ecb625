import { and, eq, inArray, lte } from 'drizzle-orm';

import { post } from '../../ledger';
import { inChunks, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { users } from '../accounts/tables';
import type { Services } from '../module';

import { sendRefunds, withdrawCharges } from './charges';
import { readOrder } from './orderRecords';
import type { OrderRow, ShownOrder } from './orderRecords';
import { refundPostings } from './postings';
import { releaseStock } from './stock';
import { orders } from './tables';

interface Closing {
  status: 'cancelled' | 'refunded';
  restock: boolean;
}

const CANCELLED: Closing = { status: 'cancelled', restock: true };

/** Points and wallet money return here. A card refund is only marked, and sent after the commit. */
async function closeOrders(
  tx: Tx,
  locked: OrderRow[],
  { status, restock }: Closing,
  closedAt: Date
): Promise<void> {
  const ids = locked.map(({ id }) => id);
  const items = locked.flatMap((order) => order.items);
  const refunds = locked.flatMap((order) => refundPostings(order, closedAt));
  await tx.update(orders).set({ status, closedAt }).where(inArray(orders.id, ids));
  await withdrawCharges(tx, ids, closedAt);
  if (restock) await releaseStock(tx, items);
  await post(tx, refunds);
}

export async function cancelOrder(tx: Tx, order: OrderRow, now: Date): Promise<string> {
  if (order.status !== 'paid') throw new Refusal('order_not_cancellable');
  await closeOrders(tx, [order], CANCELLED, now);
  return order.id;
}

export async function refundOrder(
  tx: Tx,
  order: OrderRow,
  restock: boolean,
  now: Date
): Promise<string> {
  if (!order.paidAt || order.closedAt) throw new Refusal('order_moved_on');
  const buyerIsDeleted = and(eq(users.id, order.userId), eq(users.status, 'deleted'));
  if (order.walletAmount > 0 && (await tx.$count(users, buyerIsDeleted)) > 0) {
    throw new Refusal('buyer_deleted');
  }
  await closeOrders(tx, [order], { status: 'refunded', restock }, now);
  return order.id;
}

export async function finishClosing(services: Services, orderId: string): Promise<ShownOrder> {
  await sendRefunds(services, orderId);
  return readOrder(services.db, orderId);
}

export async function expireUnpaidOrders(services: Services): Promise<void> {
  const now = services.clock.now();
  const expired = and(eq(orders.status, 'pending_payment'), lte(orders.expiresAt, now));
  const due = await services.db.select({ id: orders.id }).from(orders).where(expired);
  if (due.length === 0) return;
  await inChunks(services, {
    job: 'expireUnpaidOrders',
    ids: due.map(({ id }) => id),
    async work(tx, ids) {
      const stillUnpaid = and(inArray(orders.id, ids), expired);
      const locked = await tx.select().from(orders).where(stillUnpaid).for('no key update');
      await closeOrders(tx, locked, CANCELLED, now);
    },
  });
}
