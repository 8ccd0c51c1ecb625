import { MINUTE_MS } from '../calendar';
import { sum } from '../money';

export const SHIPPING_FEE_WON = 0;
/** Korean card gateways charge nothing smaller. */
export const MIN_CARD_WON = 100;
export const RESERVATION_MINUTES = 15;
export const MAX_ORDER_LINES = 50;
export const MAX_LINE_QTY = 999;

export const PAYMENT_METHODS = ['card', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export function orderTotal(items: readonly { price: number; qty: number }[]): number {
  return sum(items.map(({ price, qty }) => price * qty)) + SHIPPING_FEE_WON;
}

/** One product can stand on several lines, and they all draw on the same stock. */
export function unitsByProduct(
  items: readonly { productId: string; qty: number }[]
): Map<string, number> {
  const units = new Map<string, number>();
  for (const { productId, qty } of items) units.set(productId, (units.get(productId) ?? 0) + qty);
  return units;
}

export function isBelowCardMinimum(cardAmount: number): boolean {
  return cardAmount > 0 && cardAmount < MIN_CARD_WON;
}

/** What is left after points goes wholly to the card or wholly to the wallet. */
export function splitPayment(
  total: number,
  pointsUsed: number,
  method: PaymentMethod
): { cardAmount: number; walletAmount: number } {
  const rest = total - pointsUsed;
  return method === 'card'
    ? { cardAmount: rest, walletAmount: 0 }
    : { cardAmount: 0, walletAmount: rest };
}

/** "Use all": the most points that leave an amount which the method can pay. */
export function usablePoints(total: number, pointBalance: number, method: PaymentMethod): number {
  const most = Math.min(total, pointBalance);
  const { cardAmount } = splitPayment(total, most, method);
  return isBelowCardMinimum(cardAmount) ? Math.max(0, total - MIN_CARD_WON) : most;
}

/** From this instant on, an unpaid order can no longer be paid. */
export function reservationEnd(placedAt: Date): Date {
  return new Date(placedAt.getTime() + RESERVATION_MINUTES * MINUTE_MS);
}

/** Rounded down, so that a saving is never overstated. */
export function discountPercent(price: number, listPrice: number | null): number {
  return listPrice && listPrice > price ? Math.floor(((listPrice - price) * 100) / listPrice) : 0;
}
