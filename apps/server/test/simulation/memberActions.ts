import { randomUUID } from 'node:crypto';

import { earliestStartMonth, REPAYMENT_SOURCES } from '@group-savings/core';
import { expect } from 'vitest';

import { joining, recruitingStage } from '../support/stages';

import type { Actions, World } from './world';

const holding = (kind: string) =>
  `select owner from ledger_accounts where kind = '${kind}' and balance > 0`;

const owingBy = ({ server }: World, daysAhead: number) => `
  select member_id from deposits
  where received_at is null and due_on < date '${server.services.clock.today()}' + ${daysAhead}`;

const recruitingPositions = (which: string) => `
  select stage_id as id, index, member_id from positions join stages on stages.id = stage_id
  where status = 'recruiting' and member_id ${which} order by serial, index limit 6`;

async function createStage({ server, members, dice }: World) {
  await recruitingStage(server, {
    creator: dice.pick(members),
    months: dice.between(3, 6),
    payout: dice.between(10, 200) * 10_000,
    annualRate: dice.between(0, 30) / 200,
    dueDay: dice.pick([5, 5, 25, dice.between(1, 28)]),
    startMonth: earliestStartMonth(server.services.clock.today()),
  });
}

async function join(world: World) {
  const { id, index } = await world.anyOf(recruitingPositions('is null'));
  await world.attempt(world.dice.pick(world.members), 'joinStage', joining({ id }, index));
}

async function leave(world: World) {
  const taken = await world.anyOf(recruitingPositions('is not null'));
  const member = world.members.find(({ id }) => id === taken.member_id)!;
  await world.attempt(member, 'leaveStage', { params: { id: taken.id } });
}

async function payAsShown(world: World) {
  const member = await world.likely(owingBy(world, 10));
  const next = await world.anyOf(`select stage_id from deposits
    where member_id = '${member.id}' and received_at is null order by due_on, ordinal limit 2`);
  const params = { id: next.stage_id };
  const { toSend } = await member.call('getStageMoney', { params });
  if (toSend!.amount === 0) return;
  await world.transfer(member.user.virtualAccountNo!, toSend!.amount);
  const after = (await member.call('getStageMoney', { params })).toSend;
  expect(after?.dueAt === toSend!.dueAt ? after.amount : 0, 'the amount shown is enough').toBe(0);
}

async function payArrears(world: World) {
  const member = await world.likely(
    `${owingBy(world, 0)} union select member_id from credit_refunds where shortfall > 0`
  );
  const { arrears, payoff } = await member.call('getArrears');
  expect(payoff[0].amount, "today's payoff is the arrears").toBe(arrears);
  if (arrears === 0) return;
  await world.transfer(member.user.virtualAccountNo!, arrears);
  const after = await member.call('getMe');
  expect(after, 'the payoff is exact').toMatchObject({ arrears: 0, prepaidCredit: 0 });
}

async function payWrongAmount(world: World) {
  const { dice } = world;
  const amount = dice.between(1, dice.pick([100, 50_000, 400_000]));
  await world.transfer(world.generousAccount(), amount);
}

async function withdraw(world: World) {
  const { dice } = world;
  const member = await world.likely(holding('wallet'));
  const { balance, available } = await member.call('getWallet');
  const amount = dice.pick([available || 1, available + 1, dice.between(0, balance >> 2) + 1]);
  const request = { body: { amount }, key: randomUUID() };
  const first = await world.attempt(member, 'withdraw', request);
  expect(amount, 'arrears stay in the wallet').toBeLessThanOrEqual(available);
  if (dice.oneIn(3)) expect(await member.call('withdraw', request), 'a retry').toEqual(first);
}

async function refundCredit(world: World) {
  const member = await world.likely(holding('prepaid'));
  const amount = world.dice.pick([undefined, world.dice.between(1, 100_000)]);
  await world.attempt(member, 'refundPrepaidCredit', { body: { amount } });
}

async function repay(world: World) {
  const source = world.dice.pick(REPAYMENT_SOURCES);
  const member = await world.likely(`${holding(source)} intersect ${owingBy(world, 0)}`);
  const amount = world.dice.pick([undefined, world.dice.between(1, 100_000)]);
  const { arrears } = await world.attempt(member, 'repayArrears', { body: { source, amount } });
  expect((await member.call('getMe')).arrears, 'a repayment counts at once').toBe(arrears);
}

export const memberActions: Actions = {
  createStage: [3, createStage],
  join: [14, join],
  leave: [1, leave],
  payAsShown: [5, payAsShown],
  payArrears: [2, payArrears],
  payWrongAmount: [8, payWrongAmount],
  withdraw: [7, withdraw],
  refundCredit: [6, refundCredit],
  repay: [5, repay],
};
