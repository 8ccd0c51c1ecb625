import { Refusal } from '../../platform';
import type { Tx } from '../../platform';

import { lockOrder, readOrder, updateOrder } from './orderRecords';
import type { ShownOrder } from './orderRecords';

/** On an order that has shipped, it only corrects the parcel's details. */
export async function shipOrder(
  tx: Tx,
  id: string,
  { carrier, trackingNumber }: { carrier?: string; trackingNumber: string },
  now: Date
): Promise<ShownOrder> {
  const { status, shippedAt } = await lockOrder(tx, id);
  if (status !== 'paid' && status !== 'shipped') throw new Refusal('order_moved_on');
  const parcel = { carrier: carrier || null, trackingNumber };
  await updateOrder(tx, id, { ...parcel, status: 'shipped', shippedAt: shippedAt ?? now });
  return readOrder(tx, id);
}

export async function deliverOrder(tx: Tx, id: string, now: Date): Promise<ShownOrder> {
  if ((await lockOrder(tx, id)).status !== 'shipped') throw new Refusal('order_moved_on');
  await updateOrder(tx, id, { status: 'delivered', deliveredAt: now });
  return readOrder(tx, id);
}
