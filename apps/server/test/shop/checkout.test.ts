import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';

import { booksBalance } from '../../src/ledger';
import { rowsOf } from '../../src/platform';
import { sharedServer } from '../support';
import { givePoints, pointsOf } from '../support/points';
import {
  buy,
  gatewayRecord,
  GOOD_CARD,
  newProduct,
  orderNow,
  orderOf,
  stockOf,
} from '../support/shop';

const logLines: string[] = [];
const server = sharedServer({
  now: '2027-01-11 10:00',
  env: { LOG_LEVEL: 'info' },
  logDestination: { write: (line) => logLines.push(line) },
});

afterEach(async () => expect(await booksBalance(server.services.db)).toBe(true));

async function memberWithPoints(points) {
  const member = await server.newMember();
  await givePoints(server, member, points);
  return member;
}

test('₩20,000 with 5,000 points charges the card ₩15,000 and ships free', async () => {
  const [member, product] = [await memberWithPoints(5000), await newProduct(server)];
  const order = await buy(member, product, { pointsUsed: 5000 });
  expect(order).toMatchObject({
    status: 'paid',
    total: 20_000,
    cardAmount: 15_000,
    shippingFee: 0,
    postalCode: '04524',
    items: [{ productId: product.id, qty: 1, price: 20_000 }],
  });
  expect(await gatewayRecord(server, order)).toEqual(['approved 15000']);
  expect([await pointsOf(member), await stockOf(server, product)]).toEqual([0, 4]);
});

test('an order needs only items, an address and a card, and takes no price from the buyer', async () => {
  const [account, { id }] = [await server.newAccount(), await newProduct(server, { price: 100 })];
  const items = [{ productId: id, qty: 2, price: 1 }];
  const body = { items, address: 'Seoul', card: GOOD_CARD, total: 2, shippingFee: 3000 };
  expect(await account.call('placeOrder', { body })).toMatchObject({
    status: 'paid',
    cardAmount: 200,
    shippingFee: 0,
  });
});

test('points can pay all of an order, and then no card is charged', async () => {
  const member = await memberWithPoints(45_000);
  for (const card of [undefined, GOOD_CARD]) {
    const order = await buy(member, await newProduct(server), { pointsUsed: '20,000', card });
    expect(order).toMatchObject({ status: 'paid', cardAmount: 0, cardLast4: null });
    expect(await gatewayRecord(server, order)).toEqual([]);
  }
  expect(await pointsOf(member)).toBe(5000);
});

test.each([
  [{ pointsUsed: 19_901 }, { code: 'card_minimum' }],
  [{ pointsUsed: 19_999 }, { code: 'card_minimum' }],
  [{ pointsUsed: 20_000 }, { code: 'insufficient_points' }],
  [{ payWith: 'wallet' }, { code: 'insufficient_balance' }],
  [{ pointsUsed: 20_001 }, { fieldCodes: { pointsUsed: 'points_over_total' } }],
  [{ pointsUsed: -1 }, { fieldCodes: { pointsUsed: 'amount' } }],
  [{ postalCode: '4524' }, { fieldCodes: { postalCode: 'postal_code' } }],
  [{ items: [] }, { fieldCodes: { items: 'order_lines' } }],
  [{ card: undefined }, { fieldCodes: { card: 'required' } }],
  [{ card: { ...GOOD_CARD, expiry: '12/26' } }, { fieldCodes: { 'card.expiry': 'card_expired' } }],
  [
    { card: { ...GOOD_CARD, number: '4242424242424243' } },
    { fieldCodes: { 'card.number': 'card_number' } },
  ],
])('%j is refused with its reason, and takes nothing', async (changes, reason) => {
  const [member, product] = [await memberWithPoints(19_999), await newProduct(server)];
  const body = orderOf(product, { pointsUsed: 500, ...changes });
  expect(await member.refusal('placeOrder', { body })).toMatchObject(reason);
  expect([await pointsOf(member), await stockOf(server, product)]).toEqual([19_999, 5]);
  expect((await member.call('listOrders')).items).toEqual([]);
});

test('a member-only product is shown to any account, but sold only to members', async () => {
  const [account, member] = [await server.newAccount(), await server.newMember()];
  const [plain, special] = [
    await newProduct(server),
    await newProduct(server, { memberOnly: true }),
  ];
  expect(await account.call('getProduct', { params: special })).toEqual(special);

  const items = [plain, special].map(({ id }) => ({ productId: id, qty: 1 }));
  const body = orderOf(special, { items });
  expect((await account.refusal('placeOrder', { body })).code).toBe('not_verified');
  expect(await stockOf(server, plain)).toBe(5);
  expect((await member.call('placeOrder', { body })).status).toBe('paid');
});

test('one product on two lines cannot oversell', async () => {
  const account = await server.newAccount();
  const product = await newProduct(server, { stock: 3, options: ['S', 'L'] });
  const lines = (small, large) => [
    { productId: product.id, qty: small, option: 'S' },
    { productId: product.id.toUpperCase(), qty: large, option: 'L' },
  ];
  const body = orderOf(product, { items: lines(2, 2) });
  expect((await account.refusal('placeOrder', { body })).code).toBe('out_of_stock');

  const order = await buy(account, product, { items: lines(2, 1) });
  expect(await stockOf(server, product)).toBe(0);
  await account.call('cancelOrder', { params: order });
  expect(await stockOf(server, product)).toBe(3);
});

test.each([
  [{ price: 21_000 }, 'price_changed'],
  [{ price: 19_000 }, 'price_changed'],
  [{ options: ['L'] }, 'option_unavailable'],
  [{ onSale: false }, 'not_found'],
])('a product changed to %j since it was shown is not charged for', async (change, code) => {
  const account = await server.newAccount();
  const product = await newProduct(server, { options: ['S', 'L'] });
  const before = await gatewayRecord(server);
  await server.operator.call('updateProduct', { params: product, body: change });
  const items = [{ productId: product.id, qty: 1, option: 'S', shownPrice: 20_000 }];
  expect((await account.refusal('placeOrder', { body: orderOf(product, { items }) })).code).toBe(
    code
  );
  expect(await gatewayRecord(server)).toEqual(before);
});

test('no account can read, pay or cancel another’s order', async () => {
  const [buyer, other] = await server.newMembers(2);
  const order = await buy(buyer, await newProduct(server));
  for (const stranger of [other, server.operator]) {
    expect((await stranger.refusal('getOrder', { params: order })).status).toBe(404);
    expect((await stranger.refusal('cancelOrder', { params: order })).status).toBe(404);
    const payment = { params: order, body: { card: GOOD_CARD } };
    expect((await stranger.refusal('payOrder', payment)).status).toBe(404);
    expect((await stranger.request('GET', `/orders?userId=${buyer.id}`)).body.items).toEqual([]);
  }
  expect(await orderNow(buyer, order)).toEqual(order);
});

test('a card may be typed with separators, and only its last four digits are kept', async () => {
  const [account, product] = [await server.newAccount(), await newProduct(server)];
  for (const [number, fault] of [
    ['5555-5555-5555-4444', 'down'],
    [' 5555 5555 5555 4444 ', 'none'],
  ]) {
    await server.setFault('cards', fault);
    const body = orderOf(product, { card: { number, expiry: '1/2027', cvc: '987' } });
    expect((await account.call('placeOrder', { body, key: `key-${fault}` })).cardLast4).toBe(
      '4444'
    );
  }
  const tables = await rowsOf(
    server.services.db,
    sql`select query_to_xml(format('table %I', tablename), false, false, '')::text
      from pg_tables where schemaname = 'public'`
  );
  const kept = JSON.stringify([tables, logLines]);
  expect(kept).toContain('<card_last4>4444');
  expect(kept).toContain('/cards/charges');
  expect(kept).not.toMatch(/5555\D?5555\D?5555|cvc/);
});
