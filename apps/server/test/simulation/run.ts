import { addDays, daysBetween } from '@group-savings/core';
import { expect } from 'vitest';

import { startTestServer } from '../support';

import { Dice } from './dice';
import { inspect } from './invariants';
import { memberActions } from './memberActions';
import { outsideActions } from './outsideActions';
import { Refused, World } from './world';

const MEMBERS = 10;
const FIRST_DAY = '2027-02-08';
/** Past any run of holidays, so that whatever is pending is confirmed. */
const SETTLING_DAYS = 10;

const actions = { ...memberActions, ...outsideActions };
const lots = Object.entries(actions).flatMap(([name, [weight]]) => Array(weight).fill(name));
/** Gets some stages running, so that even a short run has deposits to work on. */
const OPENING = [...Array(4).fill('createStage'), ...Array(30).fill('join')];

async function takeSteps(world: World, steps: number) {
  const outcomes: Record<string, number> = {};
  let before = await inspect(world.server);
  for (let step = 0; step < steps; step += 1) {
    const name = OPENING[step] ?? world.dice.pick(lots);
    const where = `step ${step + 1}, ${name}`;
    let refusal = '';
    await actions[name][1](world).catch((error) => {
      if (!(error instanceof Refused))
        throw new Error(`${where}: ${error.message}`, { cause: error });
      refusal = ` (${error.message})`;
    });
    const after = await inspect(world.server);
    expect(after.broken.join('; '), `${where}: ${after.broken}`).toBe('');
    if (refusal) expect(after.version, `${where}: a refusal changes nothing`).toBe(before.version);
    outcomes[name + refusal] = (outcomes[name + refusal] ?? 0) + 1;
    before = after;
  }
  return outcomes;
}

/** Lets every stage end, and has everyone repay and then take out all that is theirs. */
async function windDown(world: World) {
  const { server, members } = world;
  const { clock } = server.services;
  await server.setFault('bank', 'none');
  const [{ last }] = await world.rows(`
    select greatest(max(payout_day), date '${clock.today()}' + 1) as last
    from positions join stages on stages.id = stage_id where status = 'running'`);
  await server.moveClock(last);
  expect((await inspect(server)).broken, 'once the stages have ended').toEqual([]);
  for (const member of members) {
    const { arrears } = await member.call('getMe');
    if (arrears > 0) await world.transfer(member.user.virtualAccountNo!, arrears);
  }
  await server.moveClock(addDays(last, SETTLING_DAYS));
  for (const member of members) {
    const { walletBalance, prepaidCredit } = await member.call('getMe');
    if (prepaidCredit > 0) await member.call('refundPrepaidCredit', { body: {} });
    if (walletBalance > 0) await member.call('withdraw', { body: { amount: walletBalance } });
  }
  expect((await inspect(server)).broken, 'at the end').toEqual([]);
}

async function expectAllSquare(world: World) {
  const shortOrOver = await world.rows(`
    select positions.id from positions join stages on stages.id = stage_id
    left join payouts on position_id = positions.id
    where started_at is not null and payout is distinct from set_off + (
      select coalesce(sum(amount), 0) from ledger_postings
      where to_owner = positions.member_id and to_kind = 'wallet' and ref_id = positions.id::text)`);
  expect(shortOrOver, 'every position has had exactly the payout').toEqual([]);

  const leftOver = await world.rows(`
    select kind from ledger_accounts where kind <> 'points' and balance <> 0
    union all select 'deposit' from deposits where received_at is null
    union all select 'stage' from stages where status = 'running'
    union all select 'cover' from ledger_postings where reason = 'cover'
      having sum(case when to_kind = 'fund' then amount else -amount end) <> 0`);
  expect(leftOver, 'nothing is left, and the fund has every cover back').toEqual([]);
}

/** Lives one service's whole life from this seed, and says what happened in it. */
export async function simulate(seed: number, steps: number) {
  const server = await startTestServer({ now: `${FIRST_DAY} 10:00` });
  try {
    const world = new World(server, await server.newMembers(MEMBERS), new Dice(seed));
    const outcomes = await takeSteps(world, steps);
    await windDown(world);
    await expectAllSquare(world);
    const [reached] = await world.rows<Record<string, number>>(`select
      (select count(*) from stages where status = 'completed') as stages,
      (select count(*) from deposits) as deposits,
      (select count(*) from deposits where covered_at is not null) as covers,
      (select count(*) from payouts where paid_at > made_at) as holds,
      (select count(*) from payouts where set_off > 0) as "setOffs",
      (select count(*) from payments where reversed_at is not null) as reversals,
      (select count(*) from withdrawals where status = 'returned') as "refusedWithdrawals",
      (select count(*) from withdrawals where unanswered_tries > 0) as "unansweredWithdrawals"`);
    const days = daysBetween(FIRST_DAY, server.services.clock.today());
    return { reached: { days, ...reached }, outcomes };
  } finally {
    await server.close();
  }
}
