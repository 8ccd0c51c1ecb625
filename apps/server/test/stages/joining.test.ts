import { expect, it } from 'vitest';

import { sharedServer } from '../support';
import { joining, joinStage, PLAIN_STAGE, recruitingStage, runningStage } from '../support/stages';

const server = sharedServer();

const refusalOf = async (member, stage, position) =>
  (await member.refusal('joinStage', joining(stage, position))).code;

it('starts a stage with its last position, after which nobody leaves', async () => {
  const { stage, members } = await runningStage(server);
  expect(stage).toMatchObject({ status: 'running', freePositions: 0 });
  expect((await members[0].call('listMyDeposits')).items).toHaveLength(3);
  expect((await members[1].call('listNotices')).items).toMatchObject([{ kind: 'stage_started' }]);
  expect((await members[0].refusal('leaveStage', { params: stage })).code).toBe('stage_started');
});

it('needs consent, and keeps the terms agreed to even after the member leaves', async () => {
  const params = await recruitingStage(server, {
    months: 10,
    payout: 1_000_000,
    annualRate: 0.06,
    startMonth: '2027-03-01',
  });
  const member = await server.newMember();
  for (const body of [
    { position: 1 },
    { position: 1, consent: false },
    { position: 11, consent: true },
  ]) {
    expect((await member.refusal('joinStage', { params, body })).status).toBe(400);
  }

  await joinStage(member, params, 1);
  expect((await member.call('leaveStage', { params })).freePositions).toBe(10);
  expect((await member.refusal('leaveStage', { params })).code).toBe('not_joined');
  expect((await member.call('getStageConsent', { params })).terms).toMatchObject({
    firstPayment: 112_250,
    firstDueOn: '2027-03-05',
    monthlyDeposit: 102_250,
    payout: 1_000_000,
    payoutDay: '2027-03-10',
    netResult: -32_500,
    dailyLateRate: 0.0005,
  });
});

it('refuses in the documented order', async () => {
  const [busy, other] = await server.newMembers(2);
  const underReview = (creator) =>
    creator.call('createStage', { body: { ...PLAIN_STAGE, creatorPosition: 1 } });
  const [own] = await Promise.all([busy, busy, busy].map(underReview));
  const others = await underReview(other);

  expect(await refusalOf(await server.newAccount(), own, 1)).toBe('not_verified');
  expect(await refusalOf(busy, own, 1)).toBe('already_joined');
  expect(await refusalOf(busy, others, 1)).toBe('position_limit');
  expect(await refusalOf(other, own, 1)).toBe('position_taken');
  expect(await refusalOf(other, own, 2)).toBe('not_recruiting');
});

it('holds a member to the exposure limit over all positions, while one is set', async () => {
  const setLimit = (limit) =>
    server.operator.call('setExposureLimit', { body: { limit, reason: 'Risk' } });
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => recruitingStage(server)));
  const member = await server.newMember();
  await setLimit(300_000);
  await joinStage(member, first, 1);
  expect(await member.refusal('joinStage', joining(second, 1))).toMatchObject({
    code: 'exposure_limit',
    details: { exposure: '₩400,000', limit: '₩300,000' },
  });
  await joinStage(member, second, 2);
  await setLimit(null);
  expect((await joinStage(member, third, 1)).freePositions).toBe(2);
});

it('shows others a holder’s nickname and nothing personal', async () => {
  const [holder, onlooker] = await server.newMembers(2);
  const params = await recruitingStage(server, { creator: holder, creatorPosition: 2 });
  const shown = JSON.stringify([
    await onlooker.call('getStage', { params }),
    await onlooker.call('listStages'),
  ]);
  const { nickname, name, email, virtualAccountNo, bankAccount } = holder.user;
  expect(shown).toContain(nickname);
  for (const detail of [name, email, virtualAccountNo, bankAccount.number])
    expect(shown).not.toContain(detail);
});

it('pages through a member’s stages: running, then forming, then past', async () => {
  const creator = await server.newMember();
  await runningStage(server, { members: [creator] });
  await joinStage(creator, await recruitingStage(server), 3);
  await creator.call('cancelStage', { params: await recruitingStage(server, { creator }) });

  const first = await creator.call('listMyStages', { query: { limit: 2 } });
  const rest = await creator.call('listMyStages', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items]).toMatchObject([
    { status: 'running', myPosition: { index: 1 } },
    { status: 'recruiting', myPosition: { index: 3 } },
    { status: 'cancelled', myPosition: null },
  ]);
});

it('frees the positions of a deleted account, and refuses deletion while one runs', async () => {
  const { members } = await runningStage(server);
  expect((await members[0].refusal('deleteAccount')).details).toEqual({
    obstacles: ['running_position'],
  });

  const leaver = await server.newMember();
  const joined = await joinStage(leaver, await recruitingStage(server, { name: 'Left behind' }), 1);
  const own = await recruitingStage(server, { creator: leaver, name: 'Left alone' });
  await leaver.call('deleteAccount');
  const { items } = await members[0].call('listStages', {
    query: { audience: 'quick', search: 'Left' },
  });
  expect(items).toMatchObject([{ id: joined.id, freePositions: 3 }]);
  expect((await members[0].call('getStage', { params: own })).status).toBe('cancelled');
});
