import { expect, test } from 'vitest';

import { sharedServer } from '../support';
import { buy, newProduct } from '../support/shop';

const server = sharedServer({ now: '2027-01-11 23:59:59' });

const namesFound = async (query) =>
  (await server.operator.call('listProducts', { query })).items.map(({ name }) => name);

async function newDeal(title, date, product = {}) {
  const collection = await server.operator.call('createCollection', { body: { title, date } });
  await newProduct(server, { name: `${title} mug`, collectionId: collection.id, ...product });
  return collection;
}

test('the deals change at midnight in Korea', async () => {
  const account = await server.newAccount();
  const deals = async () => (await account.call('listDeals')).items;
  await newDeal('Monday', '2027. 1. 11.');
  await newDeal('Withdrawn', '2027-01-11', { onSale: false });
  const tuesday = await newDeal('Tuesday', '2027-01-12');

  expect(await deals()).toMatchObject([{ title: 'Monday', products: [{ name: 'Monday mug' }] }]);
  await server.moveClock('2027-01-12 00:00');
  expect(await deals()).toMatchObject([{ title: 'Tuesday' }]);
  expect(await namesFound({ collectionId: tuesday.id })).toEqual(['Tuesday mug']);

  await server.operator.call('deleteCollection', { params: tuesday });
  expect(await deals()).toEqual([]);
  expect(await namesFound({ search: 'mug' })).toEqual(['Tuesday mug', 'Monday mug']);
});

test('search ignores case, spacing, word order and how Hangul is composed', async () => {
  const name = '보온 텀블러 · Saver’s 100% Steel';
  const params = await newProduct(server, { name: 'Flask' });
  await server.operator.call('updateProduct', { params, body: { name } });
  for (const search of ['보온텀블러', ' 텀블 ', '텀블러'.normalize('NFD'), 'STEEL 보온', '0%']) {
    expect(await namesFound({ search }), search).toEqual([name]);
  }
  for (const search of ['flask', '보온 mug', '_', "' | \\ & !(:*"]) {
    expect(await namesFound({ search }), search).toEqual([]);
  }
});

test('the member-only filter pages without gaps while products are added', async () => {
  for (const name of ['A', 'B', 'C']) await newProduct(server, { name, memberOnly: true });
  const query = { memberOnly: true, limit: 2 };
  const { items, nextCursor } = await server.operator.call('listProducts', { query });
  await newProduct(server, { name: 'D', memberOnly: true });
  expect(items).toMatchObject([{ name: 'C' }, { name: 'B' }]);
  expect(await namesFound({ ...query, cursor: nextCursor })).toEqual(['A']);
});

test('an edit keeps the sales made meanwhile, and whatever it does not name', async () => {
  const params = await newProduct(server, { stock: 5, options: ['S'], listPrice: '28,000' });
  await buy(await server.newAccount(), params);
  const edit = (body) => server.operator.call('updateProduct', { params, body });
  expect(await edit({ price: 18_000 })).toEqual({ ...params, price: 18_000, stock: 4 });
  expect((await edit({ stockChange: 10 })).stock).toBe(14);
  expect((await edit({ stockChange: -15 })).stock).toBe(0);
});

test('a product’s pictures are served by this service alone', async () => {
  const body = { name: 'Mug', price: 100, stock: 1, images: ['https://example.com/mug.png'] };
  expect((await server.operator.refusal('createProduct', { body })).status).toBe(400);
});
