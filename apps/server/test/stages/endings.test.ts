import { expect, it } from 'vitest';

import { ownServer } from '../support';
import { sendTransfer } from '../support/money';
import { joining, joinStage, PLAIN_STAGE, recruitingStage, runningStage } from '../support/stages';

const noticesOf = async (member, kind) =>
  (await member.call('listNotices')).items.filter((notice) => notice.kind === kind);

it('cancels stages that are not running at 00:00, 14 days before their month', async () => {
  const server = await ownServer({ now: '2027-02-14 23:59:59' });
  const [creator, member] = await server.newMembers(2);
  const startMonth = '2027-03-01';
  await creator.call('createStage', { body: { ...PLAIN_STAGE, startMonth } });
  const unfilled = await recruitingStage(server, { creator, startMonth });
  const later = await recruitingStage(server, { creator, startMonth: '2027-04-01' });
  await joinStage(member, unfilled, 1);

  await server.moveClock('2027-02-15');
  const cancelled = { status: 'cancelled', cancelCause: 'unfilled' };
  expect((await creator.call('listMyStages')).items).toMatchObject([
    { status: 'recruiting' },
    cancelled,
    cancelled,
  ]);
  expect((await member.call('listStages')).items).toMatchObject([{ id: later.id }]);
  expect(await noticesOf(member, 'stage_cancelled')).toHaveLength(1);
  expect((await creator.refusal('joinStage', joining(unfilled, 2))).code).toBe('not_recruiting');
});

it('completes a stage on its last payout day, and a debt outlives it', async () => {
  const server = await ownServer({ now: '2027-01-17 10:00' });
  const { stage, members } = await runningStage(server, { startMonth: '2027-02-01' });
  const [punctual, lapsed, absent] = members;
  const read = () => punctual.call('getStage', { params: stage });
  await sendTransfer(server, punctual, 303_000);
  await sendTransfer(server, lapsed, 203_000);

  await server.moveClock('2027-04-07 23:59:59');
  expect((await read()).status).toBe('running');
  await server.moveClock('2027-04-08');
  expect(await read()).toMatchObject({
    status: 'completed',
    positions: [3, 2, 0].map((onTime) => ({ record: { onTime, total: 3 } })),
  });
  await server.moveClock('2027-04-09');
  expect(await noticesOf(absent, 'stage_completed')).toHaveLength(1);

  expect((await lapsed.refusal('joinStage', joining(stage, 1))).code).toBe('in_arrears');
  const body = { ...PLAIN_STAGE, creatorPosition: 1 };
  expect((await lapsed.refusal('createStage', { body })).code).toBe('in_arrears');
});
