import { randomUUID } from 'node:crypto';

import { addDays, BOX_ODDS, boxPrize } from '@group-savings/core';
import { describe, expect, test } from 'vitest';

import { accountOf, house, post } from '../../src/ledger';
import { creditWalletPoints } from '../../src/modules/points/walletPoints';
import { hasPostgres, openSocket, sharedServer } from '../support';
import { pointsOf } from '../support/points';

// The tests share a clock that only moves forward, so each keeps to later dates than the last.
const server = sharedServer({ now: '2027-01-11 08:59', postgres: hasPostgres });

const boxesOf = async (member) => (await member.call('listBoxes')).items;
const claim = ({ shareCode }) => ({ body: { shareCode } });

test('check-ins at 08:59 and 09:01 give 10 points in all, and the next Korean day 10 more', async () => {
  const member = await server.newMember();
  expect(await member.call('checkIn')).toMatchObject({ pointBalance: 10, boxGranted: true });
  await server.moveClock('2027-01-11 09:01');
  expect(await member.call('checkIn')).toMatchObject({ pointBalance: 10, earned: 0 });
  await server.moveClock('2027-01-12');
  await Promise.all([member.call('checkIn'), member.call('checkIn'), member.call('checkIn')]);

  expect(await pointsOf(member)).toBe(20);
  expect(await boxesOf(member)).toHaveLength(2);
  expect((await member.call('getAttendance')).dates).toEqual(['2027-01-11', '2027-01-12']);
  expect((await member.call('getAttendance', { query: { month: '2026-12-01' } })).dates).toEqual(
    []
  );
  const [latest] = (await member.call('listPointEntries')).items;
  expect(latest).toMatchObject({ type: 'attendance', delta: 10, balanceAfter: 20 });
});

test('an unverified account checks in, but gets no box', async () => {
  const account = await server.newAccount();
  expect(await account.call('checkIn')).toMatchObject({ pointBalance: 10, boxGranted: false });
  expect(await boxesOf(account)).toEqual([]);
});

test('a wallet of at least 10,000 earns 0.02% each midnight, rounded down, once', async () => {
  const { services } = server;
  const members = await server.newMembers(4);
  const balances = [1_000_000, 14_999, 10_000, 9_999];
  const payout = { from: house('fund'), reason: 'payout', at: services.clock.now() };
  await post(
    services.db,
    members.map(({ id }, index) => ({
      ...payout,
      to: accountOf(id, 'wallet'),
      amount: balances[index],
    }))
  );
  await server.moveClock('2027-01-13');
  await creditWalletPoints(services, '2027-01-13');
  expect(await Promise.all(members.map(pointsOf))).toEqual([200, 2, 2, 0]);
});

test('an event pays once, and only within its dates', async () => {
  const [early, late] = await server.newMembers(2);
  const body = { title: 'Quiz', points: '1,500', firstDay: '2027.1.15', lastDay: '2027-01-16' };
  const params = { id: (await server.operator.call('createEvent', { body })).id };
  expect((await early.refusal('joinEvent', { params })).code).toBe('event_not_open');

  await server.moveClock('2027-01-16 23:59:59');
  const key = randomUUID();
  const joined = await early.call('joinEvent', { params, key });
  expect(await early.call('joinEvent', { params, key })).toEqual(joined);
  expect((await early.refusal('joinEvent', { params })).code).toBe('event_already_joined');
  expect((await early.call('listEvents')).items).toMatchObject([{ joined: true }]);
  expect((await late.call('listEvents')).items).toMatchObject([{ joined: false }]);

  await server.moveClock('2027-01-17');
  expect((await late.refusal('joinEvent', { params })).code).toBe('event_not_open');
  expect((await late.call('listEvents')).items).toEqual([]);
  expect([await pointsOf(early), await pointsOf(late)]).toEqual([1500, 0]);
});

describe('random boxes', () => {
  test('the prizes are drawn at the odds that are shown', () => {
    const prizes = Array.from({ length: 100 }, (_, ticket) => boxPrize(ticket));
    for (const { points, percent } of BOX_ODDS) {
      expect(prizes.filter((prize) => prize === points)).toHaveLength(percent);
    }
  });

  test('a link gives one friend a box, and its opening gives the sharer 50 points', async () => {
    const [sharer, friend, latecomer] = await server.newMembers(3);
    await sharer.call('checkIn');
    const [box] = await boxesOf(sharer);
    const socket = await openSocket(sharer);
    expect((await sharer.refusal('claimBox', claim(box))).code).toBe('own_box');

    const gift = await friend.call('claimBox', claim(box));
    expect(gift).toMatchObject({ sharedFromId: box.id, shareCode: null, prizePoints: null });
    expect(await friend.call('claimBox', claim(box))).toEqual(gift);
    expect((await latecomer.refusal('claimBox', claim(box))).code).toBe('box_claimed');
    expect(await pointsOf(sharer)).toBe(10);

    const params = { id: gift.id };
    expect((await latecomer.refusal('openBox', { params })).status).toBe(404);
    const [opened, again] = await Promise.all([1, 2].map(() => friend.call('openBox', { params })));
    expect(again).toEqual(opened);
    expect([await pointsOf(sharer), await pointsOf(friend)]).toEqual([60, opened.prizePoints]);
    expect(await socket.next('box:opened')).toEqual({
      boxId: box.id,
      nickname: 'Saver 2',
      points: 50,
    });
  });

  test('the eleventh of a day can be neither claimed by one member nor earn one sharer anything', async () => {
    const [sharer, friend, other] = await server.newMembers(3);
    for (let day = 0; day < 12; day += 1) {
      await server.moveClock(addDays('2027-02-01', day));
      await sharer.call('checkIn');
    }
    const [twelfth, eleventh, ...ten] = await boxesOf(sharer);
    const open = (member, { id }) => member.call('openBox', { params: { id } });
    const gifts = await Promise.all(ten.map((box) => friend.call('claimBox', claim(box))));
    expect((await friend.refusal('claimBox', claim(eleventh))).code).toBe('box_claim_limit');
    const extra = await other.call('claimBox', claim(eleventh));
    await Promise.all([open(other, extra), ...gifts.map((gift) => open(friend, gift))]);
    expect(await pointsOf(sharer)).toBe(120 + 500);

    await server.moveClock('2027-02-13');
    await open(friend, await friend.call('claimBox', claim(twelfth)));
    expect(await pointsOf(sharer)).toBe(120 + 550);
  });
});
