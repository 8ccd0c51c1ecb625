import { AUDIENCES, routes } from '@group-savings/core';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { sharedServer } from '../support';
import { joinStage, recruitingStage } from '../support/stages';

const server = sharedServer();
const stages = [];

const TERMS = [
  { name: '여행 자금', months: 10, payout: 1_000_000, annualRate: 0.06, startMonth: '2027-03-01' },
  { name: 'Rainy Day', months: 6, payout: 600_000, annualRate: 0.03, dueDay: 20 },
  {
    name: "100% mum's \\ fund",
    months: 24,
    payout: 9_600_000,
    annualRate: 0.15,
    creatorPosition: 24,
  },
  { name: 'Level', months: 9, payout: 900_000, annualRate: 0, creatorPosition: 1, dueDay: 15 },
  { name: 'Short', months: 3, payout: 300_000, annualRate: 0.15, creatorPosition: 2 },
];

beforeAll(async () => {
  for (const terms of TERMS) stages.push(await recruitingStage(server, terms));
});

async function listed(query, cursor?) {
  const page = await server.operator.call('listStages', { query: { ...query, cursor, limit: 2 } });
  return [...page.items, ...(page.nextCursor ? await listed(query, page.nextCursor) : [])];
}

const names = async (query) => (await listed(query)).map(({ name }) => name);
const offers = async (query) =>
  (await listed(query)).map(({ name, bestPosition }) => [name, bestPosition.index]);

/** The list worked out the slow way, from every position of every stage. */
function expectedOffers({ audience, maxMonthlyDeposit = Infinity }) {
  const cost = ({ payout, months }, { payoutDay, netResult }) =>
    ({
      quick: Date.parse(payoutDay),
      plan: -netResult / payout,
      returns: -netResult / payout / months,
    })[audience];
  return stages
    .flatMap((stage) =>
      stage.positions.map((position) => ({
        ...position,
        name: stage.name,
        cost: cost(stage, position),
      }))
    )
    .filter(
      (free) =>
        !free.memberId && free.audience === audience && free.monthlyDeposit <= maxMonthlyDeposit
    )
    .sort((a, b) => a.cost - b.cost)
    .filter(({ name }, place, all) => all.findIndex((best) => best.name === name) === place)
    .map(({ name, index }) => [name, index]);
}

it('lists the newest first when no audience is asked for', async () => {
  expect(await names({})).toEqual(TERMS.map(({ name }) => name).reverse());
});

it('answers with the contract’s fields alone, also beside a bad request', async () => {
  const ask = (query) => server.operator.send('listStages', { query });
  const [good, bad] = await Promise.all([ask({ audience: 'quick' }), ask({ cursor: 'x' })]);
  expect(routes.listStages.response.parse(good.body)).toEqual(good.body);
  expect(bad.status).toBe(400);
});

it('leaves a stage out of returns when the fee exceeds every gain', async () => {
  expect(await offers({ audience: 'returns' })).toEqual([
    [TERMS[2].name, 23],
    ['여행 자금', 10],
    ['Short', 3],
  ]);
});

it('narrows the positions by budget before it picks the best', async () => {
  const query = { audience: 'quick', search: '여행' };
  expect(await offers({ ...query, maxMonthlyDeposit: 102_250 })).toEqual([['여행 자금', 1]]);
  expect(await offers({ ...query, maxMonthlyDeposit: '₩102,249' })).toEqual([['여행 자금', 2]]);
  expect(await offers({ ...query, maxMonthlyDeposit: 101_249 })).toEqual([]);
});

it.each(AUDIENCES)(
  'lists a stage once under %s, with or without other filters',
  async (audience) => {
    expect(await offers({ audience })).toEqual(expectedOffers({ audience }));
    expect(await offers({ audience, minPayout: 1 })).toEqual(expectedOffers({ audience }));
  }
);

it('agrees with the slow way for any audience and budget, page by page', async () => {
  const edges = stages.flatMap(({ positions }) =>
    positions.flatMap(({ monthlyDeposit }) => [monthlyDeposit, monthlyDeposit - 1])
  );
  const anyQuery = fc.record({
    audience: fc.constantFrom(...AUDIENCES),
    maxMonthlyDeposit: fc.constantFrom(...edges),
  });
  for (const query of fc.sample(anyQuery, { seed: 20270111, numRuns: 100 })) {
    expect(await offers(query), JSON.stringify(query)).toEqual(expectedOffers(query));
  }
});

it.each([
  [{ minPayout: 900_000, maxPayout: '1,000,000' }, ['Level', '여행 자금']],
  [{ minPayout: 999_000_000_000 }, []],
  [{ maxMonths: 3, maxMonthlyDeposit: 999_000_000_000 }, ['Short']],
  [{ minMonths: 6, maxMonths: 9 }, ['Level', 'Rainy Day']],
  [{ minRate: 0.03, maxRate: 0.06 }, ['Rainy Day', '여행 자금']],
  [{ audience: 'returns', maxRate: 0.06 }, ['여행 자금']],
  [{ minPayout: 9_600_000, maxMonthlyDeposit: 347_500 }, [TERMS[2].name]],
  [{ maxRate: 0 }, ['Level']],
  [{ maxMonthlyDeposit: 97_750 }, ['여행 자금']],
  [{ search: ' NYDA ' }, ['Rainy Day']],
  [{ search: '행자'.normalize('NFD') }, ['여행 자금']],
  [{ search: '%' }, [TERMS[2].name]],
  [{ search: "'s \\" }, [TERMS[2].name]],
  [{ search: 'MUM’S' }, [TERMS[2].name]],
  [{ search: 'a | b:*' }, []],
])('filters by %j', async (query, expected) => {
  expect(await names(query)).toEqual(expected);
});

it('pages through the matches of a search', async () => {
  const query = { search: 'n', limit: 1 };
  const first = await server.operator.call('listStages', { query });
  const next = await server.operator.call('listStages', {
    query: { ...query, cursor: first.nextCursor },
  });
  expect([first, next]).toMatchObject([
    { items: [{ name: TERMS[2].name }] },
    { items: [{ name: 'Rainy Day' }], nextCursor: null },
  ]);
});

it('follows positions as they are taken and left', async () => {
  const query = { audience: 'quick', search: 'Short' };
  const member = await server.newMember();
  await joinStage(member, stages[4], 1);
  expect(await offers(query)).toEqual([]);
  await member.call('leaveStage', { params: stages[4] });
  expect(await offers(query)).toEqual([['Short', 1]]);
});

it.each([{ audience: 'rich' }, { cursor: 'nonsense' }, { minRate: 6 }, { maxMonthlyDeposit: -1 }])(
  'refuses %j',
  async (query) => {
    const { fields } = await server.operator.refusal('listStages', { query });
    expect(Object.keys(fields)).toEqual(Object.keys(query));
  }
);
