import { addBusinessDays, payoutDayFor, startOfDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { accountOf, house, houseBalance, post } from '../../ledger';
import type { Posting } from '../../ledger';
import { inChunks, rowsAs, rowsOf, statement } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { announceChange, idList, idsFrom, restrictionsAmong } from '../deposits';
import { notify } from '../inbox';
import type { NewNotice } from '../inbox';
import type { DailyStep } from '../module';

import { membersOf, payoutNotice } from './held';
import type { PayoutPart } from './held';

const STAGES_PER_CHUNK = 200;

interface Cover {
  id: string;
  memberId: string;
  stageId: string;
  dueOn: Day;
  amount: number;
}

const stageIds = idList('stageIds');
const positionIds = idList('positionIds');
const instant = sql`${sql.placeholder('at')}::timestamptz`;

// A shared lock keeps their payments still, yet lets their other stages pay out meanwhile.
const lockHolders = statement<{ memberId: string }>(sql`
  select id as "memberId" from users
  where id = any(array(select member_id from positions where stage_id = any(${stageIds})))
  order by id for share`);

const readDue = statement<PayoutPart & { deposited: number | null }>(sql`
  select recipient.id as "positionId", member_id as "memberId", stage_id as "stageId",
    stage.payout as amount, (select sum(amount) from deposits
      where deposits.stage_id = stage.id and round = recipient.index) as deposited
  from stages stage join positions recipient on recipient.stage_id = stage.id
  where stage.id = any(${stageIds}) and payout_status = 'scheduled'
    and payout_day <= ${sql.placeholder('day')}::date
  order by payout_day, run_order`);

const coverUnpaid = statement<Cover>(sql`
  update deposits deposit set covered_at = ${instant}, covered_amount = greatest(0, amount - paid)
  from positions recipient
  where recipient.id = any(${positionIds}) and deposit.stage_id = recipient.stage_id
    and round = recipient.index and received_at is null
  returning deposit.id, deposit.member_id as "memberId", deposit.stage_id as "stageId",
    due_on as "dueOn", covered_amount as amount`);

const recordPayouts = statement(sql`
  with made as (
    update positions set payout_status =
      case when member_id = any(${sql.placeholder('heldFor')}::uuid[]) then 'held' else 'paid' end
    where id = any(${positionIds}) returning *
  )
  insert into payouts (position_id, member_id, stage_id, amount, made_at, paid_at)
  select id, member_id, stage_id, (select payout from stages where stages.id = stage_id),
    ${instant}, case when payout_status = 'paid' then ${instant} end
  from made`);

async function payOut(tx: Tx, ids: string[], day: Day): Promise<void> {
  const at = startOfDay(day);
  const holderIds = membersOf(await lockHolders(tx, { stageIds: ids }));
  const due = await readDue(tx, { stageIds: ids, day });
  // A pot also holds next month's early deposits, which must not hide a gap in this month's.
  if (due.some(({ amount, deposited }) => deposited !== amount)) {
    throw new Error("The month's deposits do not add up to the payout");
  }
  const made = { positionIds: due.map(({ positionId }) => positionId), at: at.toISOString() };
  const covers = await coverUnpaid(tx, made);
  const restricted = await restrictionsAmong(tx, membersOf(due), at);
  await recordPayouts(tx, { ...made, heldFor: [...restricted.keys()] });

  const cover = ({ id, stageId, amount }: Cover): Posting => {
    const accounts = { from: house('fund'), to: accountOf(stageId, 'pot') };
    return { ...accounts, amount, reason: 'cover', refId: id, at };
  };
  const payout = ({ positionId, memberId, stageId, amount }: PayoutPart): Posting => {
    const to = accountOf(memberId, restricted.has(memberId) ? 'held_payout' : 'wallet');
    return { from: accountOf(stageId, 'pot'), to, amount, reason: 'payout', refId: positionId, at };
  };
  await post(tx, [...covers.map(cover), ...due.map(payout)]);

  const coverNews = ({ id, memberId, stageId, amount, dueOn }: Cover): NewNotice => {
    return { userId: memberId, kind: 'deposit_covered', ref: id, stageId, amount, day: dueOn, at };
  };
  const payoutNews = (part: PayoutPart): NewNotice =>
    payoutNotice(restricted.has(part.memberId) ? 'payout_held' : 'payout_paid', part, at);
  const paidByFund = covers.filter(({ amount }) => amount > 0);
  await notify(tx, [...paidByFund.map(coverNews), ...due.map(payoutNews)]);
  await announceChange(tx, holderIds);
}

export const coverAndPayOut: DailyStep = async (services, day) => {
  const { db, log } = services;
  const ids = await idsFrom(
    db,
    sql`select stage_id from positions join stages on stages.id = stage_id
      where payout_status = 'scheduled' and payout_day <= ${day} and status = 'running'`
  );
  await inChunks(services, {
    job: 'payouts',
    ids,
    chunkSize: STAGES_PER_CHUNK,
    work: (tx, chunk) => payOut(tx, chunk, day),
  });
  const fundBalance = await houseBalance(db, 'fund');
  if (fundBalance < 0) log.warn({ fundBalance, day }, 'The assurance fund is below zero');
};

/** Works the coming payout days out again. None moves to a day whose run has passed. */
export async function movePayoutDays(
  tx: Queries,
  holidays: ReadonlySet<Day>,
  today: Day
): Promise<void> {
  const dueOn = sql`payout_month + due_day - 1`;
  const coming = sql`stages.id = stage_id and payout_status = 'scheduled' and payout_day > ${today}`;
  const dueDays = await rowsOf<{ dueOn: Day }>(
    tx,
    sql`select distinct ${dueOn} as "dueOn" from positions, stages where ${coming}`
  );
  const moves = dueDays.map((due) => {
    const day = payoutDayFor(due.dueOn, holidays);
    return { ...due, day: day > today ? day : addBusinessDays(today, 1, holidays) };
  });
  await tx.execute(sql`
    update positions set payout_day = move.day
    from stages, ${rowsAs('move', moves, { dueOn: 'date', day: 'date' })}
    where ${coming} and ${dueOn} = "dueOn" and payout_day <> move.day`);
}
