import { day, instant } from '@group-savings/core';
import type { DepositStatus, Page } from '@group-savings/core';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';

import { gathered, readCursor, toPage } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { deposits } from './tables';
import { DUE_ORDER, hasStatus, readDeposits, schedulesOf } from './views';
import type { DepositView } from './views';

interface DepositQuery {
  memberId?: string;
  stageId?: string;
  status?: DepositStatus;
  cursor?: string;
  limit?: number;
}

/** Three positions at a time make at most 36 deposits a year. */
const WHOLE_SCHEDULE = 10_000;

const BY_DUE_DAY = {
  order: DUE_ORDER,
  cursorShape: z.tuple([day, z.int()]),
  keyOf: ({ dueOn, ordinal }: DepositView): unknown => [dueOn, ordinal],
};

/** Pending deposits all await one midnight, so this is due order too, but past no confirmed ones. */
const BY_CONFIRMATION = {
  order: sql`confirms_at, ${DUE_ORDER}`,
  cursorShape: z.tuple([instant, day, z.int()]),
  keyOf: ({ confirmsAt, dueOn, ordinal }: DepositView): unknown => [confirmsAt, dueOn, ordinal],
};

export function registerDepositRoutes(api: Api, { db, clock }: Services): void {
  async function depositPage(query: DepositQuery): Promise<Page<DepositView>> {
    const { memberId, stageId, status, cursor, limit = WHOLE_SCHEDULE } = query;
    const { order, cursorShape, keyOf } = status === 'pending' ? BY_CONFIRMATION : BY_DUE_DAY;
    const now = clock.now();
    const after = readCursor<unknown[]>({ cursor, limit }, cursorShape);
    const which = and(
      memberId ? eq(deposits.memberId, memberId) : undefined,
      stageId ? eq(deposits.stageId, stageId) : undefined,
      status && hasStatus(status, now),
      after && sql`(${order}) > ${after}`
    );
    const rows = await readDeposits(db, which, now, { order, limit: limit + 1 });
    return toPage(rows, { limit }, keyOf);
  }

  const scheduleOf = gathered((memberIds: string[]) => schedulesOf(db, memberIds, clock.now()));

  api.handle('listMyDeposits', async ({ caller, query }) => {
    if (query.cursor || query.limit) return depositPage({ ...query, memberId: caller.id });
    const schedule = (await scheduleOf(caller.id))!;
    const items = schedule.filter(({ stageId }) => stageId === (query.stageId ?? stageId));
    return { items, nextCursor: null };
  });
  api.handle('listDeposits', ({ query }) => depositPage(query));
}
