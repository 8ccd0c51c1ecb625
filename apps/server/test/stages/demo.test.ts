import { AUDIENCES } from '@group-savings/core';
import { describe, expect, it } from 'vitest';

import { ownServer, sharedServer, signIn } from '../support';
import { joinStage, recruitingStage } from '../support/stages';

describe('demo stages', () => {
  const server = sharedServer({ demo: true });
  const list = async (query = {}) => (await server.operator.call('listStages', { query })).items;

  async function expectChoiceForEveryone() {
    for (const audience of AUDIENCES) expect((await list({ audience })).length).toBeGreaterThan(3);
    expect((await list()).filter(({ freePositions }) => freePositions === 1)).toHaveLength(1);
  }

  it('offer several stages to each audience, and one with a single free position', () =>
    expectChoiceForEveryone());

  it('have the demo member partway through two stages', async () => {
    const member = await signIn(server.url, server.signIns.at(-1)!);
    const { items } = await member.call('listMyStages');
    expect(items.map(({ status }) => status)).toEqual(['running', 'running']);
  });

  it('open again once their recruiting has closed', async () => {
    const before = (await list()).map(({ id }) => id);
    await server.moveClock('2027-01-19');
    expect((await list()).filter(({ id }) => before.includes(id))).toEqual([]);
    await expectChoiceForEveryone();
  });
});

it('fills a stage with demo members around those who joined, without demo data', async () => {
  const server = await ownServer();
  const member = await server.newMember();
  const { id } = await joinStage(member, await recruitingStage(server, { months: 4 }), 2);

  const filled = await server.operator.call('fillStage', { params: { id } });
  expect(filled).toMatchObject({ status: 'running', freePositions: 0 });
  expect(filled.positions[1].memberId).toBe(member.id);
  expect(await server.operator.refusal('fillStage', { params: { id } })).toMatchObject({
    code: 'not_recruiting',
  });
  await server.moveClock('2027-01-12');
  expect((await member.call('listStages')).items).toEqual([]);
});
