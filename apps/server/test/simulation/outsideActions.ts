import { addDays, DAY_MS, dueTime, HOUR_MS, startOfDay } from '@group-savings/core';
import { expect } from 'vitest';

import { takeTransfer } from '../../src/sandbox/bank/incoming';
import { postNotice, reverseTransfer } from '../support/money';

import { Refused } from './world';
import type { Actions, World } from './world';

const reason = 'Simulated';
const UNMATCHED = `select id from transfers where state = 'unmatched' order by serial`;

// To the server a time-out is the same as `down`, and it would make a run depend on the real clock.
const BANK_FAULTS = ['none', 'none', 'none', 'down', 'lost_reply', 'refuse', 'late'];

function passTime({ server, dice }: World) {
  const { clock } = server.services;
  const day = addDays(clock.today(), dice.between(1, 3));
  const soon = new Date(clock.now().getTime() + dice.between(1, 30 * HOUR_MS));
  const now = dice.pick([soon, soon, startOfDay(day), dueTime(day)]).toISOString();
  return server.operator.call('moveClock', { body: { now } });
}

function notifyLate(world: World) {
  const { server, dice } = world;
  const madeAt = new Date(server.services.clock.now().getTime() - dice.between(1, 12 * DAY_MS));
  return world.transfer(world.generousAccount(), dice.between(1, 300_000), madeAt.toISOString());
}

async function repeatNotice(world: World) {
  const { status } = await postNotice(world.server, { kind: 'transfer', ...world.pastTransfer() });
  expect(status).toBe(204);
  throw new Refused('already known');
}

async function signBadly(world: World) {
  const notice = { kind: 'reversal', ...world.pastTransfer() };
  expect((await postNotice(world.server, notice, 'another secret')).status).toBe(401);
  throw new Refused('unauthorized');
}

async function reverseBeforeNotice({ server, members, dice }: World) {
  const transfer = {
    virtualAccountNo: dice.pick(members).user.virtualAccountNo!,
    amount: dice.between(1, 400_000),
    transferredAt: server.services.clock.now(),
  };
  const transferId = await takeTransfer(server.services.db, transfer);
  await reverseTransfer(server, { transferId });
  await postNotice(server, { kind: 'transfer', transferId, ...transfer });
}

function operate(route, candidates: string) {
  return async (world: World) => {
    const { id } = await world.anyOf(candidates);
    const body = { reason, memberId: world.dice.pick(world.members).id };
    await world.attempt(world.server.operator, route, { params: { id }, body });
  };
}

function changeHoliday({ server: { operator, services }, dice }: World) {
  const day = addDays(services.clock.today(), dice.between(0, 4));
  if (dice.oneIn(2)) return operator.call('addHoliday', { body: { day, reason } });
  return operator.call('removeHoliday', { params: { day }, body: { reason } });
}

const LATELY_PAID = `select id from deposits where paid > 0 order by confirms_at desc, ordinal limit 3`;
const LONGEST_UNPAID = `select id from deposits where received_at is null order by due_on, ordinal limit 6`;

/** What the calendar, the bank and the operator do. */
export const outsideActions: Actions = {
  passTime: [16, passTime],
  notifyLate: [5, notifyLate],
  repeatNotice: [2, repeatNotice],
  signBadly: [1, signBadly],
  reverse: [3, async (world) => reverseTransfer(world.server, world.pastTransfer())],
  reverseBeforeNotice: [1, reverseBeforeNotice],
  payUnknownAccount: [2, (world) => world.transfer('1234567890', world.dice.between(1, 200_000))],
  setBankFault: [4, ({ server, dice }) => server.setFault('bank', dice.pick(BANK_FAULTS))],
  assignTransfer: [1, operate('assignTransfer', UNMATCHED)],
  returnTransfer: [1, operate('returnTransfer', UNMATCHED)],
  confirmByHand: [2, operate('confirmDeposit', LATELY_PAID)],
  waiveInterest: [2, operate('waiveInterest', LONGEST_UNPAID)],
  changeHoliday: [2, changeHoliday],
};
