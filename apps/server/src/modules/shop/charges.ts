import type { CardStatus, PaymentCard } from '@group-savings/core';
import { and, eq, inArray, lte } from 'drizzle-orm';

import { post } from '../../ledger';
import { chargeCard, lookUpCharge, refundCharge } from '../../partners/cards';
import type { GatewayStatus } from '../../partners/cards';
import { onlyRow } from '../../platform';
import type { Queries, Tx } from '../../platform';
import type { Services } from '../module';

import { lockOrder, updateOrder } from './orderRecords';
import { cardShare } from './postings';
import { cardCharges } from './tables';

type Charge = typeof cardCharges.$inferSelect;

const CHARGES_ASKED_AT_ONCE = 20;

/** The gateway has yet to decide these, or to refund them. */
export const isOpenCharge = inArray(cardCharges.status, ['pending', 'refund_due']);

export function chargesById(queries: Queries, id: string): Promise<Charge[]> {
  return queries.select().from(cardCharges).where(eq(cardCharges.id, id));
}

/** Marks for refund whatever these locked orders have charged, or may yet. */
export async function withdrawCharges(tx: Tx, orderIds: string[], now: Date): Promise<void> {
  const live = inArray(cardCharges.status, ['pending', 'approved']);
  await tx
    .update(cardCharges)
    .set({ status: 'refund_due', since: now })
    .where(and(inArray(cardCharges.orderId, orderIds), live));
}

/** Answers can repeat or arrive out of order, so only an open charge ever changes. */
function statusAfter(held: CardStatus, heard: GatewayStatus, inTime: boolean): CardStatus {
  if (held !== 'pending' && held !== 'refund_due') return held;
  if (heard === 'declined' || heard === 'refunded') return heard;
  if (held === 'refund_due' || heard === 'pending') return held;
  // A charge that the gateway does not know may still reach it, so it is voided like a late one.
  return heard === 'approved' && inTime ? 'approved' : 'refund_due';
}

function recordAnswer(
  services: Services,
  { id, orderId }: Charge,
  heard: GatewayStatus = 'pending'
): Promise<Charge> {
  return services.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const held = onlyRow(await chargesById(tx, id));
    const now = services.clock.now();
    const status = statusAfter(held.status, heard, now < order.expiresAt);
    const changed = status !== held.status;
    await tx
      .update(cardCharges)
      .set({ status, since: changed ? now : held.since, askAfter: new Date() })
      .where(eq(cardCharges.id, id));
    if (changed && status === 'approved') {
      await updateOrder(tx, orderId, { status: 'paid', paidAt: now });
      await post(tx, [cardShare(order, now)]);
    }
    return { ...held, status };
  });
}

/** False when the gateway gave no answer. */
async function askForRefund(services: Services, charge: Charge): Promise<boolean> {
  const { id, orderId, amount } = charge;
  const reply = await services.partner.attempt(refundCharge, { id, orderId, amount });
  await recordAnswer(services, charge, reply?.status);
  return reply !== null;
}

/** Records what the gateway said, and voids at once a charge that must not stand. */
export async function settleCharge(
  services: Services,
  charge: Charge,
  heard?: GatewayStatus
): Promise<void> {
  const settled = await recordAnswer(services, charge, heard);
  if (settled.status === 'refund_due') await askForRefund(services, settled);
}

/** The card is in memory for this call alone: afterwards the charge is known only by its id. */
export async function sendCharge(
  services: Services,
  charge: Charge,
  card: PaymentCard
): Promise<void> {
  const { id, orderId, amount, status } = charge;
  if (status !== 'pending') return;
  const reply = await services.partner.attempt(chargeCard, { id, orderId, amount, card });
  await settleCharge(services, charge, reply?.status);
}

/** Asks the gateway for an open charge's outcome or its refund. False when it gave no answer. */
async function pursueCharge(services: Services, charge: Charge): Promise<boolean> {
  if (charge.status === 'refund_due') return askForRefund(services, charge);
  const reply = await services.partner.attempt(lookUpCharge, { id: charge.id });
  await settleCharge(services, charge, reply?.status);
  return reply !== null;
}

/** A refund that does not go through now is left to the sweep. */
export async function sendRefunds(services: Services, orderId: string): Promise<void> {
  const due = and(eq(cardCharges.orderId, orderId), eq(cardCharges.status, 'refund_due'));
  const charges = await services.db.select().from(cardCharges).where(due);
  await Promise.all(charges.map((charge) => askForRefund(services, charge)));
}

/** Stops at a batch that got no answer, so that a silent gateway costs one time-out. */
export async function pursueOpenCharges(services: Services): Promise<void> {
  const open = await services.db
    .select()
    .from(cardCharges)
    .where(and(isOpenCharge, lte(cardCharges.askAfter, new Date())))
    .orderBy(cardCharges.askAfter);
  for (let start = 0; start < open.length; start += CHARGES_ASKED_AT_ONCE) {
    const batch = open.slice(start, start + CHARGES_ASKED_AT_ONCE);
    const answered = await Promise.all(batch.map((charge) => pursueCharge(services, charge)));
    if (!answered.includes(true)) return;
  }
}
