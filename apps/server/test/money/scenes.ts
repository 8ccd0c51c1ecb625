import { expect } from 'vitest';

import { koreaTime, ownServer } from '../support';
import type { Actor, Scene } from '../support';
import { depositsOf, sendTransfer } from '../support/money';
import { runningStage } from '../support/stages';

type Options = Parameters<typeof ownServer>[0];

export const MARCH = '2027-03-01';
export const because = { reason: 'Checked with the bank' };
export const iso = (time: string) => new Date(koreaTime(time)).toISOString();

/**
 * Three deposits of 100,000, the first with a fee of 3,000, due on 5 March (a Friday), 5 April and
 * 5 May. They pay out on 10 March, 8 April and 10 May.
 */
export async function marchStage(options?: Options) {
  const server = await ownServer({ now: '2027-02-14 10:00', ...options });
  const { stage, members } = await runningStage(server, { startMonth: MARCH });
  const [first, second, third] = members;
  const moneyOf = (member: Actor) => member.call('getStageMoney', { params: { id: stage.id } });
  return { server, stage, members, first, second, third, moneyOf };
}

/** On 10 March, when the first member alone has paid nothing: 103,250 owed and 300,000 held. */
export async function firstPayoutHeld(options?: Options) {
  const scene = await marchStage(options);
  await sendTransfer(scene.server, scene.second, 303_000);
  await sendTransfer(scene.server, scene.third, 303_000);
  await scene.server.moveClock('2027-03-10 10:00');
  return scene;
}

/** On 10 March, when the first member has paid for March and has 300,000 in the wallet. */
export async function firstPayoutMade(options?: Options) {
  const scene = await marchStage(options);
  for (const member of scene.members) await sendTransfer(scene.server, member, 103_000);
  await scene.server.moveClock('2027-03-10 10:00');
  return scene;
}

export const firstDeposit = async (member: Actor) => (await depositsOf(member))[0];

export async function expectSoundBooks({ operator }: Scene, figures = {}) {
  const books = await operator.call('getBooks');
  expect(books).toMatchObject({ balanced: true, bank: { agrees: true } });
  expect(books).toMatchObject(figures);
}
