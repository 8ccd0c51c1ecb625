import type { OrderItem, Product } from '@group-savings/core';
import { MAX_ORDER_LINES, orderTotal, unitsByProduct } from '@group-savings/core';

import type { Loadable } from '@/components';
import { useMe, useRead } from '@/hooks';

import type { BasketName } from '../baskets';
import { useBaskets } from '../baskets';

/** A line at today's price. */
export interface CheckedLine extends OrderItem {
  priceWhenAdded: number;
  stock: number;
  obstacle?: 'gone' | 'locked' | 'soldOut' | 'short';
}

export interface Basket {
  name: BasketName;
  lines: CheckedLine[];
  total: number;
  orderable: boolean;
  products: Loadable<unknown>;
}

function obstacleTo(
  { option }: OrderItem,
  { options, memberOnly, stock }: Product,
  units: number,
  verified: boolean
): CheckedLine['obstacle'] {
  if (option ? !options.includes(option) : options.length > 0) return 'gone';
  if (memberOnly && !verified) return 'locked';
  if (stock === 0) return 'soldOut';
  return stock < units ? 'short' : undefined;
}

/** A basket held against the shop's present prices and stock. */
export function useBasket(name: BasketName): Basket {
  const kept = useBaskets((baskets) => baskets[name]);
  const verified = useMe().data?.verified !== false;
  const units = unitsByProduct(kept);
  const ids = [...units.keys()];
  const products = useRead(
    'listProducts',
    { query: { ids: ids.join(), limit: MAX_ORDER_LINES } },
    {
      enabled: ids.length > 0,
      // After a line is taken out, the last answer still covers the rest.
      placeholderData: (last) =>
        ids.every((id) => last?.items.some((product) => product.id === id)) ? last : undefined,
    }
  );

  const lines = kept.map((line): CheckedLine => {
    const unchecked = { ...line, priceWhenAdded: line.price, stock: line.qty };
    const product = products.data?.items.find(({ id }) => id === line.productId);
    if (!product) return { ...unchecked, obstacle: products.data && 'gone' };
    const obstacle = obstacleTo(line, product, units.get(product.id) ?? 0, verified);
    return {
      ...unchecked,
      name: product.name,
      price: product.price,
      stock: product.stock,
      obstacle,
    };
  });
  const orderable = lines.every(({ obstacle }) => !obstacle);
  return { name, lines, total: orderTotal(lines), orderable, products };
}
