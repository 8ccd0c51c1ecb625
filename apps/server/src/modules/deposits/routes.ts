import { day } from '@group-savings/core';
import type { DepositStatus, Page } from '@group-savings/core';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, toPage } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { deposits } from './tables';
import { hasStatus, readDeposits } from './views';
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

export function registerDepositRoutes(api: Api, { db, clock }: Services): void {
  async function depositPage(query: DepositQuery): Promise<Page<DepositView>> {
    const { memberId, stageId, status, cursor, limit = WHOLE_SCHEDULE } = query;
    const now = clock.now();
    const after = readCursor({ cursor, limit }, z.tuple([day, z.int()]));
    const which = and(
      memberId ? eq(deposits.memberId, memberId) : undefined,
      stageId ? eq(deposits.stageId, stageId) : undefined,
      status && hasStatus(status, now),
      after && sql`(${deposits.dueOn}, ${deposits.ordinal}) > ${after}`
    );
    const rows = await readDeposits(db, which, now, limit + 1);
    return toPage(rows, { limit }, ({ dueOn, ordinal }) => [dueOn, ordinal]);
  }

  api.handle('listMyDeposits', ({ caller, query }) =>
    depositPage({ ...query, memberId: caller.id })
  );
  api.handle('listDeposits', ({ query }) => depositPage(query));
}
