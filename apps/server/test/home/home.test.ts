import { homeShape } from '@group-savings/core';
import { describe, expect, test } from 'vitest';

import { gathered } from '../../src/platform';
import { ownServer, sharedServer } from '../support';
import { sendTransfer } from '../support/money';
import { recruitingStage, runningStage } from '../support/stages';

const now = '2027-02-14 10:00';
const startMonth = '2027-03-01';

describe('before any deposit is due', () => {
  const server = sharedServer({ now });

  test('a new member has a virtual account, ₩0 and 0 points', async () => {
    const member = await server.newMember();
    expect(await member.call('getHome')).toMatchObject({
      verified: true,
      virtualAccountNo: member.user.virtualAccountNo,
      walletBalance: 0,
      pointBalance: 0,
      nextDeposit: null,
      thisMonth: { total: 0, paid: 0 },
      checkedIn: false,
      stages: [],
      latestNotices: [],
    });
  });

  test('an unverified account sees its check-in at once', async () => {
    const account = await server.newAccount();
    await account.call('checkIn');
    expect(await account.call('getHome')).toMatchObject({
      verified: false,
      virtualAccountNo: null,
      checkedIn: true,
      pointBalance: 10,
    });
  });

  test('running stages come first, then those only created; one due day is one figure', async () => {
    const member = await server.newMember();
    const created = await recruitingStage(server, { creator: member });
    const first = await runningStage(server, { members: [member], startMonth });
    const second = await runningStage(server, { members: [member], startMonth, payout: 600_000 });

    const home = homeShape.parse(await member.call('getHome'));
    expect(home.stages.map(({ id }) => id)).toEqual([first.stage.id, second.stage.id, created.id]);
    expect(home.nextDeposit).toMatchObject({ dueOn: '2027-03-05', outstanding: 103_000 + 206_000 });
    expect(home.nextDeposit.stageIds).toHaveLength(2);
    expect(home.latestNotices).toHaveLength(3);
    expect(home.latestNotices[0]).toMatchObject({
      kind: 'stage_started',
      stageName: second.stage.name,
    });
  });

  test('requests that arrive together each get their own answer', async () => {
    const members = await server.newMembers(3);
    const callers = [...members, ...members];
    const homes = await Promise.all(callers.map((member) => member.call('getHome')));
    expect(homes.map(({ nickname }) => nickname)).toEqual(callers.map(({ user }) => user.nickname));
  });
});

test('the month adds up all positions, and arrears stand apart from the next deposit', async () => {
  const server = await ownServer({ now });
  const member = await server.newMember();
  await runningStage(server, { members: [member], startMonth });
  const later = await runningStage(server, { members: [member], startMonth, dueDay: 20 });
  await sendTransfer(server, member, 60_000);

  await server.moveClock('2027-03-05 23:59:59');
  expect(await member.call('getHome')).toMatchObject({
    arrears: 0,
    nextDeposit: { dueOn: '2027-03-05', outstanding: 43_000 },
    thisMonth: { total: 206_000, paid: 60_000 },
  });

  await server.moveClock('2027-03-10 09:00');
  expect(await member.call('getHome')).toMatchObject({
    arrears: 43_100,
    heldPayouts: 300_000,
    walletBalance: 0,
    nextDeposit: { dueOn: '2027-03-20', outstanding: 103_000, stageIds: [later.stage.id] },
  });

  await member.call('repayArrears', { body: { source: 'held_payout' } });
  expect(await member.call('getHome')).toMatchObject({
    arrears: 0,
    heldPayouts: 0,
    walletBalance: 256_900,
    thisMonth: { total: 206_000, paid: 103_000 },
  });
});

test('a request never shares a query that began before it arrived', async () => {
  const queries = [];
  const read = gathered(async (keys) => {
    const ordinal = queries.push(keys);
    if (ordinal === 1) expect(await read('a')).toBe(2);
    return new Map(keys.map((key) => [key, ordinal]));
  });

  expect(await Promise.all([read('a'), read('b')])).toEqual([1, 1]);
  expect(queries).toEqual([['a', 'b'], ['a']]);
});
