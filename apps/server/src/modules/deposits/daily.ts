import { addDays, startOfDay } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { inChunks } from '../../platform';
import { lockMembers } from '../accounts';
import type { DailyStep } from '../module';

import { idsFrom } from './ids';
import { announceChange, notifyConfirmed, settle } from './settle';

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
