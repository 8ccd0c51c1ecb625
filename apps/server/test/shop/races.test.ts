import { describe, expect, test } from 'vitest';

import { booksBalance } from '../../src/ledger';
import { hasPostgres, sharedServer } from '../support';
import { givePoints, pointsOf } from '../support/points';
import {
  buy,
  DECLINED_CARD,
  gatewayRecord,
  GOOD_CARD,
  newProduct,
  orderNow,
  orderOf,
  stockOf,
} from '../support/shop';

const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, turn) => act(turn)));
const outcomes = (answers) => answers.map(({ body }) => body.code ?? body.status).sort();

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  const server = sharedServer({ postgres: true, env: { PARTNER_TIMEOUT_MS: '60000' } });

  test('twenty buyers race for the last unit, and one gets it', async () => {
    const buyers = await atOnce(20, () => server.newAccount());
    const product = await newProduct(server, { stock: 1, price: 12_345 });
    const answers = await atOnce(20, (turn) =>
      buyers[turn].send('placeOrder', { body: orderOf(product) })
    );
    expect(outcomes(answers)).toEqual([...Array(19).fill('out_of_stock'), 'paid']);
    expect(await stockOf(server, product)).toBe(0);
    const charges = await gatewayRecord(server);
    expect(charges.filter((charge) => charge.endsWith('12345'))).toEqual(['approved 12345']);
  });

  test('carts that list the same products in opposite orders all go through', async () => {
    const buyers = await atOnce(10, () => server.newAccount());
    const products = await atOnce(3, () => newProduct(server, { stock: 10 }));
    const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
    await atOnce(10, (turn) =>
      buy(buyers[turn], products[0], { items: turn % 2 ? lines : lines.toReversed() })
    );
    expect(await atOnce(3, (turn) => stockOf(server, products[turn]))).toEqual([0, 0, 0]);
  });

  test('repeated taps on Pay make one order and one charge', async () => {
    const [account, product] = [await server.newAccount(), await newProduct(server)];
    const orders = await atOnce(6, () =>
      account.call('placeOrder', { body: orderOf(product), key: 'one tap' })
    );
    const { items } = await account.call('listOrders');
    expect(items).toHaveLength(1);
    expect(orders).toEqual(Array(6).fill(items[0]));
    expect(await gatewayRecord(server, items[0])).toEqual(['approved 20000']);
    expect(await stockOf(server, product)).toBe(4);
  });

  test('points are spent once, and come back once', async () => {
    const [member, product] = [await server.newMember(), await newProduct(server)];
    await givePoints(server, member, 5000);
    const body = orderOf(product, { pointsUsed: 5000 });
    const placed = await atOnce(4, () => member.send('placeOrder', { body }));
    expect(outcomes(placed)).toEqual([...Array(3).fill('insufficient_points'), 'paid']);

    const [params] = (await member.call('listOrders')).items;
    const refund = { params, body: { reason: 'Damaged in the warehouse', restock: true } };
    const undone = await atOnce(8, (turn) =>
      turn % 2
        ? member.send('cancelOrder', { params })
        : server.operator.send('refundOrder', refund)
    );
    expect(undone.filter(({ status }) => status !== 409)).toHaveLength(1);
    expect([await pointsOf(member), await stockOf(server, product)]).toEqual([5000, 5]);
    expect(await gatewayRecord(server, params)).toEqual(['refunded 15000']);
  });

  test('several cards tried at once leave one charge standing', async () => {
    const account = await server.newAccount();
    const order = await buy(account, await newProduct(server), { card: DECLINED_CARD });
    await atOnce(6, () => account.send('payOrder', { params: order, body: { card: GOOD_CARD } }));
    await server.jobs.runDue();
    const charges = await gatewayRecord(server, order);
    expect(charges.filter((charge) => charge.startsWith('approved'))).toHaveLength(1);
    expect((await orderNow(account, order)).status).toBe('paid');
    expect(await booksBalance(server.services.db)).toBe(true);
  });

  test('an order is shipped or cancelled, never both', async () => {
    const account = await server.newAccount();
    const params = await buy(account, await newProduct(server));
    const answers = await Promise.all([
      account.send('cancelOrder', { params }),
      server.operator.send('shipOrder', { params, body: { trackingNumber: '1234' } }),
    ]);
    expect([
      ['cancelled', 'order_moved_on'],
      ['order_not_cancellable', 'shipped'],
    ]).toContainEqual(outcomes(answers));
  });
});
