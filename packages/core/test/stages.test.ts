import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  assuranceFee,
  audienceRank,
  AUDIENCES,
  bestByBudget,
  defaultStartMonth,
  depositFloor,
  depositTable,
  exposureOf,
  monthlyDeposits,
  openStartMonths,
  payoutDates,
  recruitingCloseDay,
  returnsRankFloor,
  sum,
  trueRates,
  trueRateText,
} from '../src';

const SEEDED = { seed: 20270301, numRuns: 5000 };
const TEN_MONTHS = { months: 10, payout: 1_000_000, annualRateBp: 600 };
const FROM_MARCH = { startMonth: '2027-03-01', dueDay: 5 };

const anyStage = fc.record({
  months: fc.integer({ min: 3, max: 24 }),
  payout: fc.integer({ min: 10, max: 1000 }).map((steps) => steps * 10_000),
  // Round rates are the ones that land on half a won.
  annualRateBp: fc.oneof(
    fc.nat(1500),
    fc.nat(30).map((steps) => steps * 50)
  ),
});

/** The formula term by term, in fractions of unbounded integers. */
function exactDeposit({ months, payout, annualRateBp }, position) {
  const ratio = (top, bottom = 1) => [BigInt(top), BigInt(bottom)];
  const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
  const times = ([a, b], [c, d]) => [a * c, b * d];
  const monthsEarly = plus(ratio(months + 1, 2), ratio(-position));
  const interest = times(times(ratio(annualRateBp, 10_000), ratio(1, 12)), monthsEarly);
  const [top, bottom] = plus(times(ratio(payout, months), plus(ratio(1), interest)), ratio(1, 2));
  return Number(top / bottom);
}

const ratesOf = (stage) =>
  trueRates({ ...stage, fee: assuranceFee(stage.payout) }, depositTable(stage));

describe('the deposit table', () => {
  it.each([
    [10, 1_000_000, 600, Array.from({ length: 10 }, (_, before) => 102_250 - 500 * before)],
    [3, 100_000, 0, [33_333, 33_333, 33_334]],
    [3, 150_000, 450, [50_188, 50_000, 49_812]],
    [4, 1_000_000, 300, [250_938, 250_313, 249_688, 249_061]],
  ])('of %i months, %i won and %i basis points', (months, payout, annualRateBp, deposits) => {
    expect(monthlyDeposits({ months, payout, annualRateBp })).toEqual(deposits);
  });

  it('sums to the payout and matches exact arithmetic', () => {
    const holds = (stage) => {
      const deposits = monthlyDeposits(stage);
      expect(sum(deposits)).toBe(stage.payout);
      deposits.pop();
      expect(deposits).toEqual(deposits.map((_, before) => exactDeposit(stage, before + 1)));
    };
    fc.assert(fc.property(anyStage, holds), SEEDED);
  });

  it('stays above the floors by which lists skip stages', () => {
    const holds = (stage) =>
      depositTable(stage).every(
        (row) =>
          row.monthlyDeposit >= depositFloor(stage.payout, stage.months) &&
          (row.audience !== 'returns' ||
            audienceRank(stage, row) > returnsRankFloor(stage.annualRateBp / 10_000))
      );
    const examples = [[{ months: 24, payout: 100_000, annualRateBp: 1500 }]];
    fc.assert(fc.property(anyStage, holds), { ...SEEDED, examples });
  });

  it('takes the fee off each net result', () => {
    const table = depositTable(TEN_MONTHS);
    expect([1, 7, 8, 10].map((index) => table[index - 1].netResult)).toEqual([
      -32_500, -2500, 2500, 12_500,
    ]);
  });
});

describe('true yearly rates', () => {
  it('include the fee', () => {
    const { firstPays, lastEarns, overCap } = ratesOf(TEN_MONTHS);
    expect([trueRateText(firstPays), trueRateText(lastEarns), overCap]).toEqual([
      '8.7%',
      '3.3%',
      false,
    ]);
  });

  it('flag a first position that pays over 20%', () => {
    const { firstPays, overCap } = ratesOf({ months: 3, payout: 1_000_000, annualRateBp: 1500 });
    expect([trueRateText(firstPays), overCap]).toEqual(['27.5%', true]);
  });

  it('agree in sign with the net results', () => {
    const holds = (stage) => {
      const { firstPays, lastEarns } = ratesOf(stage);
      expect(firstPays).toBeGreaterThan(0);
      expect(lastEarns * depositTable(stage).at(-1).netResult).toBeGreaterThanOrEqual(0);
    };
    fc.assert(fc.property(anyStage, holds), SEEDED);
  });
});

describe('audiences', () => {
  const positionsByAudience = (stage) =>
    AUDIENCES.map((wanted) =>
      depositTable(stage).flatMap(({ index, audience }) => (audience === wanted ? index : []))
    );

  it('split a stage into quick, plan and returns', () => {
    expect(positionsByAudience(TEN_MONTHS)).toEqual([
      [1, 2, 3],
      [4, 5, 6, 7],
      [8, 9, 10],
    ]);
  });

  it('leave returns empty when the fee exceeds every gain', () => {
    const stage = { months: 6, payout: 600_000, annualRateBp: 300 };
    expect(positionsByAudience(stage)).toEqual([[1, 2], [3, 4, 5, 6], []]);
  });

  it('offer the lowest position on a tie', () => {
    const stage = { ...TEN_MONTHS, ...FROM_MARCH, annualRateBp: 0 };
    expect(bestByBudget(stage, depositTable(stage), 'plan')).toMatchObject([{ index: 4 }]);
  });
});

describe('dates', () => {
  it('close recruiting 14 days before the start month', () => {
    expect(recruitingCloseDay('2027-03-01')).toBe('2027-02-15');
    expect(openStartMonths('2027-02-14')[0]).toBe('2027-03-01');
    expect(openStartMonths('2027-02-15')[0]).toBe('2027-04-01');
    expect(openStartMonths('2027-02-15').at(-1)).toBe('2028-02-01');
  });

  it('leave a week for recruiting by default', () => {
    expect(['2027-02-08', '2027-02-09'].map(defaultStartMonth)).toEqual([
      '2027-03-01',
      '2027-04-01',
    ]);
  });

  it('put the payout three business days after the due day', () => {
    expect(payoutDates(FROM_MARCH, 1, new Set()).payoutDay).toBe('2027-03-10');
    expect(payoutDates(FROM_MARCH, 1, new Set(['2027-03-09'])).payoutDay).toBe('2027-03-11');
  });
});

it('sums exposure as each payout less what is paid in by then, never below zero', () => {
  const held = (index, monthlyDeposit) => ({ payout: 1_000_000, index, monthlyDeposit });
  expect(exposureOf([held(1, 102_250), held(10, 97_750), held(10, 100_001)])).toBe(
    897_750 + 22_500
  );
});
