import type { Day, NoticeKind } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { rowsAs, rowsOf, tell } from '../../platform';
import type { Queries } from '../../platform';

type Kinds<Prefix extends string> = Extract<NoticeKind, `${Prefix}_${string}`>;

interface NoticeRow {
  userId: string;
  kind: NoticeKind;
  /** Names the occasion. An account gets one notice for each kind and `ref`. */
  ref: string;
  at: Date;
  stageId?: string | null;
  amount?: number;
  day?: Day;
}

/** Each kind comes with the facts that its wording needs. */
export type NewNotice = NoticeRow &
  (
    | { kind: Kinds<'deposit'>; stageId: string; amount: number; day: Day }
    | { kind: Kinds<'stage'>; stageId: string }
    | { kind: Kinds<'payout'>; stageId: string; amount: number }
    | { kind: Kinds<'transfer' | 'withdrawal' | 'refund'>; amount: number }
  );

const COLUMN_TYPES = {
  userId: 'uuid',
  kind: 'text',
  ref: 'text',
  at: 'timestamptz',
  stageId: 'uuid',
  amount: 'bigint',
  day: 'date',
};

/** As `notify`, for a query that gives the account, kind, ref, instant, stage, amount and day. */
export async function notifySelected(queries: Queries, selection: SQL): Promise<void> {
  const told = await rowsOf<{ userId: string }>(
    queries,
    sql`insert into notices (user_id, kind, ref, at, stage_id, amount, day) ${selection}
      on conflict (user_id, kind, ref) do nothing returning user_id as "userId"`
  );
  const userIds = told.map(({ userId }) => userId);
  await tell(queries, userIds, 'inbox:new', {});
}

/** Puts notices into inboxes and tells their owners' sockets. Repeating a notice does nothing. */
export async function notify(queries: Queries, news: readonly NewNotice[]): Promise<void> {
  if (news.length === 0) return;
  const rows = news.map((notice: NoticeRow) => ({ ...notice, at: notice.at.toISOString() }));
  await notifySelected(queries, sql`select * from ${rowsAs('news', rows, COLUMN_TYPES)}`);
}
