import type { OrderItem } from '@group-savings/core';
import { MAX_LINE_QTY, MAX_ORDER_LINES } from '@group-savings/core';

import { hintText } from '@/services/failure';
import { toast } from '@/services/toast';
import { accountStore } from '@/stores/accountStore';

/** "Buy now" has a basket of its own, which leaves the cart as it is. */
export type BasketName = 'cart' | 'buyNow';

/** Each line keeps the price at which it was put in, so that a change can be pointed out. */
export const useBaskets = accountStore<Record<BasketName, OrderItem[]>>('baskets', {
  cart: [],
  buyNow: [],
});

export const lineKey = ({ productId, option }: OrderItem): string => `${productId} ${option}`;

export function fillBasket(name: BasketName, lines: OrderItem[]): void {
  useBaskets.setState({ [name]: lines });
}

/** False, with the reason in a toast, when the cart has no room. */
export function addToCart(added: readonly OrderItem[]): boolean {
  const lines = new Map<string, OrderItem>();
  for (const line of [...useBaskets.getState().cart, ...added]) {
    const qty = line.qty + (lines.get(lineKey(line))?.qty ?? 0);
    lines.set(lineKey(line), { ...line, qty: Math.min(qty, MAX_LINE_QTY) });
  }
  const fits = lines.size <= MAX_ORDER_LINES;
  if (fits) fillBasket('cart', [...lines.values()]);
  else toast.error(hintText('order_lines'));
  return fits;
}

/** A quantity of 0 takes the line out. */
export function setCartQuantity(changed: OrderItem, qty: number): void {
  useBaskets.setState(({ cart }) => ({
    cart: cart
      .map((line) => (lineKey(line) === lineKey(changed) ? { ...line, qty } : line))
      .filter((line) => line.qty > 0),
  }));
}
