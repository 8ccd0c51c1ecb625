import * as z from 'zod';

import type { RouteTable } from '../route';
import { day, id, instant, pageOf, pageQuery, won } from '../shapes';

export const NOTICE_KINDS = [
  'deposit_due',
  'deposit_overdue',
  'deposit_confirmed',
  'deposit_covered',
  'transfer_received',
  'transfer_reversed',
  'stage_approved',
  'stage_rejected',
  'stage_started',
  'stage_cancelled',
  'stage_completed',
  'payout_paid',
  'payout_held',
  'payout_set_off',
  'withdrawal_paid',
  'withdrawal_returned',
  'refund_paid',
  'refund_returned',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** An unpaid deposit is recalled this many days before its due day, and last on the day after. */
export const REMINDER_DAYS_AHEAD = [3, 1, 0, -1] as const;

/** Only facts: the app puts them into words, in its own language. */
export const noticeShape = z.object({
  /** Rises with each notice. */
  id: z.int(),
  kind: z.enum(NOTICE_KINDS),
  stageId: id.nullable(),
  stageName: z.string().nullable(),
  amount: won.nullable(),
  /** The due day of the deposit concerned. */
  day: day.nullable(),
  read: z.boolean(),
  at: instant,
});
export type Notice = z.output<typeof noticeShape>;

export const inboxRoutes = {
  listNotices: {
    method: 'GET',
    path: '/inbox',
    summary: 'Reminders and news about your money, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(noticeShape),
  },
  readNotices: {
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark a notice and all before it as read',
    access: 'account',
    body: z.object({ upTo: z.int('invalid') }),
  },
} as const satisfies RouteTable;

export interface InboxServerEvents {
  'inbox:new': Record<string, never>;
}
