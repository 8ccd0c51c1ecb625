import { koreanDay } from '@group-savings/core';
import type { Page, PageQuery, Wallet, WalletTxn } from '@group-savings/core';
import { eq, inArray, sql } from 'drizzle-orm';

import { accountOf, historyOf } from '../../ledger';
import { onlyRow, statement } from '../../platform';
import type { Answer, Queries } from '../../platform';
import { standingOf } from '../deposits';
import { positions, stages } from '../stages/tables';

const readWalletPoints = statement<Pick<Wallet, 'pointsToday' | 'pointsEarned'>>(sql`
  select coalesce(sum(amount), 0) as "pointsEarned",
    coalesce(sum(amount) filter (where ref_id = ${sql.placeholder('today')}), 0) as "pointsToday"
  from ledger_postings
  where to_owner = ${sql.placeholder('memberId')} and to_kind = 'points' and reason = 'wallet_daily'`);

export async function walletOf(db: Queries, memberId: string, now: Date): Promise<Wallet> {
  const standing = await standingOf(db, memberId, now);
  const { walletBalance, arrears, repaymentPending } = standing;
  return {
    ...standing,
    balance: walletBalance,
    available: Math.max(0, walletBalance - arrears - repaymentPending),
    ...onlyRow(await readWalletPoints(db, { memberId, today: koreanDay(now) })),
  };
}

export async function walletHistory(
  db: Queries,
  userId: string,
  query: PageQuery
): Promise<Page<Answer<WalletTxn>>> {
  const page = await historyOf<WalletTxn['type']>(db, accountOf(userId, 'wallet'), query);
  const positionIds = page.items.flatMap(({ reason, refId }) =>
    reason === 'payout' ? refId! : []
  );
  const paidBy = await db
    .select({ id: positions.id, name: stages.name })
    .from(positions)
    .innerJoin(stages, eq(stages.id, positions.stageId))
    .where(inArray(positions.id, positionIds));
  const items = page.items.map(({ reason, delta, ...entry }) => {
    const stageName = paidBy.find(({ id }) => id === entry.refId)?.name ?? null;
    return { ...entry, userId, type: reason, amount: delta, stageName };
  });
  return { ...page, items };
}
