import * as z from 'zod';

import { picturePath } from '../community';
import type { RouteTable } from '../route';
import {
  id,
  idParams,
  instant,
  operatorReason,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  typedAmount,
  typedDay,
  typedDigits,
  won,
} from '../shapes';

import { productQuery } from './routes';
import {
  collectionShape,
  ORDER_STATUSES,
  orderShape,
  productOptionInput,
  productShape,
} from './shapes';

export const MAX_PRODUCT_PICTURES = 10;
const MAX_PRODUCT_OPTIONS = 30;
const MAX_PRICE_WON = 100_000_000;
const MAX_STOCK = 10_000_000;

const price = typedAmount(z.number().min(1, 'amount').max(MAX_PRICE_WON, 'too_large'));

const productChanges = z
  .object({
    name: requiredText(100),
    description: optionalText(2000),
    price,
    listPrice: price.nullable(),
    images: z.array(picturePath).max(MAX_PRODUCT_PICTURES, 'product_picture'),
    options: z
      .array(productOptionInput)
      .max(MAX_PRODUCT_OPTIONS, 'too_long')
      .overwrite((options) => [...new Set(options)]),
    memberOnly: z.boolean(),
    collectionId: id.nullable(),
    onSale: z.boolean(),
  })
  .partial();

const collectionInput = z.object({ title: requiredText(60), date: typedDay });

export const GATEWAY_STATUSES = ['pending', 'approved', 'declined', 'refunded'] as const;

const operatorWrite = { method: 'POST', access: 'operator' } as const;
const operatorRead = { method: 'GET', access: 'operator' } as const;
const orderStep = { ...operatorWrite, params: idParams, response: orderShape } as const;

export const shopOperatorRoutes = {
  listAllProducts: {
    ...operatorRead,
    path: '/admin/products',
    summary: 'Every product, on sale or not',
    query: productQuery,
    response: pageOf(productShape),
  },
  createProduct: {
    ...operatorWrite,
    path: '/admin/products',
    summary: 'Add a product',
    idempotent: true,
    body: productChanges.extend({
      name: productChanges.shape.name.unwrap(),
      price,
      stock: typedAmount(z.number().min(0, 'amount').max(MAX_STOCK, 'too_large')),
    }),
    response: productShape,
  },
  updateProduct: {
    method: 'PATCH',
    access: 'operator',
    path: '/admin/products/:id',
    summary: 'Change a product. Stock moves by a difference, so that sales made meanwhile count',
    idempotent: true,
    params: idParams,
    body: productChanges.extend({
      stockChange: z
        .int('amount')
        .min(-MAX_STOCK, 'too_large')
        .max(MAX_STOCK, 'too_large')
        .default(0),
    }),
    response: productShape,
  },
  listCollections: {
    ...operatorRead,
    path: '/admin/collections',
    summary: 'Collections, latest date first',
    query: pageQuery,
    response: pageOf(collectionShape.extend({ productCount: z.int() })),
  },
  createCollection: {
    ...operatorWrite,
    path: '/admin/collections',
    summary: 'Add a collection for a date',
    body: collectionInput,
    response: collectionShape,
  },
  updateCollection: {
    method: 'PUT',
    access: 'operator',
    path: '/admin/collections/:id',
    summary: 'Rename a collection or move it to another date',
    params: idParams,
    body: collectionInput,
    response: collectionShape,
  },
  deleteCollection: {
    method: 'DELETE',
    access: 'operator',
    path: '/admin/collections/:id',
    summary: 'Delete a collection. Its products stay on sale',
    params: idParams,
  },
  listAllOrders: {
    ...operatorRead,
    path: '/admin/orders',
    summary: 'Orders, newest first. Those waiting to ship come oldest first',
    query: pageQuery.extend({
      status: z.enum(ORDER_STATUSES).optional(),
      number: typedDigits(/^\d{1,9}$/, 'invalid')
        .transform(Number)
        .optional(),
      userId: id.optional(),
    }),
    response: pageOf(orderShape),
  },
  shipOrder: {
    ...orderStep,
    path: '/admin/orders/:id/ship',
    summary: 'Ship a paid order, or correct a shipped one’s tracking number',
    body: z.object({ carrier: optionalText(40).optional(), trackingNumber: requiredText(40) }),
  },
  deliverOrder: {
    ...orderStep,
    path: '/admin/orders/:id/deliver',
    summary: 'Mark a shipped order delivered',
  },
  refundOrder: {
    ...orderStep,
    path: '/admin/orders/:id/refund',
    summary: 'Refund a return, or a paid order that cannot be shipped',
    idempotent: true,
    body: z.object({ reason: operatorReason, restock: z.boolean().default(false) }),
  },
  listStuckRefunds: {
    ...operatorRead,
    path: '/admin/refunds',
    summary: 'Card refunds that the gateway has not confirmed, oldest charge first',
    query: pageQuery,
    response: pageOf(
      z.object({ id, orderNumber: z.int(), amount: won, cardLast4: z.string(), since: instant })
    ),
  },
  retryRefund: {
    ...operatorWrite,
    path: '/admin/refunds/:id/retry',
    summary: 'Ask the gateway for a stuck refund now',
    params: idParams,
  },
  listGatewayCharges: {
    ...operatorRead,
    path: '/sandbox/card-charges',
    summary: 'What the sandbox gateway was asked to charge, newest first',
    query: pageQuery.extend({ orderId: id.optional() }),
    response: pageOf(
      z.object({
        id,
        orderId: id,
        amount: won,
        cardLast4: z.string().nullable(),
        status: z.enum(GATEWAY_STATUSES),
        askedAt: instant,
        approvedAt: instant.nullable(),
      })
    ),
  },
  approveGatewayCharge: {
    ...operatorWrite,
    path: '/sandbox/card-charges/:id/approve',
    summary: 'Have the sandbox gateway approve a pending charge now',
    params: idParams,
  },
} as const satisfies RouteTable;
