import { addDays, koreanDay, outstandingOn, sum } from '@group-savings/core';
import type { Arrears, Day } from '@group-savings/core';
import { and, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';

import type { Answer, Queries } from '../../platform';
import { readDeposits, standingOf } from '../deposits';
import { deposits } from '../deposits/tables';
import { heldPayoutsOf } from '../payouts';

const PAYOFF_DAYS = 7;

export async function arrearsStatement(
  db: Queries,
  memberId: string,
  now: Date
): Promise<Answer<Arrears>> {
  const today = koreanDay(now);
  const standing = await standingOf(db, memberId, now);
  const everMissed = and(
    eq(deposits.memberId, memberId),
    lt(deposits.dueOn, today),
    or(isNull(deposits.receivedAt), isNotNull(deposits.coveredAt))
  );
  const missed = await readDeposits(db, everMissed, now);
  const owed = missed.filter(({ receivedAt }) => !receivedAt);
  const payoffOn = (day: Day): Arrears['payoff'][number] => ({
    day,
    amount: standing.reversedRefunds + sum(owed.map((debt) => outstandingOn(debt, day))),
  });
  return {
    arrears: standing.arrears,
    payoff: Array.from({ length: PAYOFF_DAYS }, (_, ahead) => payoffOn(addDays(today, ahead))),
    deposits: owed,
    reversedRefunds: standing.reversedRefunds,
    repaymentPending: standing.repaymentPending,
    repaymentConfirmsAt: standing.repaymentPending > 0 ? standing.confirmsAt : null,
    walletBalance: standing.walletBalance,
    heldPayouts: await heldPayoutsOf(db, [memberId]),
    covers: missed.filter(({ coveredAt }) => coveredAt).reverse(),
  };
}
