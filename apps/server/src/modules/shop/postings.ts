import { accountOf, house } from '../../ledger';
import type { Posting } from '../../ledger';

import type { OrderRow } from './orderRecords';

type Share = (order: OrderRow, at: Date) => Posting;

export const pointsShare: Share = ({ id, userId, pointsUsed }, at) => ({
  from: accountOf(userId, 'points'),
  to: house('points_spent'),
  amount: pointsUsed,
  reason: 'shop',
  refId: id,
  at,
});

export const walletShare: Share = ({ id, userId, walletAmount }, at) => ({
  from: accountOf(userId, 'wallet'),
  to: house('shop_sales'),
  amount: walletAmount,
  reason: 'shop_pay',
  refId: id,
  at,
});

export const cardShare: Share = (order, at) => ({
  ...walletShare(order, at),
  from: house('card_gateway'),
  amount: order.cardAmount,
});

/** Gives back all that an order has taken. An unpaid one has taken only points. */
export function refundPostings(order: OrderRow, at: Date): Posting[] {
  const shares = order.paidAt ? [pointsShare, walletShare, cardShare] : [pointsShare];
  return shares.map((share) => {
    const paid = share(order, at);
    return { ...paid, from: paid.to, to: paid.from };
  });
}
