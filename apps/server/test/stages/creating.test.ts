import { beforeAll, describe, expect, it } from 'vitest';

import { sharedServer } from '../support';
import { joining, joinStage, PLAIN_STAGE, recruitingStage } from '../support/stages';

const server = sharedServer({ now: '2027-02-01 10:00' });
let creator;
beforeAll(async () => void (creator = await server.newMember('Creator')));

const create = (terms = {}, key?) =>
  creator.call('createStage', { body: { ...PLAIN_STAGE, ...terms }, key });

describe('creating a stage', () => {
  it('gives the whole table, with defaults for what was left out', async () => {
    const stage = await create({ months: 10, payout: 1_000_000, annualRate: 0.06 });
    expect(stage).toMatchObject({
      name: '100만 원 · 10개월',
      status: 'pending_review',
      startMonth: '2027-03-01',
      assuranceFeeRate: 0.01,
      freePositions: 10,
      recruitingClosesAt: '2027-02-14T15:00:00.000Z',
    });
    expect(stage.positions[0]).toMatchObject({
      monthlyDeposit: 102_250,
      netResult: -32_500,
      audience: 'quick',
      payoutDay: '2027-03-10',
      nickname: null,
    });
    expect(stage.positions[9]).toMatchObject({ monthlyDeposit: 97_750, payoutMonth: '2027-12-01' });
  });

  it('reads input as people type it', async () => {
    const typed = {
      payout: '₩1,000,000',
      startMonth: '2027년 4월',
      name: ' 여름  여행 '.normalize('NFD'),
    };
    expect(await create({ ...typed, annualRate: 0.05 + 0.1 })).toMatchObject({
      payout: 1_000_000,
      startMonth: '2027-04-01',
      name: '여름 여행',
      annualRate: 0.15,
    });
  });

  it.each([
    ['months', [2, 25, 3.5]],
    ['payout', [90_000, 10_010_000, 105_000, '1.000.000']],
    ['annualRate', [-0.01, 0.1501, 6, 0.06005]],
    ['dueDay', [0, 29]],
    ['creatorPosition', [0, 4]],
    ['startMonth', ['2027-02-01', '2028-03-01', '2027-03-15', 'March']],
    ['name', ['가'.repeat(41)]],
  ])('refuses a bad %s by name', async (field, values) => {
    for (const value of values) {
      const { status, fields } = await creator.refusal('createStage', {
        body: { ...PLAIN_STAGE, [field]: value },
      });
      expect([value, status, Object.keys(fields)]).toEqual([value, 400, [field]]);
    }
  });

  it('needs a verified member', async () => {
    const account = await server.newAccount();
    expect((await account.refusal('createStage', { body: PLAIN_STAGE })).code).toBe('not_verified');
  });

  it('makes one stage of a repeated request', async () => {
    expect((await create({}, 'once')).id).toBe((await create({}, 'once')).id);
  });

  it('counts positions under review towards the limit, and keeps no refused stage', async () => {
    const member = await server.newMember();
    const body = { ...PLAIN_STAGE, creatorPosition: 2 };
    for (let made = 0; made < 3; made += 1) await member.call('createStage', { body });
    expect((await member.refusal('createStage', { body })).code).toBe('position_limit');
    expect((await member.call('listMyStages')).items).toHaveLength(3);
  });
});

describe('review', () => {
  it('flags a stage over the rate cap, and approves it once', async () => {
    const [dear, fair] = [await create({ annualRate: 0.15 }), await create()];
    const { items } = await server.operator.call('listStagesByStatus');
    expect(items.slice(-2)).toMatchObject([
      { id: dear.id, overRateCap: true },
      { id: fair.id, overRateCap: false },
    ]);

    expect((await creator.refusal('joinStage', joining(fair, 1))).code).toBe('not_recruiting');
    expect((await server.operator.call('approveStage', { params: fair })).status).toBe(
      'recruiting'
    );
    expect((await server.operator.refusal('approveStage', { params: fair })).code).toBe(
      'not_under_review'
    );
  });

  it('tells the reason for a rejection to the creator and no other member', async () => {
    const params = await create();
    await server.operator.call('rejectStage', { params, body: { reason: 'Rename it.' } });
    const rejected = { status: 'cancelled', cancelCause: 'rejected' };
    expect(await creator.call('getStage', { params })).toMatchObject({
      ...rejected,
      rejectionReason: 'Rename it.',
    });
    const other = await server.newMember();
    expect(await other.call('getStage', { params })).toMatchObject({
      ...rejected,
      rejectionReason: null,
    });
    expect((await creator.call('listNotices')).items[0].kind).toBe('stage_rejected');
  });
});

it('lets only its creator withdraw a stage, and only while nobody else is in it', async () => {
  const params = await recruitingStage(server, { creator });
  const member = await server.newMember();
  await joinStage(member, params, 1);
  expect((await member.refusal('cancelStage', { params })).status).toBe(403);
  expect((await creator.refusal('cancelStage', { params })).code).toBe('stage_has_members');
  await member.call('leaveStage', { params });
  expect((await creator.call('cancelStage', { params })).cancelCause).toBe('withdrawn');
});
