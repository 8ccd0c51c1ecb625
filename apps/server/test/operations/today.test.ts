import { expect, it } from 'vitest';

import { ownServer } from '../support';
import { writeToSupport } from '../support/chat';
import { newPost } from '../support/community';
import { memberWithWallet } from '../support/money';
import { buy, newProduct } from '../support/shop';
import { PLAIN_STAGE, runningStage } from '../support/stages';

const queuesOf = (count) => ({
  stages: count,
  transfers: count,
  withdrawals: count,
  refunds: count,
  orders: count,
  posts: count,
  chats: count,
});

it('counts each kind of work until it has been dealt with', async () => {
  const server = await ownServer();
  const { operator } = server;
  const member = await memberWithWallet(server);
  const waiting = async () => (await operator.call('getToday')).waiting;
  expect(await waiting()).toEqual(queuesOf(0));

  const stage = await member.call('createStage', { body: PLAIN_STAGE });
  const stray = await operator.call('sendTransfer', {
    body: { virtualAccountNo: '1234', amount: 500 },
  });
  const product = await newProduct(server);
  const [kept, cancelled] = [await buy(member, product), await buy(member, product)];
  const post = await newPost(await server.newMember());
  await member.call('reportPost', { params: post });
  await writeToSupport(member, 'Hello');
  for (const partner of ['bank', 'cards']) await server.setFault(partner, 'down');
  await member.call('cancelOrder', { params: cancelled });
  await member.call('withdraw', { body: { amount: 1000 } });
  expect(await waiting()).toEqual(queuesOf(1));

  await operator.call('approveStage', { params: stage });
  await operator.call('reverseTransfer', { params: stray });
  await operator.call('shipOrder', { params: kept, body: { trackingNumber: '6012' } });
  await operator.call('hidePost', { params: post, body: { reason: 'Spam' } });
  const [chat] = (await operator.call('listChats')).items;
  await operator.call('answerChat', { params: chat, body: { body: 'Hello', clientId: 'first' } });
  for (const partner of ['bank', 'cards']) await server.setFault(partner, 'none');
  await server.moveClock(`${server.services.clock.today()} 12:00`);
  expect(await waiting()).toEqual(queuesOf(0));
});

it('prices a year of wallet points at what a daily run credits', async () => {
  const server = await ownServer();
  await memberWithWallet(server, 1_000_000);
  expect((await server.operator.call('getToday')).walletPoints).toEqual({
    walletTotal: 1_000_000,
    dailyCost: 200,
    yearlyCost: 73_000,
  });
});

it('shows a daily run that failed, until it has caught up', async () => {
  const server = await ownServer({ env: { LOG_LEVEL: 'silent' } });
  let broken = true;
  server.jobs.add({
    daily: {
      async reminders() {
        if (broken) throw new Error('The disk is full');
      },
    },
  });
  await server.moveClock('2027-01-12 09:00');
  expect(await server.operator.call('getToday')).toMatchObject({
    today: '2027-01-12',
    lastRun: { day: '2027-01-11' },
    faults: [{ job: 'dailyRun', message: expect.stringContaining('The disk is full') }],
  });

  broken = false;
  await server.jobs.runDue();
  expect(await server.operator.call('getToday')).toMatchObject({
    lastRun: { day: '2027-01-12' },
    faults: [],
  });
});

it("offers the sandbox clock the next business day and each running stage's next days", async () => {
  const server = await ownServer();
  const landmarks = async () => (await server.operator.call('getSandbox')).landmarks;
  await runningStage(server, { name: 'First', startMonth: '2027-03-01', dueDay: 22 });
  await runningStage(server, { name: 'Second', startMonth: '2027-03-01' });
  await server.moveClock('2027-02-26 10:00');
  expect(await landmarks()).toMatchObject({
    nextBusinessDay: '2027-03-02',
    stages: [
      { name: 'Second', nextDueDay: '2027-03-05', nextPayoutDay: '2027-03-10' },
      { name: 'First', nextDueDay: '2027-03-22', nextPayoutDay: '2027-03-25' },
    ],
  });

  await server.moveClock('2027-03-05 10:00');
  expect((await landmarks()).stages[0]).toMatchObject({
    nextDueDay: '2027-04-05',
    nextPayoutDay: '2027-03-10',
  });
});
