import { addDays, startOfDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { inChunks, rowsOf, statement } from '../../platform';
import type { Queries } from '../../platform';
import { lockMembers } from '../accounts';
import { notify } from '../inbox';
import type { DailyStep } from '../module';

import { announceChange, settle } from './settle';

/** The ids that a query of one column gives, each once, in the order in which locks are taken. */
export async function idsFrom(queries: Queries, query: SQL): Promise<string[]> {
  const sorted = sql`select distinct id from (${query}) as found(id) order by id`;
  return (await rowsOf<{ id: string }>(queries, sorted)).map(({ id }) => id);
}

const readConfirmed = statement<{
  userId: string;
  ref: string;
  stageId: string;
  amount: number;
  day: Day;
}>(sql`
  select member_id as "userId", id as ref, stage_id as "stageId", amount + fee as amount,
    due_on as day
  from deposits where id = any(${sql.placeholder('ids')}::uuid[]) and received_at is not null
  order by ordinal`);

export const announceConfirmations: DailyStep = async (services, day) => {
  const at = startOfDay(day);
  const confirmed = sql`select id from deposits where confirms_at = ${at.toISOString()}`;
  await inChunks(services, {
    job: 'confirmations',
    ids: await idsFrom(services.db, confirmed),
    async work(tx, ids) {
      const facts = await readConfirmed(tx, { ids });
      const memberIds = facts.map(({ userId }) => userId);
      await notify(
        tx,
        facts.map((fact) => ({ ...fact, kind: 'deposit_confirmed', at }))
      );
      await announceChange(tx, memberIds);
    },
  });
};

export const announceOverdue: DailyStep = async (services, day) => {
  const newlyLate = sql`
    select member_id from deposits where received_at is null and due_on = ${addDays(day, -1)}`;
  const ids = await idsFrom(services.db, newlyLate);
  await inChunks(services, { job: 'overdueDeposits', ids, work: announceChange });
};

export const spendPrepaidCredit: DailyStep = async (services, day) => {
  const withCreditToSpend = sql`
    select owner from ledger_accounts where kind = 'prepaid' and balance > 0 and exists (
      select from deposits where member_id = owner and received_at is null and opens_on <= ${day})`;
  await inChunks(services, {
    job: 'prepaidCredit',
    ids: await idsFrom(services.db, withCreditToSpend),
    async work(tx, memberIds) {
      await lockMembers(tx, memberIds);
      await settle(tx, memberIds, startOfDay(day));
    },
  });
};
