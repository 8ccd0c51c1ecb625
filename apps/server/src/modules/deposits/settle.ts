import { allocate, isCleared, sum, unpaidAmount } from '@group-savings/core';
import type { Allocation } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { accountOf, house, post } from '../../ledger';
import type { LedgerAccount, Posting } from '../../ledger';
import { rowsAs, tell } from '../../platform';
import type { Tx } from '../../platform';
import { notify } from '../inbox';
import type { NewNotice } from '../inbox';

import { historiesOf } from './history';
import type { Progress, StoredClaim } from './history';

interface Change extends Progress {
  /** The claim as it is stored. */
  was: StoredClaim;
}

function progressOf(debt: Allocation<StoredClaim>, at: Date): Change {
  const { claim, parts, paid, paidLate } = debt;
  const unconfirmed = parts.filter(
    ({ late, payment }) => late && payment.confirmsMs > at.getTime()
  );
  const isReceived = claim.kind === 'deposit' && isCleared(debt);
  return {
    was: claim,
    paid,
    paidLate,
    receivedMs: isReceived ? Math.max(...parts.map(({ payment }) => payment.made.ms)) : null,
    confirmsMs: paid > 0 ? Math.max(...parts.map(({ payment }) => payment.confirmsMs)) : null,
    repaying: sum(unconfirmed.map(({ amount }) => amount)),
  };
}

function summary({ paid, paidLate, receivedMs, confirmsMs, repaying }: Progress): string {
  return `${paid} ${receivedMs} ${confirmsMs} ${repaying} ${paidLate.map((late) => [late.amount, late.days])}`;
}

/** A deposit's amount goes to its stage's pot until the payout; all else is the fund's. */
function postingsOf({ was, paid }: Change, at: Date): Posting[] {
  const credit = accountOf(was.memberId, 'prepaid');
  function move(amount: number, other: LedgerAccount, reason: string): Posting {
    const [from, to] = amount < 0 ? [other, credit] : [credit, other];
    return { from, to, amount: Math.abs(amount), reason, refId: was.id, at };
  }
  if (was.stageId === null) return [move(paid - was.paid, house('fund'), 'cover')];

  const growth = (upTo: number): number => Math.min(paid, upTo) - Math.min(was.paid, upTo);
  const [ofAmount, withFee] = [growth(was.amount), growth(was.amount + was.fee)];
  return [
    was.paidOut
      ? move(ofAmount, house('fund'), 'cover')
      : move(ofAmount, accountOf(was.stageId, 'pot'), 'deposit'),
    move(withFee - ofAmount, house('fund'), 'fee'),
    move(paid - was.paid - withFee, house('fund'), 'late_interest'),
  ];
}

const isoOf = (ms: number | null): string | null =>
  ms === null ? null : new Date(ms).toISOString();

const PROGRESS_TYPES = {
  id: 'uuid',
  paid: 'bigint',
  paidLate: 'text',
  receivedAt: 'timestamptz',
  confirmsAt: 'timestamptz',
  repaying: 'bigint',
  coveredAt: 'timestamptz',
  covered: 'bigint',
};

async function store(tx: Tx, changes: Change[], at: Date): Promise<void> {
  const rows = changes.map(({ was, paid, paidLate, receivedMs, confirmsMs, repaying }) => ({
    id: was.id,
    paid,
    paidLate: JSON.stringify(paidLate),
    receivedAt: isoOf(receivedMs),
    confirmsAt: isoOf(confirmsMs),
    repaying,
    coveredAt: was.paidOut && receivedMs === null ? at.toISOString() : null,
    covered: was.paidOut ? unpaidAmount({ amount: was.amount, paid }) : 0,
  }));
  await tx.execute(sql`
    with progress as (select * from ${rowsAs('progress', rows, PROGRESS_TYPES)}), refunds as (
      update credit_refunds refund set shortfall = amount - progress.paid,
        confirms_at = "confirmsAt", repaying = progress.repaying
      from progress where refund.id = progress.id
    )
    update deposits deposit set paid = progress.paid, paid_late = "paidLate"::jsonb,
      received_at = "receivedAt", confirms_at = "confirmsAt", repaying = progress.repaying,
      covered_at = coalesce(covered_at, "coveredAt"),
      covered_amount = greatest(covered_amount, covered)
    from progress where deposit.id = progress.id`);
}

function confirmationNotices({ was, receivedMs, confirmsMs }: Change, at: Date): NewNotice[] {
  if (was.stageId === null || receivedMs === null || confirmsMs! > at.getTime()) return [];
  const facts = { stageId: was.stageId, amount: was.amount + was.fee, day: was.dueOn };
  return [{ userId: was.memberId, kind: 'deposit_confirmed', ref: was.id, at, ...facts }];
}

/**
 * Works out these members' deposits afresh from their payments and posts the difference, together
 * with the postings that caused it. All of a member's money passes through their prepaid account,
 * so what stays there is their credit. The caller holds the members' locks.
 */
export async function settle(
  tx: Tx,
  memberIds: readonly string[],
  at: Date,
  causes: readonly Posting[] = []
): Promise<void> {
  const changes = (await historiesOf(tx, memberIds, at))
    .flatMap(({ claims, payments, latestMs }) => allocate(claims, payments, latestMs))
    .map((debt) => progressOf(debt, at))
    .filter((change) => summary(change) !== summary(change.was));
  if (changes.length > 0) await store(tx, changes, at);

  const postings = [...causes, ...changes.flatMap((change) => postingsOf(change, at))];
  await post(tx, [
    ...postings.filter(({ to }) => to.kind === 'prepaid'),
    ...postings.filter(({ to }) => to.kind !== 'prepaid'),
  ]);
  await notify(
    tx,
    changes.flatMap((change) => confirmationNotices(change, at))
  );
  await announceChange(tx, memberIds);
}

export function announceChange(tx: Tx, memberIds: readonly string[]): Promise<void> {
  return tell(tx, memberIds, 'deposit:update', { stageId: null });
}
