import { koreanDay } from '@group-savings/core';
import { expect, test } from 'vitest';

import { sendReminders } from '../../src/modules/home/reminders';
import { ownServer } from '../support';
import { sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

async function remindersOf(member) {
  const { items } = await member.call('listNotices', { query: {} });
  return items
    .filter(({ kind }) => kind === 'deposit_due' || kind === 'deposit_overdue')
    .map(({ at, kind, amount }) => [koreanDay(at), kind, amount])
    .reverse();
}

test('what is still missing is recalled 3 days and 1 day before, on the day and once overdue', async () => {
  const server = await ownServer({ now: '2027-02-14 10:00' });
  const { members } = await runningStage(server, { startMonth: '2027-03-01' });
  const [early, prompted, short] = members;

  await sendTransfer(server, early, 103_000);
  await server.moveClock('2027-03-03 12:00');
  await sendTransfer(server, prompted, 103_000);
  await sendTransfer(server, short, 60_000);
  await server.moveClock('2027-03-08 12:00');
  // As after a crash halfway through that day's run.
  await sendReminders(server.services, '2027-03-06');

  expect(await remindersOf(early)).toEqual([]);
  expect(await remindersOf(prompted)).toEqual([['2027-03-02', 'deposit_due', 103_000]]);
  expect(await remindersOf(short)).toEqual([
    ['2027-03-02', 'deposit_due', 103_000],
    ['2027-03-04', 'deposit_due', 43_000],
    ['2027-03-05', 'deposit_due', 43_000],
    ['2027-03-06', 'deposit_overdue', 43_000],
  ]);
});
