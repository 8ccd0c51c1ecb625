import { addDays } from '@group-savings/core';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { booksBalance } from '../../src/ledger';
import { sharedServer } from '../support';
import { givePoints, pointsOf } from '../support/points';
import {
  buy,
  DECLINED_CARD,
  gatewayRecord,
  GOOD_CARD,
  newProduct,
  orderNow,
  stockOf,
} from '../support/shop';

const server = sharedServer();
let member;
let product;

const moveTo = (time) => server.moveClock(`${server.services.clock.today()} ${time}`);
const pointsAndStock = async () => [await pointsOf(member), await stockOf(server, product)];
const payWith = (order, card) => ({ params: order, body: { card } });

async function buyDuring(fault, card = GOOD_CARD) {
  await server.setFault('cards', fault);
  const order = await buy(member, product, { pointsUsed: 5000, card });
  await server.setFault('cards', 'none');
  return order;
}

beforeEach(async () => {
  await server.moveClock(`${addDays(server.services.clock.today(), 1)} 10:00`);
  member = await server.newMember();
  product = await newProduct(server, { stock: 1 });
  await givePoints(server, member, 5000);
});

afterEach(async () => {
  expect(await booksBalance(server.services.db)).toBe(true);
  expect((await server.operator.call('listStuckRefunds')).items).toEqual([]);
});

test('a decline holds the stock and points for 15 minutes, and then gives them back', async () => {
  const order = await buyDuring('none', DECLINED_CARD);
  expect(order).toMatchObject({ status: 'pending_payment', cardStatus: 'declined' });
  expect((await member.refusal('cancelOrder', { params: order })).code).toBe(
    'order_not_cancellable'
  );
  await moveTo('10:14:59');
  expect(await pointsAndStock()).toEqual([0, 0]);
  await moveTo('10:15:00');
  expect(await pointsAndStock()).toEqual([5000, 1]);
  expect((await orderNow(member, order)).status).toBe('cancelled');
  expect((await member.refusal('payOrder', payWith(order, GOOD_CARD))).code).toBe(
    'order_not_payable'
  );
});

test('another card pays a declined order, once', async () => {
  const order = await buyDuring('refuse');
  await moveTo('10:14:59');
  await member.call('payOrder', payWith(order, DECLINED_CARD));
  expect((await member.call('payOrder', payWith(order, GOOD_CARD))).status).toBe('paid');
  expect((await member.refusal('payOrder', payWith(order, GOOD_CARD))).code).toBe(
    'order_not_payable'
  );
  await moveTo('11:00');
  expect(await gatewayRecord(server, order)).toEqual([
    'declined 15000',
    'declined 15000',
    'approved 15000',
  ]);
  expect(await pointsAndStock()).toEqual([0, 0]);
});

test('an approval at 15 min 1 s, after the last unit was resold, is voided', async () => {
  const order = await buyDuring('late');
  await moveTo('10:15:00');
  const resale = await buy(await server.newAccount(), product);
  expect(await gatewayRecord(server, order)).toEqual(['pending 15000']);

  const { now } = await moveTo('10:15:01');
  const { items } = await server.operator.call('listGatewayCharges', {
    query: { orderId: order.id },
  });
  expect(items).toMatchObject([{ approvedAt: now, status: 'refunded' }]);
  expect(await orderNow(member, order)).toMatchObject({
    status: 'cancelled',
    cardStatus: 'refunded',
  });
  expect(await pointsAndStock()).toEqual([5000, 0]);
  expect(await gatewayRecord(server, resale)).toEqual(['approved 20000']);
});

test('a late approval is voided even before the sweep has cancelled its order', async () => {
  const order = await buyDuring('late');
  await server.services.clock.set(server.services, new Date(order.expiresAt));
  await server.operator.call('approveGatewayCharge', { params: { id: order.paymentRef } });
  expect(await gatewayRecord(server, order)).toEqual(['refunded 15000']);
  await server.jobs.runDue();
  expect(await pointsAndStock()).toEqual([5000, 1]);
});

test('a slow approval within the 15 minutes pays the order', async () => {
  const order = await buyDuring('late');
  await moveTo('10:14:59');
  await server.operator.call('approveGatewayCharge', { params: { id: order.paymentRef } });
  await moveTo('10:20');
  expect((await orderNow(member, order)).status).toBe('paid');
});

test('an approval whose reply was lost is found by asking again', async () => {
  const order = await buyDuring('lost_reply');
  expect(order).toMatchObject({ status: 'pending_payment', cardStatus: 'pending' });
  await server.jobs.runDue();
  expect((await orderNow(member, order)).status).toBe('paid');
  expect(await gatewayRecord(server, order)).toEqual(['approved 15000']);
});

test.each(['down', 'timeout', 'lost_reply', 'late'])(
  'paying again after an unknown outcome (%s) leaves one charge standing',
  async (fault) => {
    const order = await buyDuring(fault);
    await member.call('payOrder', payWith(order, GOOD_CARD));
    await moveTo('10:20');
    expect(await gatewayRecord(server, order)).toEqual(
      expect.arrayContaining(['approved 15000', 'refunded 15000'])
    );
    expect(await orderNow(member, order)).toMatchObject({ status: 'paid', cardStatus: 'approved' });
  }
);

test.each(['down', 'lost_reply', 'refuse'])(
  'cancelling while the gateway fails (%s) refunds everything exactly once',
  async (fault) => {
    const order = await buyDuring('none');
    await server.setFault('cards', fault);
    const cancel = { params: order, key: order.id };
    const cancelled = await member.call('cancelOrder', cancel);
    expect(cancelled).toMatchObject({ status: 'cancelled', cardStatus: 'refund_due' });
    expect(await member.call('cancelOrder', cancel)).toEqual(cancelled);
    expect((await member.refusal('cancelOrder', { params: order })).status).toBe(409);

    await server.jobs.runDue();
    const [stuck] = (await server.operator.call('listStuckRefunds')).items;
    expect(stuck).toMatchObject({ orderNumber: order.number, amount: 15_000 });
    expect((await server.operator.refusal('retryRefund', { params: stuck })).status).toBe(503);

    await server.setFault('cards', 'none');
    await server.jobs.runDue();
    expect(await gatewayRecord(server, order)).toEqual(['refunded 15000']);
    expect(await pointsAndStock()).toEqual([5000, 1]);
  }
);

test('an approval notice without the gateway’s signature pays nothing', async () => {
  const order = await buyDuring('late');
  const notice = { id: order.paymentRef, status: 'approved' };
  expect((await member.request('POST', '/webhooks/cards', notice)).status).toBe(401);
  expect((await orderNow(member, order)).status).toBe('pending_payment');
});
