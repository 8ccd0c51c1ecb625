import type { Order, OrderStatus, Page, PageQuery } from '@group-savings/core';
import { and, asc, desc, eq, getTableColumns, gt, lt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { found, readCursor, toPage } from '../../platform';
import type { Answer, Queries, Tx } from '../../platform';
import { lockCaller, lockMembers } from '../accounts';

import { cardCharges, orders } from './tables';

export type OrderRow = typeof orders.$inferSelect;
export type ShownOrder = Answer<Order>;

const shownColumns = {
  ...getTableColumns(orders),
  cardStatus: cardCharges.status,
  cardLast4: cardCharges.cardLast4,
};

function selectOrders(
  queries: Queries,
  where: SQL | undefined,
  sorting = desc(orders.number),
  limit = 1
): Promise<ShownOrder[]> {
  return queries
    .select(shownColumns)
    .from(orders)
    .leftJoin(cardCharges, eq(cardCharges.id, orders.paymentRef))
    .where(where)
    .orderBy(sorting)
    .limit(limit);
}

const ofBuyer = (userId?: string): SQL | undefined =>
  userId ? eq(orders.userId, userId) : undefined;

/** With a buyer given, anyone else's order is a 404. */
export async function readOrder(
  queries: Queries,
  id: string,
  buyerId?: string
): Promise<ShownOrder> {
  return found(await selectOrders(queries, and(eq(orders.id, id), ofBuyer(buyerId))));
}

interface OrderQuery extends PageQuery {
  userId?: string;
  status?: OrderStatus;
  number?: number;
}

export async function pageOfOrders(queries: Queries, query: OrderQuery): Promise<Page<ShownOrder>> {
  const { userId, status, number, limit } = query;
  // Paid orders are a queue to work through.
  const [direction, beyond] = status === 'paid' ? [asc, gt] : [desc, lt];
  const last = readCursor(query, z.int32());
  const where = and(
    ofBuyer(userId),
    status && eq(orders.status, status),
    number === undefined ? undefined : eq(orders.number, number),
    last === undefined ? undefined : beyond(orders.number, last)
  );
  const rows = await selectOrders(queries, where, direction(orders.number), limit + 1);
  return toPage(rows, query, (order) => order.number);
}

/** Locks go in one order: buyer, order, products, ledger. An order's lock also guards its charges. */
export async function lockOrder(tx: Tx, id: string, buyerId?: string): Promise<OrderRow> {
  const wanted = and(eq(orders.id, id), ofBuyer(buyerId));
  return found(await tx.select().from(orders).where(wanted).for('no key update'));
}

export async function lockOwnOrder(tx: Tx, id: string, callerId: string): Promise<OrderRow> {
  await lockCaller(tx, callerId);
  return lockOrder(tx, id, callerId);
}

export async function lockOrderWithBuyer(tx: Tx, id: string): Promise<OrderRow> {
  await lockMembers(tx, [(await readOrder(tx, id)).userId]);
  return lockOrder(tx, id);
}

export async function updateOrder(tx: Tx, id: string, changes: Partial<OrderRow>): Promise<void> {
  await tx.update(orders).set(changes).where(eq(orders.id, id));
}
