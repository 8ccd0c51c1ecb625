import { randomBytes, randomInt } from 'node:crypto';

import {
  BOX_CLAIMS_PER_DAY,
  boxPrize,
  koreanDay,
  SHARE_POINTS,
  SHARE_REWARDS_PER_DAY,
  startOfDay,
} from '@group-savings/core';
import { and, eq, gte, isNotNull } from 'drizzle-orm';

import { post } from '../../ledger';
import { found, onlyRow, Refusal, tell } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller, lockMembers } from '../accounts';
import { users } from '../accounts/tables';

import { reward } from './reward';
import { boxes } from './tables';

type Box = typeof boxes.$inferSelect;

export async function grantBox(tx: Tx, ownerId: string, now: Date): Promise<void> {
  const shareCode = randomBytes(10).toString('hex');
  await tx.insert(boxes).values({ ownerId, shareCode, createdAt: now });
}

/** Following the same link again leads to the same box. */
export async function claimBox(
  tx: Tx,
  ownerId: string,
  shareCode: string,
  now: Date
): Promise<Box> {
  await lockCaller(tx, ownerId);
  const source = found(
    await tx.update(boxes).set({ shared: true }).where(eq(boxes.shareCode, shareCode)).returning()
  );
  if (source.ownerId === ownerId) throw new Refusal('own_box');
  const [claimed] = await tx.select().from(boxes).where(eq(boxes.sharedFromId, source.id));
  if (claimed?.ownerId === ownerId) return claimed;
  if (claimed) throw new Refusal('box_claimed');

  const claimedToday = and(
    eq(boxes.ownerId, ownerId),
    isNotNull(boxes.sharedFromId),
    gte(boxes.createdAt, startOfDay(koreanDay(now)))
  );
  if ((await tx.$count(boxes, claimedToday)) >= BOX_CLAIMS_PER_DAY) {
    throw new Refusal('box_claim_limit', { limit: BOX_CLAIMS_PER_DAY });
  }
  const gift = { ownerId, sharedFromId: source.id, createdAt: now };
  return onlyRow(await tx.insert(boxes).values(gift).returning());
}

async function rewardSharer(tx: Tx, { id, ownerId }: Box, now: Date): Promise<number> {
  const today = koreanDay(now);
  const rewardedToday = and(eq(boxes.ownerId, ownerId), eq(boxes.shareRewardedOn, today));
  if ((await tx.$count(boxes, rewardedToday)) >= SHARE_REWARDS_PER_DAY) return 0;
  if ((await tx.$count(users, and(eq(users.id, ownerId), eq(users.status, 'active')))) === 0)
    return 0;
  await tx.update(boxes).set({ shareRewardedOn: today }).where(eq(boxes.id, id));
  await post(tx, [reward(ownerId, SHARE_POINTS, 'share', id, now)]);
  return SHARE_POINTS;
}

export async function openBox(tx: Tx, ownerId: string, boxId: string, now: Date): Promise<Box> {
  const thisBox = and(eq(boxes.id, boxId), eq(boxes.ownerId, ownerId));
  const { sharedFromId } = found(await tx.select().from(boxes).where(thisBox));
  const [source] = sharedFromId
    ? await tx.select().from(boxes).where(eq(boxes.id, sharedFromId))
    : [];
  if (source) await lockMembers(tx, [ownerId, source.ownerId]);
  const { nickname } = await lockCaller(tx, ownerId);

  const box = onlyRow(await tx.select().from(boxes).where(thisBox));
  if (box.openedAt) return box;
  const opening = { prizePoints: boxPrize(randomInt(100)), openedAt: now };
  await tx.update(boxes).set(opening).where(thisBox);
  await post(tx, [reward(ownerId, opening.prizePoints, 'box', boxId, now)]);
  if (source) {
    const points = await rewardSharer(tx, source, now);
    await tell(tx, [source.ownerId], 'box:opened', { boxId: source.id, nickname, points });
  }
  return { ...box, ...opening };
}
