import { addDays } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { rowsOf } from '../../src/platform';
import { jobFaults } from '../../src/platform/tables';
import type { SandboxClock } from '../../src/sandbox/clock';
import { koreaTime } from '../support';
import type { TestServer } from '../support';
import { depositsOf, sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

import { expectSoundBooks, MARCH, marchStage } from './scenes';

const nickname = (id: string) => `(select nickname from users where users.id = ${id}) as ${id}`;

/** Everything on record, with nicknames in place of random ids. */
function stateOf({ services: { db } }: TestServer) {
  const queries = [
    `select amount, reason, occurred_at, ${nickname('from_owner')}, from_kind,
      ${nickname('to_owner')}, to_kind from ledger_postings`,
    `select ${nickname('owner')}, kind, balance from ledger_accounts`,
    `select ${nickname('member_id')}, due_on, paid, paid_late, received_at, confirms_at, covered_at,
      covered_amount from deposits`,
    `select ${nickname('member_id')}, amount, set_off, made_at, paid_at from payouts`,
    `select ${nickname('user_id')}, kind, amount, day, at from notices`,
    'select due_day, status from stages',
  ];
  return Promise.all(
    queries.map((query) => rowsOf(db, sql.raw(`select fact::text from (${query}) fact order by 1`)))
  );
}

/** On 1 April, with credit, a pending repayment, a held payout and a debtor in two stages. */
async function busyService() {
  const { server, first, second, third } = await marchStage();
  await runningStage(server, { members: [third, first, second], startMonth: MARCH, dueDay: 25 });
  await sendTransfer(server, third, 550_000);
  await sendTransfer(server, second, 150_000);
  await server.moveClock('2027-04-01 10:00');
  await sendTransfer(server, first, 350_000);
  return server;
}

test('40 days off, or each night run twice, end as running throughout does', async () => {
  const steady = await busyService();
  await steady.moveClock('2027-05-11 10:00');
  const expected = await stateOf(steady);
  expect(expected.at(-1)).toContainEqual({ fact: '(5,completed)' });

  const off = await busyService();
  const clock = off.services.clock as SandboxClock;
  await clock.set(off.services, new Date(koreaTime('2027-05-11 10:00')));
  await off.jobs.runDue();
  expect(await stateOf(off)).toEqual(expected);

  const crashing = await busyService();
  for (let night = 1; night <= 40; night += 1) {
    const day = addDays('2027-04-01', night);
    await crashing.moveClock(day);
    await crashing.services.db.execute(sql`delete from daily_runs where day = ${day}`);
    await crashing.jobs.runDue();
  }
  expect(await stateOf(crashing)).toEqual(expected);
});

test('a faulty stage or member is reported, stops no other, and catches up once mended', async () => {
  const { server, stage, first, second, third } = await marchStage({
    env: { LOG_LEVEL: 'silent' },
  });
  const { db } = server.services;
  const [neighbour] = (await runningStage(server, { startMonth: MARCH })).members;
  for (const member of [first, second, third, neighbour])
    await sendTransfer(server, member, 203_000);
  async function damage(won: number) {
    await db.execute(sql`update stages set payout = payout + ${won} where id = ${stage.id}`);
    await db.execute(sql`update ledger_accounts set balance = balance - ${won}
      where owner = ${second.id} and kind = 'prepaid'`);
  }

  await damage(1);
  await server.moveClock('2027-03-10');
  expect((await neighbour.call('getMe')).walletBalance).toBe(300_000);
  expect((await depositsOf(third))[1].status).toBe('confirmed');
  expect(await db.select().from(jobFaults).orderBy(jobFaults.job)).toMatchObject([
    { job: 'payouts', subject: stage.id },
    { job: 'prepaidCredit', subject: second.id },
  ]);

  await damage(-1);
  await server.moveClock('2027-03-11');
  expect((await first.call('getMe')).walletBalance).toBe(300_000);
  expect((await depositsOf(second))[1].status).toBe('confirmed');
  expect(await db.select().from(jobFaults)).toEqual([]);
  await expectSoundBooks(server);
});
