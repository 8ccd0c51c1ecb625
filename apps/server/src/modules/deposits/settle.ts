import { allocate, isCleared, sum, unpaidAmount } from '@group-savings/core';
import type { Allocation } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { accountOf, house, post } from '../../ledger';
import type { LedgerAccount, Posting } from '../../ledger';
import { bulk, statement, tell } from '../../platform';
import type { Tx } from '../../platform';
import { notifySelected } from '../inbox';

import { historiesOf } from './history';
import type { Progress, StoredClaim } from './history';
import { idList } from './ids';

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

const spellsOf = ({ paidLate }: Progress): string =>
  paidLate.map(({ amount, days }) => [amount, days]).join();

function differs(now: Progress, was: Progress): boolean {
  return (
    now.paid !== was.paid ||
    now.receivedMs !== was.receivedMs ||
    now.confirmsMs !== was.confirmsMs ||
    now.repaying !== was.repaying ||
    spellsOf(now) !== spellsOf(was)
  );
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

const instantOf = (ms: string): SQL => sql.raw(`to_timestamp(progress.${ms} / 1000)`);
const column = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)}[])`;

const writeProgress = statement(sql`
  with progress as (
    select * from unnest(${idList('id')}, ${column('paid', 'bigint')},
      ${column('paidLate', 'text')}, ${column('receivedMs', 'float8')},
      ${column('confirmsMs', 'float8')}, ${column('repaying', 'bigint')},
      ${column('covered', 'bigint')}
    ) as progress(id, paid, paid_late, received_ms, confirms_ms, repaying, covered)
  ), refunds as (
    update credit_refunds refund set shortfall = amount - progress.paid,
      confirms_at = ${instantOf('confirms_ms')}, repaying = progress.repaying
    from progress where refund.id = progress.id
  )
  update deposits deposit set paid = progress.paid, paid_late = progress.paid_late::jsonb,
    received_at = ${instantOf('received_ms')}, confirms_at = ${instantOf('confirms_ms')},
    repaying = progress.repaying, covered_amount = greatest(covered_amount, covered),
    covered_at = coalesce(covered_at,
      case when covered is not null then ${sql.placeholder('at')}::timestamptz end)
  from progress where deposit.id = progress.id`);

async function store(tx: Tx, changes: Change[], at: Date): Promise<void> {
  const ofEach = (read: (change: Change) => string | number | null): unknown =>
    bulk(changes.map(read));
  await writeProgress(tx, {
    at: at.toISOString(),
    id: ofEach(({ was }) => was.id),
    paid: ofEach(({ paid }) => paid),
    paidLate: ofEach(({ paidLate }) => JSON.stringify(paidLate)),
    receivedMs: ofEach(({ receivedMs }) => receivedMs),
    confirmsMs: ofEach(({ confirmsMs }) => confirmsMs),
    repaying: ofEach(({ repaying }) => repaying),
    covered: ofEach(({ was: { paidOut, amount }, paid, receivedMs }) =>
      paidOut && receivedMs === null ? unpaidAmount({ amount, paid }) : null
    ),
  });
  const confirmed = changes.filter(
    ({ receivedMs, confirmsMs }) => receivedMs !== null && confirmsMs! <= at.getTime()
  );
  const confirmedIds = confirmed.map(({ was }) => was.id);
  if (confirmedIds.length > 0) await notifyConfirmed(tx, confirmedIds, at);
}

export function notifyConfirmed(tx: Tx, depositIds: string[], at: Date): Promise<void> {
  return notifySelected(
    tx,
    sql`select member_id, 'deposit_confirmed', ordinal, ${at.toISOString()}::timestamptz, stage_id,
        amount + fee, due_on
      from deposits where id = any((select ${sql.param(bulk(depositIds))}::uuid[])::uuid[])
        and received_at is not null order by ordinal`
  );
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
    .filter((change) => differs(change, change.was));
  if (changes.length > 0) await store(tx, changes, at);
  await announceChange(tx, memberIds);

  // Last, because it locks pots that other members are waiting to pay into.
  const postings = [...causes, ...changes.flatMap((change) => postingsOf(change, at))];
  await post(tx, [
    ...postings.filter(({ to }) => to.kind === 'prepaid'),
    ...postings.filter(({ to }) => to.kind !== 'prepaid'),
  ]);
}

export function announceChange(tx: Tx, memberIds: readonly string[]): Promise<void> {
  return tell(tx, memberIds, 'deposit:update', { stageId: null });
}
