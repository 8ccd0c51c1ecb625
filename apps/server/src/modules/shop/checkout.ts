import { randomUUID } from 'node:crypto';

import {
  isBelowCardMinimum,
  isCardExpired,
  orderTotal,
  reservationEnd,
  SHIPPING_FEE_WON,
  splitPayment,
} from '@group-savings/core';
import type { OrderPayment, OrderRequest } from '@group-savings/core';

import { post } from '../../ledger';
import { BadInput, onlyRow, Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';
import type { Services } from '../module';
import { spendFromWallet } from '../wallet';

import { chargesById, sendCharge, withdrawCharges } from './charges';
import { readOrder, updateOrder } from './orderRecords';
import type { OrderRow, ShownOrder } from './orderRecords';
import { pointsShare, walletShare } from './postings';
import { reserveStock } from './stock';
import { cardCharges, orders } from './tables';

async function beginCardPayment(
  tx: Tx,
  { clock, settings }: Services,
  { id, cardAmount, walletAmount }: OrderRow,
  card: OrderPayment['card']
): Promise<string> {
  if (isBelowCardMinimum(cardAmount)) throw new Refusal('card_minimum');
  if (!card) throw new BadInput({ card: 'required' });
  if (isCardExpired(card.expiry, clock.today())) {
    throw new BadInput({ 'card.expiry': 'card_expired' });
  }
  const paymentRef = randomUUID();
  await tx.insert(cardCharges).values({
    id: paymentRef,
    orderId: id,
    amount: cardAmount,
    cardLast4: card.number.slice(-4),
    since: clock.now(),
    askAfter: new Date(Date.now() + 2 * settings.PARTNER_TIMEOUT_MS),
  });
  await updateOrder(tx, id, { cardAmount, walletAmount, paymentRef });
  return paymentRef;
}

async function payWithoutCard(tx: Tx, order: OrderRow, paidAt: Date): Promise<string> {
  const { id, userId, cardAmount, walletAmount } = order;
  if (walletAmount > 0) await spendFromWallet(tx, userId, walletShare(order, paidAt));
  await updateOrder(tx, id, { cardAmount, walletAmount, paymentRef: id, status: 'paid', paidAt });
  return id;
}

/** Gives the payment's reference, for `finishPayment`. */
function beginPayment(
  tx: Tx,
  services: Services,
  unpaid: OrderRow,
  { payWith, card }: OrderPayment
): Promise<string> {
  const order = { ...unpaid, ...splitPayment(unpaid.total, unpaid.pointsUsed, payWith) };
  return order.cardAmount > 0
    ? beginCardPayment(tx, services, order, card)
    : payWithoutCard(tx, order, services.clock.now());
}

/** Reserves the stock and the points, and begins the payment. */
export async function placeOrder(
  tx: Tx,
  services: Services,
  userId: string,
  { items: lines, pointsUsed, payWith, card, ...delivery }: OrderRequest
): Promise<string> {
  const items = await reserveStock(tx, lines, await lockCaller(tx, userId));
  const total = orderTotal(items);
  if (pointsUsed > total) throw new BadInput({ pointsUsed: 'points_over_total' });

  const id = randomUUID();
  const createdAt = services.clock.now();
  const placed = tx.insert(orders).values({
    ...delivery,
    ...splitPayment(total, pointsUsed, payWith),
    id,
    userId,
    items,
    total,
    pointsUsed,
    shippingFee: SHIPPING_FEE_WON,
    paymentRef: id,
    createdAt,
    expiresAt: reservationEnd(createdAt),
  });
  const order = onlyRow(await placed.returning());
  await post(tx, [pointsShare(order, createdAt)]);
  return beginPayment(tx, services, order, { payWith, card });
}

/** An earlier charge that is still undecided gives way, so that at most one ever stands. */
export async function payAgain(
  tx: Tx,
  services: Services,
  order: OrderRow,
  payment: OrderPayment
): Promise<string> {
  const now = services.clock.now();
  if (order.status !== 'pending_payment' || now >= order.expiresAt) {
    throw new Refusal('order_not_payable');
  }
  await withdrawCharges(tx, [order.id], now);
  return beginPayment(tx, services, order, payment);
}

/** Runs after the commit, and is safe to repeat: the gateway takes one id as one charge. */
export async function finishPayment(
  services: Services,
  paymentRef: string,
  { card }: OrderPayment
): Promise<ShownOrder> {
  const [charge] = await chargesById(services.db, paymentRef);
  if (charge && card) await sendCharge(services, charge, card);
  return readOrder(services.db, charge?.orderId ?? paymentRef);
}
