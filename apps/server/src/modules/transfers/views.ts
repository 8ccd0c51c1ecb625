import type { Page, PageQuery } from '@group-savings/core';
import type { Transfer, TransferStatus } from '@group-savings/core/operator';
import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { found, newestFirst } from '../../platform';
import type { Answer, Queries } from '../../platform';
import { users } from '../accounts/tables';
import { payments } from '../deposits/tables';

import { transfers } from './tables';

type TransferQuery = PageQuery & { id?: string; memberId?: string; status?: TransferStatus };

function hasStatus(status: TransferStatus, now: Date): SQL | undefined {
  if (status !== 'pending' && status !== 'confirmed') return eq(transfers.state, status);
  const compare = status === 'pending' ? gt : lte;
  return and(eq(transfers.state, 'matched'), compare(payments.confirmsAt, now));
}

export function transferPage(
  queries: Queries,
  { id, memberId, status, ...page }: TransferQuery,
  now: Date
): Promise<Page<Answer<Transfer>>> {
  const selection = queries
    .select({
      ...getTableColumns(transfers),
      nickname: users.nickname,
      confirmsAt: payments.confirmsAt,
      status: sql<TransferStatus>`case when ${hasStatus('pending', now)} then 'pending'
        when ${transfers.state} = 'matched' then 'confirmed' else ${transfers.state} end`,
    })
    .from(transfers)
    .leftJoin(users, eq(users.id, transfers.memberId))
    .leftJoin(payments, eq(payments.id, transfers.id));
  const which = and(
    id ? eq(transfers.id, id) : undefined,
    memberId ? eq(transfers.memberId, memberId) : undefined,
    status && hasStatus(status, now)
  );
  return newestFirst(selection, transfers.serial, page, which);
}

export async function readTransfer(db: Queries, id: string, now: Date): Promise<Answer<Transfer>> {
  return found((await transferPage(db, { id, limit: 1 }, now)).items);
}
