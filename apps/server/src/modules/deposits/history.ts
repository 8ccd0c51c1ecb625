import { koreanDay } from '@group-savings/core';
import type { Claim, Day, LateSpell, Payment } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { statement } from '../../platform';
import type { Tx } from '../../platform';

import { idList } from './ids';
import { koreanDaySql } from './standing';

/** What is stored of a claim's allocation. Instants are in milliseconds. */
export interface Progress {
  paid: number;
  paidLate: LateSpell[];
  receivedMs: number | null;
  confirmsMs: number | null;
  repaying: number;
}

export interface StoredClaim extends Claim, Progress {
  id: string;
  memberId: string;
  stageId: string | null;
  /** The money has gone out, so the fund stands in for whatever is unpaid. */
  paidOut: boolean;
}

export interface MemberHistory {
  claims: StoredClaim[];
  payments: Payment[];
  /** The present, or later if something later is on record, as when the daily run is behind. */
  latestMs: number;
}

interface PaymentRow {
  memberId: string;
  amount: number;
  madeMs: number;
  ordinal: number;
  confirmsMs: number;
  reversedMs: number | null;
  reversedOrdinal: number;
}

/** Reaches each position's first unopened deposit, past which no money goes. */
const LOOK_AHEAD_DAYS = 32;

const ms = (instant: string): SQL => sql.raw(`(date_part('epoch', ${instant}) * 1000)::bigint`);
const ofMembers = sql`member_id = any(${idList('memberIds')})`;
const lastDay = sql`${sql.placeholder('day')}::date`;

const readPayments = statement<PaymentRow>(sql`
  select member_id as "memberId", amount, ordinal, ${ms('made_at')} as "madeMs",
    ${ms('confirms_at')} as "confirmsMs", ${ms('reversed_at')} as "reversedMs",
    reversed_ordinal as "reversedOrdinal"
  from payments where ${ofMembers}`);

const readClaims = statement<
  StoredClaim & { aroseMs: number; ordinal: number },
  { memberIds: string[]; day: Day }
>(sql`
  select 'deposit' as kind, id, member_id as "memberId", stage_id as "stageId", ordinal,
    (select ${ms('started_at')} from stages where stages.id = stage_id) as "aroseMs",
    ${ms(`opens_on - interval '9 hours'`)} as "opensMs", due_on as "dueOn", amount, fee,
    waived_interest as "waivedInterest", paid, paid_late as "paidLate",
    ${ms('received_at')} as "receivedMs", ${ms('confirms_at')} as "confirmsMs", repaying,
    due_on <= ${lastDay} and (select payout_status <> 'scheduled' from positions
      where positions.stage_id = deposit.stage_id and index = round) as "paidOut"
  from deposits deposit
  where ${ofMembers} and (opens_on <= ${lastDay} + ${LOOK_AHEAD_DAYS}::int or round = 2)
  union all
  select 'refund', id, member_id, null, ordinal, ${ms('made_at')}, ${ms('made_at')},
    ${koreanDaySql(sql`made_at`)}, amount, 0, 0, amount - shortfall, '[]', null,
    ${ms('confirms_at')}, repaying, true
  from credit_refunds where ${ofMembers}`);

/** The histories of those among these members who have ever paid anything. */
export async function historiesOf(
  tx: Tx,
  memberIds: readonly string[],
  at: Date
): Promise<MemberHistory[]> {
  const histories = new Map<string, MemberHistory>();
  let latestMs = at.getTime();
  for (const row of await readPayments(tx, { memberIds: [...new Set(memberIds)] })) {
    const history = histories.get(row.memberId) ?? {
      claims: [],
      payments: [],
      latestMs: at.getTime(),
    };
    histories.set(row.memberId, history);
    history.payments.push({
      amount: row.amount,
      made: { ms: row.madeMs, order: row.ordinal },
      reversed: row.reversedMs === null ? null : { ms: row.reversedMs, order: row.reversedOrdinal },
      confirmsMs: row.confirmsMs,
    });
    history.latestMs = Math.max(history.latestMs, row.reversedMs ?? row.madeMs);
    latestMs = Math.max(latestMs, history.latestMs);
  }
  if (histories.size === 0) return [];

  const day = koreanDay(new Date(latestMs));
  for (const claim of await readClaims(tx, { memberIds: [...histories.keys()], day })) {
    const history = histories.get(claim.memberId)!;
    claim.arose = { ms: claim.aroseMs, order: claim.ordinal };
    history.claims.push(claim);
    // A request that waited for the lock over midnight must not close what has opened since.
    const seenMs = claim.paid > 0 ? claim.opensMs : 0;
    history.latestMs = Math.max(history.latestMs, claim.aroseMs, seenMs);
  }
  return [...histories.values()];
}
