import { expect, test } from 'vitest';

import { depositsOf, sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

import { expectSoundBooks, firstDeposit, iso, MARCH, marchStage } from './scenes';

test('a deposit goes by the due time and is confirmed on the next business day', async () => {
  const { server, first, second, third } = await marchStage();
  await server.moveClock('2027-02-26 10:00');
  await sendTransfer(server, third, 103_000);
  expect((await firstDeposit(third)).confirmsAt).toBe(iso('2027-03-02'));

  await server.moveClock('2027-03-05 23:59:59');
  await sendTransfer(server, first, 103_000);
  expect(await firstDeposit(second)).toMatchObject({
    status: 'due',
    dueAt: iso('2027-03-05 23:59:59'),
  });
  await server.moveClock('2027-03-06');
  expect(await firstDeposit(second)).toMatchObject({ status: 'overdue', lateInterest: 50 });

  await server.moveClock('2027-03-07 23:59:59');
  expect(await firstDeposit(first)).toMatchObject({ status: 'pending', confirmedAt: null });
  expect(await firstDeposit(second)).toMatchObject({ lateInterest: 100, outstanding: 103_100 });
  await server.moveClock('2027-03-08');
  expect(await firstDeposit(first)).toMatchObject({
    status: 'confirmed',
    receivedAt: iso('2027-03-05 23:59:59'),
    confirmedAt: iso('2027-03-08'),
    lateInterest: 0,
    outstanding: 0,
  });
});

test('a short payment shows what is missing, and interest runs on that alone', async () => {
  const { server, first } = await marchStage();
  await sendTransfer(server, first, 60_000);
  expect(await firstDeposit(first)).toMatchObject({ status: 'due', outstanding: 43_000 });

  await server.moveClock('2027-03-07 10:00');
  expect((await first.call('getMe')).arrears).toBe(43_040);
  await sendTransfer(server, first, 40_000);
  await server.moveClock('2027-03-09 10:00');
  expect(await firstDeposit(first)).toMatchObject({
    status: 'overdue',
    outstanding: 3040,
    interestWorking: [{ amount: 40_000, days: 2 }],
  });

  await sendTransfer(server, first, 3040);
  expect(await firstDeposit(first)).toMatchObject({ status: 'pending', lateInterest: 40 });
  await expectSoundBooks(server, { fundBalance: 3040 });
});

test('money crosses three positions in due order and stops at a deposit not yet open', async () => {
  const { server, first } = await marchStage();
  const members = [first];
  const sameDay = await runningStage(server, { members, startMonth: MARCH, payout: 600_000 });
  const april = await runningStage(server, { members, startMonth: '2027-04-01', dueDay: 20 });
  const paid = async () => (await depositsOf(first)).slice(0, 5).map((deposit) => deposit.paid);
  const toSend = async ({ stage: { id } }) =>
    (await first.call('getStageMoney', { params: { id } })).toSend;

  expect(await toSend(sameDay)).toMatchObject({ amount: 309_000, forOthers: 103_000 });
  await sendTransfer(server, first, 150_000);
  expect(await paid()).toEqual([103_000, 47_000, 0, 0, 0]);
  await sendTransfer(server, first, 500_000);
  expect(await paid()).toEqual([103_000, 206_000, 0, 0, 0]);
  expect((await first.call('getMe')).prepaidCredit).toBe(341_000);
  expect(await toSend(april)).toMatchObject({ amount: 62_000, fromCredit: 341_000 });
  expect(await toSend(sameDay)).toMatchObject({ amount: 0, opensOn: '2027-03-06' });

  await server.moveClock('2027-03-06');
  expect(await paid()).toEqual([103_000, 206_000, 100_000, 200_000, 41_000]);
  expect(await first.call('getMe')).toMatchObject({ prepaidCredit: 0, pointBalance: 0 });
  await expectSoundBooks(server);
});

test('credit pays the first deposit of a stage as it starts', async () => {
  const { server } = await marchStage();
  const early = await server.newMember();
  await sendTransfer(server, early, 110_000);
  await runningStage(server, { members: [early], startMonth: MARCH });
  expect((await firstDeposit(early)).status).toBe('pending');
  expect((await early.call('getMe')).prepaidCredit).toBe(7000);
});

test('credit is refunded once confirmed, and comes back if the bank refuses', async () => {
  const { server, first } = await marchStage();
  const refusalOf = async (amount?: number) =>
    (await first.refusal('refundPrepaidCredit', { body: { amount } })).code;
  await sendTransfer(server, first, 153_000);
  expect(await refusalOf()).toBe('credit_unconfirmed');

  await server.moveClock('2027-02-15');
  await sendTransfer(server, first, 7000);
  expect(await refusalOf(50_001)).toBe('credit_unconfirmed');
  expect(await refusalOf(57_001)).toBe('insufficient_balance');

  await server.setFault('bank', 'refuse');
  expect((await first.call('refundPrepaidCredit', { body: {} })).status).toBe('returned');
  await server.setFault('bank', 'none');
  const refund = await first.call('refundPrepaidCredit', { body: {} });
  expect(refund).toMatchObject({ source: 'prepaid', amount: 50_000, status: 'paid' });
  expect(await first.call('getWallet')).toMatchObject({ prepaidCredit: 7000, refundableCredit: 0 });
  await expectSoundBooks(server, { bank: { atBank: 110_000 } });
});

test("a schedule can be paged, and is its member's alone", async () => {
  const { server, stage, first } = await marchStage();
  const page = await first.call('listMyDeposits', { query: { limit: 2 } });
  const rest = await first.call('listMyDeposits', { query: { cursor: page.nextCursor! } });
  expect([...page.items, ...rest.items].map(({ round }) => round)).toEqual([1, 2, 3]);

  const stranger = await server.newMember();
  expect(await depositsOf(stranger, stage)).toEqual([]);
  expect((await stranger.refusal('getStageMoney', { params: { id: stage.id } })).status).toBe(404);
});
