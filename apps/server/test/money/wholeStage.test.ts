import { addDays, koreanDay, sum } from '@group-savings/core';
import { expect, test } from 'vitest';

import { openSocket, ownServer } from '../support';
import { depositsOf, sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

test('after every month of a stage each member has had exactly the payout', async () => {
  const server = await ownServer();
  const terms = { months: 10, payout: 1_000_000, annualRate: 0.06, startMonth: '2027-03-01' };
  const { stage, members } = await runningStage(server, terms);
  const params = { id: stage.id };

  for (const [place, { payoutDay }] of stage.positions.entries()) {
    const { dueAt } = (await depositsOf(members[0]))[place];
    await server.moveClock(`${koreanDay(dueAt)} 23:59:59`);
    for (const member of members) {
      const { toSend } = await member.call('getStageMoney', { params });
      await member.call('sendTestTransfer', { body: { amount: toSend!.amount } });
    }
    await server.moveClock(`${addDays(payoutDay, -1)} 23:59:59`);
    expect((await members[place].call('getMe')).walletBalance).toBe(0);
    await server.moveClock(payoutDay);
    expect((await members[place].call('getMe')).walletBalance).toBe(1_000_000);
  }

  expect((await members[0].call('getStage', { params })).status).toBe('completed');
  for (const [place, member] of members.entries()) {
    const deposits = await depositsOf(member);
    expect(deposits.map(({ status }) => status)).toEqual(Array(10).fill('confirmed'));
    const paidIn = sum(deposits.map(({ paid }) => paid));
    expect(1_000_000 - paidIn).toBe(stage.positions[place].netResult);
    await member.call('withdraw', { body: { amount: '₩1,000,000' } });
    expect((await member.call('listWalletHistory')).items).toMatchObject([
      { type: 'withdraw', amount: -1_000_000, balanceAfter: 0, stageName: null },
      { type: 'payout', amount: 1_000_000, balanceAfter: 1_000_000, stageName: stage.name },
    ]);
  }
  expect(await server.operator.call('getBooks')).toEqual({
    balanced: true,
    fundBalance: 100_000,
    fundExposure: 0,
    fundCovering: 0,
    bank: { inBooks: 100_000, atBank: 100_000, inFlight: 0, agrees: true },
  });
  await members[0].call('deleteAccount');
});

test('a member hears of the transfer, its confirmation and the payout', async () => {
  const server = await ownServer({ now: '2027-02-12 10:00' });
  const { members } = await runningStage(server, { startMonth: '2027-03-01' });
  const socket = await openSocket(members[0]);

  await sendTransfer(server, members[0], 103_000);
  await socket.next('deposit:update');
  await server.moveClock('2027-02-15');
  await socket.next('deposit:update');
  await server.moveClock('2027-03-10');
  await socket.next('deposit:update');

  expect((await members[0].call('listNotices')).items.slice(0, 3)).toMatchObject([
    { kind: 'payout_paid', amount: 300_000 },
    { kind: 'deposit_confirmed', amount: 103_000, day: '2027-03-05' },
    { kind: 'transfer_received', amount: 103_000 },
  ]);
});
