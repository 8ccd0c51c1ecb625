import { TEST_CARDS } from '@group-savings/core';

import type { Scene } from './actors';
import type { Client } from './client';

export const GOOD_CARD = { number: TEST_CARDS.approved, expiry: '12/39', cvc: '123' };
export const DECLINED_CARD = { ...GOOD_CARD, number: TEST_CARDS.declined };

export function newProduct({ operator }: { operator: Client }, details = {}) {
  const body = { name: 'Tumbler', price: 20_000, stock: 5, memberOnly: false, ...details };
  return operator.call('createProduct', { body });
}

/** One unit, paid with the approved card, unless `changes` say otherwise. */
export function orderOf(product: { id: string }, changes = {}) {
  return {
    items: [{ productId: product.id, qty: 1 }],
    recipient: 'Test Member',
    phone: '010-1234-5678',
    postalCode: '04524',
    address: '1 Sample-ro, Jung-gu, Seoul',
    card: GOOD_CARD,
    ...changes,
  };
}

export function buy(buyer: Client, product: { id: string }, changes = {}) {
  return buyer.call('placeOrder', { body: orderOf(product, changes) });
}

export function orderNow(buyer: Client, { id }: { id: string }) {
  return buyer.call('getOrder', { params: { id } });
}

export async function stockOf({ operator }: Scene, { id }: { id: string }) {
  return (await operator.call('getProduct', { params: { id } })).stock;
}

/** The gateway's own record, oldest first, as `approved 15000`. */
export async function gatewayRecord({ operator }: Scene, order?: { id: string }) {
  const query = { orderId: order?.id, limit: 100 };
  const { items } = await operator.call('listGatewayCharges', { query });
  return items.reverse().map(({ status, amount }) => `${status} ${amount}`);
}
