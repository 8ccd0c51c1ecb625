import { addDays, startOfDay } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { inChunks, rowsOf } from '../../platform';
import { lockMembers } from '../accounts';
import type { DailyStep } from '../module';

import { idsFrom } from './ids';
import { announceChange, notifyConfirmed, settle } from './settle';

const HISTORIES_PER_CHUNK = 200;

export const announceConfirmations: DailyStep = async (services, day) => {
  const at = startOfDay(day);
  const tonight = sql`confirms_at = ${at.toISOString()}`;
  await inChunks(services, {
    job: 'confirmations',
    ids: await idsFrom(services.db, sql`select id from deposits where ${tonight}`),
    work: (tx, ids) => notifyConfirmed(tx, ids, at),
  });
  const ids = await idsFrom(services.db, sql`select member_id from payments where ${tonight}`);
  await inChunks(services, { job: 'confirmedTransfers', ids, work: announceChange });
};

export const announceOverdue: DailyStep = async (services, day) => {
  const newlyLate = sql`
    select member_id from deposits where received_at is null and due_on = ${addDays(day, -1)}`;
  const ids = await idsFrom(services.db, newlyLate);
  await inChunks(services, { job: 'overdueDeposits', ids, work: announceChange });
};

export const spendPrepaidCredit: DailyStep = async (services, day) => {
  // In stage order, so that chunks running side by side seldom want the same pot.
  const members = await rowsOf<{ id: string }>(
    services.db,
    sql`select owner as id from ledger_accounts join deposits on member_id = owner
      where kind = 'prepaid' and balance > 0 and received_at is null and opens_on <= ${day}
      group by owner order by min(ordinal)`
  );
  await inChunks(services, {
    job: 'prepaidCredit',
    ids: members.map(({ id }) => id),
    chunkSize: HISTORIES_PER_CHUNK,
    async work(tx, memberIds) {
      await lockMembers(tx, memberIds);
      await settle(tx, memberIds, startOfDay(day));
    },
  });
};
