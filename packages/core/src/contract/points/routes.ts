import * as z from 'zod';

import type { RouteTable } from '../route';
import { day, idParams, pageOf, pageQuery, requiredText, typedDay } from '../shapes';

import {
  boxShape,
  offeredEventShape,
  pointEntryShape,
  redemptionShape,
  voucherShape,
} from './shapes';

export const pointRoutes = {
  listPointEntries: {
    method: 'GET',
    path: '/points/history',
    summary: 'Points earned and spent, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(pointEntryShape),
  },
  checkIn: {
    method: 'POST',
    path: '/attendance',
    summary: 'Check in for today; a second call changes nothing',
    access: 'account',
    idempotent: true,
    response: z.object({
      pointBalance: z.int(),
      date: day,
      earned: z.int(),
      boxGranted: z.boolean(),
    }),
  },
  getAttendance: {
    method: 'GET',
    path: '/attendance',
    summary: 'The days checked in during a month, by default this one',
    access: 'account',
    query: z.object({ month: typedDay.optional() }),
    response: z.object({ dates: z.array(day) }),
  },
  listVouchers: {
    method: 'GET',
    path: '/vouchers',
    summary: 'The voucher catalog, cheapest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(voucherShape),
  },
  redeemVoucher: {
    method: 'POST',
    path: '/vouchers/:id/redeem',
    summary: 'Spend points on a voucher, unless its cost is no longer the one shown',
    access: 'member',
    idempotent: true,
    params: idParams,
    body: z.object({ shownPointCost: z.int().optional() }),
    response: redemptionShape,
  },
  listMyVouchers: {
    method: 'GET',
    path: '/me/vouchers',
    summary: 'Redeemed vouchers with their codes, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(redemptionShape),
  },
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Events that have not ended, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(offeredEventShape),
  },
  joinEvent: {
    method: 'POST',
    path: '/events/:id/join',
    summary: 'Join an event and earn its points',
    access: 'member',
    idempotent: true,
    params: idParams,
    response: offeredEventShape,
  },
  listBoxes: {
    method: 'GET',
    path: '/boxes',
    summary: 'The member’s random boxes, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(boxShape),
  },
  claimBox: {
    method: 'POST',
    path: '/boxes/claim',
    summary: 'Take the box that a friend’s link offers',
    access: 'member',
    idempotent: true,
    body: z.object({ shareCode: requiredText(64).toLowerCase() }),
    response: boxShape,
  },
  openBox: {
    method: 'POST',
    path: '/boxes/:id/open',
    summary: 'Open a box; opening it again changes nothing',
    access: 'member',
    idempotent: true,
    params: idParams,
    response: boxShape,
  },
} as const satisfies RouteTable;
