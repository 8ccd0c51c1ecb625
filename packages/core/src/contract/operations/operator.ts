import * as z from 'zod';

import type { RouteTable } from '../route';
import {
  day,
  id,
  instant,
  operatorReason,
  optionalText,
  pageOf,
  pageQuery,
  typedDay,
  won,
} from '../shapes';

export const QUEUES = [
  'stages',
  'transfers',
  'withdrawals',
  'refunds',
  'orders',
  'posts',
  'chats',
] as const;
export type Queue = (typeof QUEUES)[number];

/** A queue is counted no further than this. */
export const MAX_QUEUE_COUNT = 1000;

const todayShape = z.object({
  today: day,
  waiting: z.object(
    Object.fromEntries(QUEUES.map((queue) => [queue, z.int()])) as Record<Queue, z.ZodInt>
  ),
  lastRun: z.object({ day, finishedAt: instant }).nullable(),
  /** At the wallet balances that the last daily run left. */
  walletPoints: z.object({ walletTotal: won, dailyCost: won, yearlyCost: won }).nullable(),
  /** The latest failures of jobs. Each goes away when its job next succeeds. */
  faults: z.array(
    z.object({ job: z.string(), subject: z.string(), message: z.string(), at: instant })
  ),
});
export type OperatorDay = z.output<typeof todayShape>;

const auditEntryShape = z.object({
  id: z.int(),
  operatorId: id,
  operatorNickname: z.string(),
  /** The name of the route that was called. */
  action: z.string(),
  subject: z.string().nullable(),
  /** What the subject is called now, if it still exists. */
  subjectName: z.string().nullable(),
  reason: z.string().nullable(),
  input: z.record(z.string(), z.unknown()),
  at: instant,
});
export type AuditEntry = z.output<typeof auditEntryShape>;

export const operationOperatorRoutes = {
  getToday: {
    method: 'GET',
    path: '/admin/today',
    summary: 'What is waiting for an operator, how the jobs are doing and what wallet points cost',
    access: 'operator',
    response: todayShape,
  },
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'What operators have done, newest first',
    access: 'operator',
    query: pageQuery.extend({
      operatorId: id.optional(),
      action: optionalText(100).optional(),
      subject: optionalText(100).optional(),
    }),
    response: pageOf(auditEntryShape),
  },
  exportLedger: {
    method: 'GET',
    path: '/admin/ledger.csv',
    summary: 'The postings of a period of Korean days, both ends included',
    access: 'operator',
    query: z
      .object({ firstDay: typedDay, lastDay: typedDay, reason: operatorReason })
      .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
        error: 'ends_before_start',
        path: ['lastDay'],
      }),
    produces: 'text/csv; charset=utf-8',
  },
} as const satisfies RouteTable;
