import { describe, expect, test } from 'vitest';

import { inspect } from '../simulation/invariants';
import { hasPostgres, ownServer } from '../support';
import { depositsOf, reverseTransfer, sendTransfer } from '../support/money';

import { because, firstPayoutHeld, firstPayoutMade, marchStage } from './scenes';

const atOnce = <Result>(count: number, act: (turn: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => act(turn)));

const statusesOf = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();
const ONE_WINNER = [200, ...Array(7).fill(409)];

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  const postgres = true;

  test('a race for one wallet or one credit has one winner', async () => {
    const { server, first } = await firstPayoutMade({ postgres });
    await sendTransfer(server, first, 150_000, { at: '2027-03-08' });
    const twins = await atOnce(8, () => first.call('withdraw', { key: 'k', body: { amount: 1 } }));
    expect(new Set(twins.map(({ id }) => id)).size).toBe(1);

    const [withdrawals, refunds] = await Promise.all([
      atOnce(8, () => first.send('withdraw', { body: { amount: 200_000 } })),
      atOnce(8, () => first.send('refundPrepaidCredit', { body: { amount: 30_000 } })),
      atOnce(4, () => server.jobs.runDue()),
    ]);
    expect([withdrawals, refunds].map(statusesOf)).toEqual([ONE_WINNER, ONE_WINNER]);
    expect(await first.call('getMe')).toMatchObject({
      walletBalance: 99_999,
      prepaidCredit: 20_000,
    });
    expect((await inspect(server)).broken).toEqual([]);
  });

  test('arrears are repaid once', async () => {
    const { first } = await firstPayoutHeld({ postgres });
    const repay = () => first.send('repayArrears', { body: { source: 'held_payout' } });
    expect(statusesOf(await atOnce(8, repay))).toEqual(ONE_WINNER);
    expect(await first.call('getMe')).toMatchObject({ walletBalance: 196_750, prepaidCredit: 0 });
  });

  test('notices that arrive together each count once', async () => {
    const { server, first } = await marchStage({ postgres });
    await atOnce(16, (turn) => sendTransfer(server, first, 30_000, { transferId: `${turn % 4}` }));
    expect((await depositsOf(first))[0].outstanding).toBe(0);
    expect((await first.call('getMe')).prepaidCredit).toBe(17_000);
  });

  test('transfers, reversals and a new holiday during the payout lose nothing', async () => {
    const { server, members } = await marchStage({ postgres });
    await server.moveClock('2027-03-05 23:59');
    let running = true;
    const churn = atOnce(6, async (turn) => {
      while (running) {
        await reverseTransfer(server, await sendTransfer(server, members[turn % 3], 70_000));
      }
    });
    await Promise.all([
      server.moveClock('2027-03-11'),
      server.operator.call('addHoliday', { body: { day: '2027-03-12', ...because } }),
    ]).finally(() => (running = false));
    await churn;

    expect((await inspect(server)).broken).toEqual([]);
    expect((await server.operator.call('getBooks')).fundBalance).toBe(-300_000);
  });

  test('a reversal sent together with its transfer either takes it back or is refused', async () => {
    const { operator, newMember } = await ownServer({ postgres });
    const member = await newMember();
    const { virtualAccountNo } = member.user;
    let kept = 0;
    for (let round = 0; round < 20; round += 1) {
      const transferId = `together-${round}`;
      const [, reversal] = await Promise.all([
        operator.request('POST', '/sandbox/transfers', { virtualAccountNo, amount: 1, transferId }),
        operator.send('reverseTransfer', { params: { transferId } }),
      ]);
      if (reversal.status === 404) kept += 1;
    }
    expect((await member.call('getMe')).prepaidCredit).toBe(kept);
  });
});
