import {
  BASIS_POINTS,
  WALLET_POINTS_DAILY_BP,
  WALLET_POINTS_MINIMUM_WON,
} from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { MAX_QUEUE_COUNT, QUEUES } from '@group-savings/core/operator';
import type { OperatorDay, Queue } from '@group-savings/core/operator';
import { desc, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { onlyRow, rowsOf, StoredValue } from '../../platform';
import type { Answer, Queries } from '../../platform';
import { dailyRuns, jobFaults } from '../../platform/tables';
import type { DailyStep } from '../module';

const DAYS_IN_YEAR = 365;
const FAULTS_SHOWN = 20;

const WAITING: Record<Queue, SQL> = {
  stages: sql`stages where status = 'pending_review'`,
  transfers: sql`transfers where state = 'unmatched'`,
  withdrawals: sql`withdrawals where status = 'pending'`,
  refunds: sql`card_charges where status = 'refund_due'`,
  orders: sql`orders where status = 'paid'`,
  posts: sql`posts where open_reports > 0`,
  chats: sql`support_threads where waiting`,
};

const queueCounts = QUEUES.map(
  (
    queue
  ) => sql`(select count(*) from (select from ${WAITING[queue]} limit ${MAX_QUEUE_COUNT}) queued)
    as ${sql.identifier(queue)}`
);

interface WalletPointCost {
  walletTotal: number;
  dailyCost: number;
}

const walletPointCost = new StoredValue<WalletPointCost>('wallet_point_cost');

/** It reads every wallet, so it is worked out once a day and not for each look at the page. */
export const noteWalletPointCost: DailyStep = async ({ db }) => {
  const totals = sql`
    select coalesce(sum(balance), 0)::bigint as "walletTotal",
      coalesce(sum(balance * ${WALLET_POINTS_DAILY_BP} / ${BASIS_POINTS})
        filter (where balance >= ${WALLET_POINTS_MINIMUM_WON}), 0)::bigint as "dailyCost"
    from ledger_accounts where kind = 'wallet'`;
  await walletPointCost.write(db, onlyRow(await rowsOf<WalletPointCost>(db, totals)));
};

export async function readToday(db: Queries, today: Day): Promise<Answer<OperatorDay>> {
  const [counts, [lastRun = null], cost, faults] = await Promise.all([
    rowsOf<Record<Queue, number>>(db, sql`select ${sql.join(queueCounts, sql`, `)}`),
    db.select().from(dailyRuns).orderBy(desc(dailyRuns.day)).limit(1),
    walletPointCost.read(db),
    db.select().from(jobFaults).orderBy(desc(jobFaults.at)).limit(FAULTS_SHOWN),
  ]);
  const walletPoints = cost ? { ...cost, yearlyCost: cost.dailyCost * DAYS_IN_YEAR } : null;
  return { today, waiting: onlyRow(counts), lastRun, walletPoints, faults };
}
