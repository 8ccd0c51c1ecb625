import { describe, expect, it } from 'vitest';

import { hasPostgres, sharedServer } from '../support';
import { joining, joinStage, recruitingStage } from '../support/stages';

describe.runIf(hasPostgres)('races on PostgreSQL', () => {
  const server = sharedServer({ postgres: true });

  async function stagesOf(count: number, terms = {}) {
    const creator = await server.newMember();
    return Promise.all(
      Array.from({ length: count }, () => recruitingStage(server, { ...terms, creator }))
    );
  }

  /** How many requests ended in each refusal or stage status. */
  async function outcomes(requests) {
    const counts = {};
    for (const { body } of await Promise.all(requests)) {
      const outcome = body.code ?? body.status ?? 'done';
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
  }

  const ask = (member, stage, position) => member.send('joinStage', joining(stage, position));

  it('give one position to one of twelve members', async () => {
    const [[stage], members] = await Promise.all([stagesOf(1), server.newMembers(12)]);
    expect(await outcomes(members.map((member) => ask(member, stage, 1)))).toEqual({
      recruiting: 1,
      position_taken: 11,
    });
  });

  it('give a member one third position out of eight', async () => {
    const [first, second, ...rest] = await stagesOf(10);
    const member = await server.newMember();
    for (const stage of [first, second]) await joinStage(member, stage, 1);
    expect(await outcomes(rest.map((stage) => ask(member, stage, 1)))).toEqual({
      recruiting: 1,
      position_limit: 7,
    });
  });

  it('start each stage once when the same members fill three together', async () => {
    const [stages, members] = await Promise.all([stagesOf(3, { months: 6 }), server.newMembers(6)]);
    const requests = members.flatMap((member, place) =>
      stages.map((stage) => ask(member, stage, place + 1))
    );
    expect(await outcomes(requests)).toEqual({ recruiting: 15, running: 3 });
    expect((await members[0].call('listMyDeposits')).items).toHaveLength(18);
  });

  it.each([
    ['leaveStage', { recruiting: 2 }, { running: 1, stage_started: 1 }],
    ['deleteAccount', { recruiting: 1, done: 1 }, { running: 1, deletion_refused: 1 }],
  ])('never start a stage with a member who is gone by %s', async (exit, ...allowed) => {
    for (const stage of await stagesOf(3)) {
      const [leaver, stayer, last] = await server.newMembers(3);
      await joinStage(leaver, stage, 1);
      await joinStage(stayer, stage, 2);
      await last.call('getMe');
      expect(allowed).toContainEqual(
        await outcomes([ask(last, stage, 3), leaver.send(exit, { params: stage })])
      );
    }
  });
});
