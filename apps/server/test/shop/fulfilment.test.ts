import { expect, test } from 'vitest';

import { booksBalance } from '../../src/ledger';
import { firstPayoutMade } from '../money/scenes';
import { sharedServer } from '../support';
import { memberWithWallet } from '../support/money';
import { givePoints, pointsOf } from '../support/points';
import {
  buy,
  DECLINED_CARD,
  gatewayRecord,
  newProduct,
  orderNow,
  orderOf,
  stockOf,
} from '../support/shop';

const server = sharedServer();

const ship = (params, trackingNumber = '6800-1234') =>
  server.operator.call('shipOrder', { params, body: { carrier: 'Parcel Post', trackingNumber } });

test('an order is shipped, delivered and refunded as a return, in that order', async () => {
  const { operator } = server;
  const [member, product] = [await server.newMember(), await newProduct(server)];
  await givePoints(server, member, 5000);
  const params = await buy(member, product, { pointsUsed: 5000 });
  expect((await operator.refusal('deliverOrder', { params })).code).toBe('order_moved_on');

  await ship(params, 'a slip');
  await ship(params);
  expect(await orderNow(member, params)).toMatchObject({
    status: 'shipped',
    trackingNumber: '6800-1234',
  });
  expect((await member.refusal('cancelOrder', { params })).code).toBe('order_not_cancellable');
  await operator.call('deliverOrder', { params });

  const refund = { params, body: { reason: 'Arrived dented' } };
  expect((await operator.call('refundOrder', refund)).status).toBe('refunded');
  expect((await operator.refusal('refundOrder', refund)).code).toBe('order_moved_on');
  expect(await gatewayRecord(server, params)).toEqual(['refunded 15000']);
  expect([await pointsOf(member), await stockOf(server, product)]).toEqual([5000, 4]);
});

test('orders waiting to ship come oldest first, and a buyer’s own newest first', async () => {
  const [account, product] = [await server.newAccount(), await newProduct(server)];
  const [first, second] = [await buy(account, product), await buy(account, product)];
  const list = (query) => server.operator.call('listAllOrders', { query });
  const page = await list({ status: 'paid', limit: 1 });
  const rest = await list({ status: 'paid', cursor: page.nextCursor });
  expect([...page.items, ...rest.items]).toEqual([first, second]);
  expect((await list({ number: ` ${second.number}` })).items).toEqual([second]);
  expect((await account.call('listOrders')).items).toEqual([second, first]);
});

test('the wallet pays in place of a declined card, and gets a cancelled order’s money back', async () => {
  const member = await memberWithWallet(server, 100_000);
  const wallet = async () => (await member.call('getMe')).walletBalance;
  const params = await buy(member, await newProduct(server), { card: DECLINED_CARD });
  expect(await member.call('payOrder', { params, body: { payWith: 'wallet' } })).toMatchObject({
    status: 'paid',
    walletAmount: 20_000,
    cardAmount: 0,
    cardLast4: null,
  });
  expect(await wallet()).toBe(80_000);

  await member.call('cancelOrder', { params });
  expect(await wallet()).toBe(100_000);
  expect((await member.call('listWalletHistory')).items).toMatchObject([
    { type: 'shop_pay', amount: 20_000 },
    { type: 'shop_pay', amount: -20_000 },
    { type: 'payout' },
  ]);
  expect(await gatewayRecord(server, params)).toEqual(['declined 20000']);
  expect(await booksBalance(server.services.db)).toBe(true);
});

test('the wallet pays only with what exceeds the arrears', async () => {
  const { server: scene, first: member } = await firstPayoutMade();
  await scene.moveClock('2027-04-06 10:00');
  const product = await newProduct(scene, { price: 199_951 });
  const body = orderOf(product, { payWith: 'wallet' });
  expect((await member.refusal('placeOrder', { body })).code).toBe('kept_for_arrears');
  expect(await buy(member, product, { ...body, pointsUsed: 1 })).toMatchObject({
    status: 'paid',
    walletAmount: 199_950,
  });
});

test('an account is deleted only once its orders have arrived, and its address goes with it', async () => {
  const account = await server.newAccount();
  const params = await buy(account, await newProduct(server));
  await ship(params);
  expect((await account.refusal('deleteAccount')).status).toBe(409);
  await server.operator.call('deliverOrder', { params });
  await account.call('deleteAccount');
  const { items } = await server.operator.call('listAllOrders', { query: { userId: account.id } });
  expect(items).toMatchObject([{ total: 20_000, recipient: null, phone: null, address: '' }]);
});
