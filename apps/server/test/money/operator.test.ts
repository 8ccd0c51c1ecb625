import { expect, test } from 'vitest';

import type { Scene } from '../support';
import { depositsOf, reverseTransfer, sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

import {
  because,
  expectSoundBooks,
  firstDeposit,
  firstPayoutHeld,
  iso,
  MARCH,
  marchStage,
} from './scenes';

const on = ({ id }: { id: string }, more = {}) => ({
  params: { id },
  body: { ...because, ...more },
});

async function strayTransfer({ operator }: Scene) {
  await operator.call('sendTransfer', { body: { virtualAccountNo: '12-345', amount: 103_000 } });
  return (await operator.call('listTransfers', { query: { status: 'unmatched' } })).items[0];
}

test("an unmatched transfer is assigned as of the bank's time", async () => {
  const { server, first } = await marchStage();
  const { operator } = server;
  const stray = await strayTransfer(server);
  await server.moveClock('2027-03-07 10:00');
  const toUnverified = on(stray, { memberId: (await server.newAccount()).id });
  expect((await operator.refusal('assignTransfer', toUnverified)).code).toBe('assignee_not_member');

  const assigned = await operator.call('assignTransfer', on(stray, { memberId: first.id }));
  expect(assigned).toMatchObject({ status: 'confirmed', nickname: 'Saver 1' });
  expect(await firstDeposit(first)).toMatchObject({ status: 'confirmed', lateInterest: 0 });
  expect((await operator.refusal('returnTransfer', on(stray))).code).toBe('transfer_not_unmatched');
  await expectSoundBooks(server);
});

test('an unmatched transfer goes back once, whatever the bank does', async () => {
  const { server } = await marchStage();
  const stray = await strayTransfer(server);
  await reverseTransfer(server, await strayTransfer(server));
  await server.setFault('bank', 'refuse');
  expect((await server.operator.call('returnTransfer', on(stray))).status).toBe('unmatched');
  await server.setFault('bank', 'lost_reply');
  expect((await server.operator.call('returnTransfer', on(stray))).status).toBe('returning');
  expect((await server.operator.call('getBooks')).bank.agrees).toBeNull();

  await server.setFault('bank', 'none');
  await server.jobs.runDue();
  const { items } = await server.operator.call('listTransfers');
  expect(items.map(({ status }) => status)).toEqual(['reversed', 'returned']);
  await expectSoundBooks(server, { fundBalance: 0, bank: { atBank: 0 } });

  await reverseTransfer(server, stray);
  await expectSoundBooks(server, { fundBalance: -103_000 });
});

test('the books disagree with a bank that holds another sum', async () => {
  const { server, first } = await marchStage();
  await sendTransfer(server, first, 5000);
  await server.services.db.execute('update sandbox_transfers set amount = 4999');
  const { bank } = await server.operator.call('getBooks');
  expect(bank).toEqual({ inBooks: 5000, atBank: 4999, inFlight: 0, agrees: false });
});

test('confirming by hand confirms the transfers of that deposit and frees the payout', async () => {
  const { server, first } = await firstPayoutHeld();
  const { operator } = server;
  const deposit = await firstDeposit(first);
  expect((await operator.refusal('confirmDeposit', on(deposit))).code).toBe('deposit_not_pending');
  for (const amount of [100_000, 3250, 100_000]) await sendTransfer(server, first, amount);

  expect((await operator.call('confirmDeposit', on(deposit))).status).toBe('confirmed');
  expect((await first.call('getMe')).walletBalance).toBe(300_000);
  const pending = await operator.call('listDeposits', { query: { status: 'pending' } });
  expect(pending.items).toMatchObject([{ memberId: first.id, round: 2 }]);
});

test('pending deposits are paged in due order', async () => {
  const { server, first, second, third } = await marchStage();
  for (const member of [third, first, second]) await sendTransfer(server, member, 103_000);
  const pending = (page) =>
    server.operator.call('listDeposits', { query: { status: 'pending', ...page } });
  const page = await pending({ limit: 1 });
  const rest = await pending({ cursor: page.nextCursor });
  const memberIds = [...page.items, ...rest.items].map(({ memberId }) => memberId);
  expect(memberIds).toEqual([first.id, second.id, third.id]);
});

test('waived interest is not owed, but more runs while the amount is unpaid', async () => {
  const { server, first } = await firstPayoutHeld();
  const waiver = on(await firstDeposit(first));
  const waived = await server.operator.call('waiveInterest', waiver);
  expect(waived).toMatchObject({ waivedInterest: 250, outstanding: 103_000 });
  expect((await server.operator.refusal('waiveInterest', waiver)).code).toBe('no_interest_owed');

  await server.moveClock('2027-03-11 10:00');
  await sendTransfer(server, first, 103_000);
  await server.moveClock('2027-03-12 10:00');
  expect(await first.call('getMe')).toMatchObject({ arrears: 50, walletBalance: 0 });
  expect((await server.operator.call('waiveInterest', waiver)).status).toBe('confirmed');
  expect(await first.call('getMe')).toMatchObject({ arrears: 0, walletBalance: 300_000 });
  await expectSoundBooks(server, { fundBalance: 9000 });
});

test('arrears are listed oldest first and summed by age', async () => {
  const { server, first, second, third } = await marchStage();
  const { operator } = server;
  await sendTransfer(server, first, 103_000);
  await sendTransfer(server, third, 303_000);
  await server.moveClock('2027-04-07 10:00');

  const page = await operator.call('listDebtors', { query: { limit: 1 } });
  const rest = await operator.call('listDebtors', { query: { cursor: page.nextCursor! } });
  expect([...page.items, ...rest.items]).toMatchObject([
    { memberId: second.id, arrears: 204_750, oldestDueOn: '2027-03-05', daysLate: 33 },
    { memberId: first.id, arrears: 100_100, daysLate: 2 },
  ]);
  expect((await operator.call('getArrearsByAge')).bands).toEqual([
    { fromDays: 1, toDays: 7, members: 2, amount: 200_200 },
    { fromDays: 8, toDays: 30, members: 0, amount: 0 },
    { fromDays: 31, toDays: 90, members: 1, amount: 104_650 },
    { fromDays: 91, toDays: null, members: 0, amount: 0 },
  ]);
  const all = (await Promise.all([first, second, third].map((one) => depositsOf(one)))).flat();
  for (const status of ['due', 'confirmed', 'overdue', 'covered'] as const) {
    const { items } = await operator.call('listDeposits', { query: { status } });
    const expected = all.filter((deposit) => deposit.status === status);
    expect(items.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
  }
});

test('a holiday moves coming confirmations and payout days, and no past ones', async () => {
  const { server, stage, first, second } = await marchStage();
  const { operator } = server;
  const earlier = await runningStage(server, { startMonth: MARCH, dueDay: 3 });
  const payoutDays = async ({ id }) =>
    (await operator.call('getStage', { params: { id } })).positions.map((one) => one.payoutDay);
  const holiday = (day: string) => ({ params: { day }, body: { day, ...because } });
  await server.moveClock('2027-03-05 10:00');
  await sendTransfer(server, first, 103_000);
  await server.moveClock('2027-03-08 10:00');
  await sendTransfer(server, second, 103_150);

  expect((await operator.refusal('addHoliday', holiday('2027-03-05'))).code).toBe('holiday_past');
  for (const day of ['08', '09', '10'])
    await operator.call('addHoliday', holiday(`2027-03-${day}`));
  expect((await firstDeposit(first)).confirmedAt).toBe(iso('2027-03-08'));
  expect((await firstDeposit(second)).confirmsAt).toBe(iso('2027-03-11'));
  expect((await payoutDays(earlier.stage))[0]).toBe('2027-03-08');
  expect(await payoutDays(stage)).toEqual(['2027-03-15', '2027-04-08', '2027-05-10']);

  await operator.call('removeHoliday', holiday('2027-03-10'));
  await server.moveClock('2027-03-11 23:59');
  expect((await firstDeposit(second)).confirmedAt).toBe(iso('2027-03-10'));
  expect((await first.call('getMe')).walletBalance).toBe(0);
  await server.moveClock('2027-03-12');
  expect((await first.call('getMe')).walletBalance).toBe(300_000);
});
