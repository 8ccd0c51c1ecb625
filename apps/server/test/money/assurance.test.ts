import { expect, test } from 'vitest';

import { sendTransfer } from '../support/money';
import { joining, recruitingStage, runningStage } from '../support/stages';

import {
  expectSoundBooks,
  firstDeposit,
  firstPayoutHeld,
  firstPayoutMade,
  iso,
  MARCH,
  marchStage,
} from './scenes';

test('the fund covers whatever is missing, even when that takes it below zero', async () => {
  const { server, first, second, third, moneyOf } = await marchStage();
  await sendTransfer(server, first, 103_000);
  await sendTransfer(server, second, 100_000);
  await sendTransfer(server, third, 60_000);
  await server.moveClock('2027-03-09 23:59');
  expect((await moneyOf(first)).currentRound.members).toEqual([
    { position: 1, nickname: 'Saver 1', status: 'confirmed' },
    { position: 2, nickname: 'Saver 2', status: 'overdue' },
    { position: 3, nickname: 'Saver 3', status: 'overdue' },
  ]);

  await server.moveClock('2027-03-10');
  expect((await first.call('getMe')).walletBalance).toBe(300_000);
  expect([await firstDeposit(second), await firstDeposit(third)]).toMatchObject([
    { status: 'covered', coveredAmount: 0, outstanding: 3000 },
    { status: 'covered', coveredAmount: 40_000, outstanding: 43_100 },
  ]);
  const fund = { fundBalance: -37_000, fundCovering: 40_000, fundExposure: 200_000 };
  await expectSoundBooks(server, fund);
});

test('a held payout is released when the repayment by transfer is confirmed', async () => {
  const { server, first, moneyOf } = await firstPayoutHeld();
  const another = joining(await recruitingStage(server), 1);
  const { payoff, heldPayouts } = await first.call('getArrears');
  expect(heldPayouts).toMatchObject([{ amount: 300_000 }]);
  expect(payoff[2]).toEqual({ day: '2027-03-12', amount: 103_350 });
  expect((await moneyOf(first)).payout).toMatchObject({ status: 'held', holdReason: 'arrears' });
  expect((await first.call('listNotices')).items.slice(0, 2)).toMatchObject([
    { kind: 'payout_held', amount: 300_000 },
    { kind: 'deposit_covered', amount: 100_000 },
  ]);

  await server.moveClock('2027-03-12 15:00');
  await sendTransfer(server, first, 103_350);
  await server.moveClock('2027-03-14 23:59');
  expect(await first.call('getArrears')).toMatchObject({
    arrears: 0,
    repaymentConfirmsAt: iso('2027-03-15'),
    walletBalance: 0,
  });
  expect((await moneyOf(first)).payout.holdReason).toBe('repayment_pending');
  expect((await first.refusal('joinStage', another)).code).toBe('in_arrears');

  await server.moveClock('2027-03-15');
  expect(await first.call('getArrears')).toMatchObject({
    walletBalance: 300_000,
    covers: [{ status: 'confirmed', coveredAt: iso('2027-03-10'), lateInterest: 350 }],
  });
  await first.call('joinStage', another);
  await expectSoundBooks(server, { fundBalance: 9350 });
});

test('a repayment from the held payout counts at once', async () => {
  const { server, first, moneyOf } = await firstPayoutHeld();
  const repaying = (amount?: number) => ({ body: { source: 'held_payout' as const, amount } });
  const fromWallet = await first.refusal('repayArrears', { body: { source: 'wallet' } });
  expect(fromWallet.code).toBe('insufficient_balance');
  expect((await first.refusal('repayArrears', repaying(103_251))).code).toBe('more_than_owed');

  await first.call('repayArrears', { ...repaying(3000), key: 'part' });
  await first.call('repayArrears', { ...repaying(3000), key: 'part' });
  expect((await moneyOf(first)).payout).toMatchObject({ status: 'held', heldAmount: 297_000 });
  expect(await first.call('repayArrears', repaying())).toEqual({ repaid: 100_250, arrears: 0 });

  expect((await moneyOf(first)).payout).toMatchObject({
    status: 'paid',
    setAgainstArrears: 103_250,
  });
  expect((await first.call('getMe')).walletBalance).toBe(196_750);
  expect((await firstDeposit(first)).status).toBe('confirmed');
  expect((await first.refusal('repayArrears', repaying())).code).toBe('nothing_owed');
  await expectSoundBooks(server, { fundBalance: 9250 });
});

test('a wallet keeps back the arrears, and can repay them', async () => {
  const { server, first } = await firstPayoutMade();
  await server.moveClock('2027-04-06 10:00');
  expect(await first.call('getWallet')).toMatchObject({ available: 199_950, pointsToday: 60 });
  expect(await first.refusal('withdraw', { body: { amount: 199_951 } })).toMatchObject({
    code: 'kept_for_arrears',
    details: { available: '₩199,950' },
  });
  await first.call('withdraw', { body: { amount: 199_950 } });
  await first.call('repayArrears', { body: { source: 'wallet' } });
  expect(await first.call('getMe')).toMatchObject({ arrears: 0, walletBalance: 0 });
  const [latest] = (await first.call('listWalletHistory')).items;
  expect(latest).toMatchObject({ type: 'repayment', amount: -100_050 });
});

test('arrears in one stage hold the payout of another', async () => {
  const { server, first, moneyOf } = await marchStage();
  await runningStage(server, { members: [first], startMonth: MARCH, dueDay: 9 });
  await sendTransfer(server, first, 103_000);
  await server.moveClock('2027-03-10');
  expect((await firstDeposit(first)).status).toBe('confirmed');
  expect((await moneyOf(first)).payout.status).toBe('held');
});

test('a payout still held at the end is set against the arrears, which outlive the stage', async () => {
  const { server, stage, first, second, third } = await marchStage();
  await sendTransfer(server, second, 303_000);
  await sendTransfer(server, third, 203_000);
  await server.moveClock('2027-05-10');

  expect((await first.call('getStage', { params: { id: stage.id } })).status).toBe('completed');
  expect(await third.call('getMe')).toMatchObject({ arrears: 0, walletBalance: 199_750 });
  const interest = 50 * (66 + 35 + 5);
  expect(await first.call('getArrears')).toMatchObject({
    arrears: 303_000 + interest - 300_000,
    walletBalance: 0,
    heldPayouts: [],
  });
  const [news] = (await first.call('listNotices')).items;
  expect(news).toMatchObject({ kind: 'payout_set_off', amount: 300_000 });
  await expectSoundBooks(server);
});
