import { CARD_STATUSES, ORDER_STATUSES } from '@group-savings/core';
import type { OrderItem } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  amountColumn,
  idColumn,
  instantColumn,
  serialColumn,
  tsvector,
} from '../../platform/database';
import { users } from '../accounts/tables';

export const collections = pgTable(
  'collections',
  {
    id: idColumn(),
    serial: serialColumn(),
    title: text().notNull(),
    date: date().notNull(),
  },
  (table) => [index().on(table.date, table.serial)]
);

export const products = pgTable(
  'products',
  {
    id: idColumn(),
    serial: serialColumn().unique('products_serial'),
    name: text().notNull(),
    nameEndings: tsvector().notNull(),
    description: text().notNull().default(''),
    price: amountColumn().notNull(),
    listPrice: amountColumn(),
    /** What can still be ordered: units held by unpaid orders are already taken off. */
    stock: integer().notNull(),
    images: jsonb().$type<string[]>().notNull().default([]),
    options: jsonb().$type<string[]>().notNull().default([]),
    memberOnly: boolean().notNull().default(false),
    onSale: boolean().notNull().default(true),
    collectionId: uuid().references(() => collections.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.collectionId, table.serial),
    index().on(table.memberOnly, table.serial),
    index().using('gin', table.nameEndings).with({ fastupdate: false }),
    check('stock_not_negative', sql`stock >= 0`),
  ]
);

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    number: integer().generatedByDefaultAsIdentity({ startWith: 100_001 }).unique('orders_number'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: ORDER_STATUSES }).notNull().default('pending_payment'),
    /** As they were when ordered. */
    items: jsonb().$type<OrderItem[]>().notNull(),
    total: amountColumn().notNull(),
    shippingFee: amountColumn().notNull(),
    pointsUsed: amountColumn().notNull(),
    cardAmount: amountColumn().notNull(),
    walletAmount: amountColumn().notNull(),
    paymentRef: uuid().notNull(),
    recipient: text(),
    phone: text(),
    postalCode: text(),
    address: text().notNull(),
    carrier: text(),
    trackingNumber: text(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    paidAt: instantColumn(),
    shippedAt: instantColumn(),
    deliveredAt: instantColumn(),
    closedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.number),
    index().on(table.status, table.number),
    check('order_adds_up', sql`points_used + card_amount + wallet_amount = total`),
  ]
);

/** One try at charging a card. The gateway knows it by the same id. */
export const cardCharges = pgTable(
  'card_charges',
  {
    id: idColumn(),
    serial: serialColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    amount: amountColumn().notNull(),
    cardLast4: text().notNull(),
    status: text({ enum: CARD_STATUSES }).notNull().default('pending'),
    /** When it got this status. */
    since: instantColumn().notNull(),
    /** By the real clock. Until then the request that made the charge may still be under way. */
    askAfter: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index('card_charges_open')
      .on(table.status, table.serial)
      .where(sql`status in ('pending', 'refund_due')`),
  ]
);
