import * as z from 'zod';

import { id, instant } from '../shapes';

export const POINT_TYPES = [
  'attendance',
  'event',
  'wallet_daily',
  'box',
  'share',
  'voucher',
  'shop',
] as const;
export type PointType = (typeof POINT_TYPES)[number];

export const pointEntryShape = z.object({
  id: z.string(),
  userId: id,
  type: z.enum(POINT_TYPES),
  delta: z.int(),
  balanceAfter: z.int(),
  refId: z.string().nullable(),
  at: instant,
});
export type PointEntry = z.output<typeof pointEntryShape>;

export const voucherShape = z.object({ id, name: z.string(), pointCost: z.int() });
export type Voucher = z.output<typeof voucherShape>;

export const redemptionShape = z.object({
  id,
  userId: id,
  voucherId: id,
  name: z.string(),
  pointCost: z.int(),
  code: z.string(),
  at: instant,
});

export const eventShape = z.object({
  id,
  title: z.string(),
  description: z.string(),
  points: z.int(),
  startsAt: instant,
  endsAt: instant,
});

export const offeredEventShape = eventShape.extend({ joined: z.boolean() });
export type OfferedEvent = z.output<typeof offeredEventShape>;

export const boxShape = z.object({
  id,
  ownerId: id,
  /** Drawn when the box is opened. */
  prizePoints: z.int().nullable(),
  openedAt: instant.nullable(),
  /** A box that came from a friend has none. */
  shareCode: z.string().nullable(),
  sharedFromId: id.nullable(),
  /** Whether a friend has used the share code. */
  shared: z.boolean(),
  createdAt: instant,
});
export type RandomBox = z.output<typeof boxShape>;
