import * as z from 'zod';

import { MAX_ORDER_LINES } from '../../rules/shop';
import type { RouteTable } from '../route';
import { id, idParams, optionalText, pageOf, pageQuery } from '../shapes';

import { dealShape, orderInput, orderShape, paymentInput, productShape } from './shapes';

export const productQuery = pageQuery.extend({
  search: optionalText(100).optional(),
  memberOnly: z.union([z.boolean(), z.stringbool()]).optional(),
  collectionId: id.optional(),
  /** Separated by commas: a cart's products. */
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(id).max(MAX_ORDER_LINES))
    .optional(),
});
export type ProductQuery = z.output<typeof productQuery>;

const ownOrder = { access: 'account', params: idParams, response: orderShape } as const;

export const shopRoutes = {
  listDeals: {
    method: 'GET',
    path: '/collections/today',
    summary: 'The collections of today’s Korean date',
    access: 'account',
    response: pageOf(dealShape),
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'Products on sale, newest first',
    access: 'account',
    query: productQuery,
    response: pageOf(productShape),
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'A product on sale',
    access: 'account',
    params: idParams,
    response: productShape,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Reserve stock and points, and pay. A decline leaves the order in pending_payment',
    access: 'account',
    idempotent: true,
    body: orderInput,
    response: orderShape,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'The account’s orders, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(orderShape),
  },
  getOrder: { method: 'GET', path: '/orders/:id', summary: 'One’s own order', ...ownOrder },
  payOrder: {
    method: 'POST',
    path: '/orders/:id/pay',
    summary: 'Pay an unpaid order with another card or the wallet',
    idempotent: true,
    body: paymentInput,
    ...ownOrder,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel a paid order and refund it',
    idempotent: true,
    ...ownOrder,
  },
} as const satisfies RouteTable;
