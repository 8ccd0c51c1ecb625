import { orderItem, unitsByProduct, wonText } from '@group-savings/core';
import type { OrderItem, OrderRequest, Product } from '@group-savings/core';
import { inArray, sql } from 'drizzle-orm';

import { Refusal, rowsAs } from '../../platform';
import type { Tx } from '../../platform';

import { productColumns } from './catalogue';
import { products } from './tables';

type Units = ReadonlyMap<string, number>;

function lockProducts(tx: Tx, units: Units): Promise<Product[]> {
  return tx
    .select(productColumns)
    .from(products)
    .where(inArray(products.id, [...units.keys()]))
    .orderBy(products.id)
    .for('no key update');
}

async function moveStock(tx: Tx, units: Units, sign: 1 | -1): Promise<void> {
  const moves = [...units].map(([id, qty]) => ({ id, change: sign * qty }));
  await tx.execute(sql`
    update products set stock = stock + move.change
    from ${rowsAs('move', moves, { id: 'uuid', change: 'int' })} where products.id = move.id`);
}

/** Takes the lines out of stock, and gives them at the shop's own prices. */
export async function reserveStock(
  tx: Tx,
  lines: OrderRequest['items'],
  buyer: { verified: boolean }
): Promise<OrderItem[]> {
  const units = unitsByProduct(lines);
  const locked = await lockProducts(tx, units);
  const items = lines.map(({ productId, qty, option, shownPrice }) => {
    const product = locked.find(({ id, onSale }) => id === productId && onSale);
    if (!product) throw new Refusal('not_found', { productId });
    const { name, price, stock, options } = product;
    const about = { productId, name };
    if (product.memberOnly && !buyer.verified) throw new Refusal('not_verified', about);
    if (option && !options.includes(option)) throw new Refusal('option_unavailable', about);
    if (stock < (units.get(productId) ?? 0)) throw new Refusal('out_of_stock', { ...about, stock });
    if ((shownPrice ?? price) !== price) {
      throw new Refusal('price_changed', { ...about, price, priceText: wonText(price) });
    }
    return orderItem(product, qty, option);
  });
  await moveStock(tx, units, -1);
  return items;
}

export async function releaseStock(tx: Tx, items: readonly OrderItem[]): Promise<void> {
  const units = unitsByProduct(items);
  await lockProducts(tx, units);
  await moveStock(tx, units, 1);
}
