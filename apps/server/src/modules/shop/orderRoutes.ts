import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import * as z from 'zod';

import { CARD_WEBHOOK, chargeNotice } from '../../partners/cards';
import { found, readCursor, Refusal, toPage } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { chargesById, sendRefunds, settleCharge } from './charges';
import { finishPayment, payAgain, placeOrder } from './checkout';
import { cancelOrder, finishClosing, refundOrder } from './closing';
import { lockOrderWithBuyer, lockOwnOrder, pageOfOrders, readOrder } from './orderRecords';
import { deliverOrder, shipOrder } from './shipping';
import { cardCharges, orders } from './tables';

export function registerBuying(api: Api, services: Services): void {
  const { db, clock } = services;

  api.handle('listOrders', ({ caller, query }) =>
    pageOfOrders(db, { ...query, userId: caller.id })
  );
  api.handle('getOrder', ({ caller, params }) => readOrder(db, params.id, caller.id));

  api.handle('placeOrder', ({ caller, body, commit }) =>
    commit(
      (tx) => placeOrder(tx, services, caller.id, body),
      (paymentRef) => finishPayment(services, paymentRef, body)
    )
  );

  api.handle('payOrder', ({ caller, params, body, commit }) =>
    commit(
      async (tx) => payAgain(tx, services, await lockOwnOrder(tx, params.id, caller.id), body),
      (paymentRef) => finishPayment(services, paymentRef, body)
    )
  );

  api.handle('cancelOrder', ({ caller, params, commit }) =>
    commit(
      async (tx) => cancelOrder(tx, await lockOwnOrder(tx, params.id, caller.id), clock.now()),
      (orderId) => finishClosing(services, orderId)
    )
  );

  api.onWebhook(CARD_WEBHOOK, chargeNotice, async ({ id, status }) =>
    settleCharge(services, found(await chargesById(db, id)), status)
  );
}

export function registerFulfilment(api: Api, services: Services): void {
  const { db, clock } = services;

  api.handle('listAllOrders', ({ query }) => pageOfOrders(db, query));

  api.handle('shipOrder', ({ params, body, commit }) =>
    commit((tx) => shipOrder(tx, params.id, body, clock.now()))
  );

  api.handle('deliverOrder', ({ params, commit }) =>
    commit((tx) => deliverOrder(tx, params.id, clock.now()))
  );

  api.handle('refundOrder', ({ params: { id }, body, commit }) =>
    commit(
      async (tx) => refundOrder(tx, await lockOrderWithBuyer(tx, id), body.restock, clock.now()),
      () => finishClosing(services, id)
    )
  );

  api.handle('listStuckRefunds', async ({ query }) => {
    const after = readCursor(query, z.int()) ?? 0;
    const rows = await db
      .select({ ...getTableColumns(cardCharges), orderNumber: orders.number })
      .from(cardCharges)
      .innerJoin(orders, eq(orders.id, cardCharges.orderId))
      .where(and(eq(cardCharges.status, 'refund_due'), gt(cardCharges.serial, after)))
      .orderBy(cardCharges.serial)
      .limit(query.limit + 1);
    return toPage(rows, query, ({ serial }) => serial);
  });

  api.handle('retryRefund', async ({ params: { id } }) => {
    await sendRefunds(services, found(await chargesById(db, id)).orderId);
    const { status } = found(await chargesById(db, id));
    if (status === 'refund_due') throw new Refusal('partner_unreachable');
  });
}
