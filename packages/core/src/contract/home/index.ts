import * as z from 'zod';

import { ACTIVE_STAGE_STATUSES } from '../../rules/stages';
import { userShape } from '../accounts';
import { noticeShape } from '../inbox';
import type { RouteTable } from '../route';
import { day, id, won } from '../shapes';
import { dealShape } from '../shop';

const accountFields = userShape.pick({
  nickname: true,
  name: true,
  verified: true,
  virtualAccountNo: true,
  virtualAccountBank: true,
  pointBalance: true,
});

export const homeShape = accountFields.extend({
  walletBalance: won,
  prepaidCredit: won,
  heldPayouts: won,
  arrears: won,
  /** The first day, from today on, that has unpaid deposits. Those before it are the arrears. */
  nextDeposit: z
    .object({
      dueOn: day,
      /** What all of that day's deposits lack, before any prepaid credit. */
      outstanding: won,
      stageIds: z.array(id),
    })
    .nullable(),
  /** Deposits and fees due in this calendar month, over all positions. */
  thisMonth: z.object({ total: won, paid: won }),
  unreadNotices: z.int(),
  checkedIn: z.boolean(),
  stages: z.array(z.object({ id, name: z.string(), status: z.enum(ACTIVE_STAGE_STATUSES) })),
  latestNotices: z.array(noticeShape),
  deals: z.array(dealShape),
});
export type HomeView = z.output<typeof homeShape>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    summary: 'Everything on the Home screen',
    access: 'account',
    response: homeShape,
  },
} as const satisfies RouteTable;
