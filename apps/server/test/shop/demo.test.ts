import { expect, test } from 'vitest';

import { sharedServer } from '../support';

const server = sharedServer({ demo: true, now: '2027-01-11 10:00' });

test('the demo shop has other deals each day, with pictures that it serves itself', async () => {
  let yesterday;
  for (const day of ['01-11', '01-12', '01-13', '01-14', '01-25']) {
    await server.moveClock(`2027-${day} 10:00`);
    const { items } = await server.operator.call('listDeals');
    expect(items.map(({ products }) => products.length)).toEqual([4, 4]);
    expect(items[0].title).not.toBe(yesterday);
    yesterday = items[0].title;
    const { headers } = await server.visitor.request('GET', items[0].products[0].images[0]);
    expect(headers.get('content-type')).toBe('image/webp');
  }
});

test('the demo member has one order on its way and one that has arrived', async () => {
  const { items } = await server.operator.call('listAllOrders');
  expect(items.map(({ status }) => status)).toEqual(['shipped', 'delivered']);
});
