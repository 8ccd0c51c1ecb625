import { dueTime, koreanDay, sum } from '@group-savings/core';
import type { Day, StageMoney } from '@group-savings/core';
import { and, eq, isNull, or } from 'drizzle-orm';

import { found, onlyRow } from '../../platform';
import type { Answer, Queries } from '../../platform';
import { readDeposits, standingOf } from '../deposits';
import type { DepositView, Standing } from '../deposits';
import { deposits } from '../deposits/tables';
import { positions, stages } from '../stages/tables';

import { payouts } from './tables';

const outstandingIn = (owed: DepositView[]): number => sum(owed.map((one) => one.outstanding));

/** `unpaid` is across all the member's stages, in due order. */
function amountToSend(
  stageId: string,
  unpaid: DepositView[],
  { prepaidCredit, reversedRefunds }: Standing,
  today: Day
): Answer<StageMoney['toSend']> {
  const here = unpaid.filter((deposit) => deposit.stageId === stageId);
  const wanted = here.filter(({ dueOn }, place) => place === 0 || dueOn < today);
  const [first] = wanted;
  if (!first) return null;
  const throughLast = unpaid.slice(0, unpaid.indexOf(wanted.at(-1)!) + 1);
  const total = outstandingIn(throughLast) + reversedRefunds;
  const fromCredit = Math.min(total, prepaidCredit);
  return {
    amount: total - fromCredit,
    forThisStage: outstandingIn(wanted),
    forOthers: total - outstandingIn(wanted),
    fromCredit,
    dueAt: first.dueAt,
    overdue: first.dueOn < today,
    opensOn: first.opensOn > today ? first.opensOn : null,
  };
}

function holdReason({ arrears, repaymentPending }: Standing): StageMoney['payout']['holdReason'] {
  if (arrears > 0) return 'arrears';
  return repaymentPending > 0 ? 'repayment_pending' : null;
}

export async function stageMoney(
  db: Queries,
  stageId: string,
  memberId: string,
  now: Date
): Promise<Answer<StageMoney>> {
  const inStage = eq(deposits.stageId, stageId);
  const relevant = and(eq(deposits.memberId, memberId), or(inStage, isNull(deposits.receivedAt)));
  const mine = await readDeposits(db, relevant, now);
  const schedule = mine.filter((deposit) => deposit.stageId === stageId);
  const { positionId } = found(schedule);

  const places = await db
    .select({ position: positions, made: payouts, amount: stages.payout })
    .from(positions)
    .innerJoin(stages, eq(stages.id, positions.stageId))
    .leftJoin(payouts, eq(payouts.positionId, positions.id))
    .where(eq(positions.stageId, stageId))
    .orderBy(positions.index);
  const placeOf = new Map(places.map((place) => [place.position.id, place]));
  const { position, made, amount } = placeOf.get(positionId)!;
  const roundsPaidOut = places.filter((place) => place.made).length;
  const round = Math.min(roundsPaidOut + 1, places.length);
  const ofRound = await readDeposits(db, and(inStage, eq(deposits.round, round)), now);
  const standing = await standingOf(db, memberId, now);
  const unpaid = mine.filter(({ receivedAt }) => !receivedAt);
  const setAgainstArrears = made?.setOff ?? 0;

  return {
    position: position.index,
    deposits: schedule,
    toSend: amountToSend(stageId, unpaid, standing, koreanDay(now)),
    currentRound: {
      round,
      dueAt: dueTime(onlyRow(ofRound).dueOn),
      payoutDay: places[round - 1]!.position.payoutDay,
      members: ofRound.map((deposit) => ({
        position: placeOf.get(deposit.positionId)!.position.index,
        nickname: deposit.nickname,
        status: deposit.status,
      })),
    },
    roundsPaidOut,
    payout: {
      amount,
      day: position.payoutDay,
      status: position.payoutStatus,
      holdReason: position.payoutStatus === 'paid' ? null : holdReason(standing),
      heldAmount: position.payoutStatus === 'held' ? amount - setAgainstArrears : 0,
      setAgainstArrears,
      paidAt: made?.paidAt ?? null,
    },
    arrears: standing.arrears,
    prepaidCredit: standing.prepaidCredit,
  };
}
