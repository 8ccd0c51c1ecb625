import type { StageListQuery } from '@group-savings/core';
import { stageListQuery } from '@group-savings/core';
import * as z from 'zod';

type Range = readonly [from: number, to: number];

export const MONTH_RANGES: Range[] = [
  [3, 6],
  [7, 12],
  [13, 24],
];
export const RATE_RANGES: Range[] = [
  [0, 0.05],
  [0.05, 0.1],
  [0.1, 0.15],
];

const amount = z
  .custom<string | number | undefined>()
  .transform((typed) => (String(typed).trim() === '' ? undefined : typed))
  .pipe(stageListQuery.shape.minPayout)
  .optional();

/** `months` and `rate` are places in the lists of ranges. */
export const filterShape = z
  .object({
    maxMonthlyDeposit: amount,
    minPayout: amount,
    maxPayout: amount,
    months: z.int().nullish(),
    rate: z.int().nullish(),
  })
  .refine(({ minPayout = 0, maxPayout = Infinity }) => minPayout <= maxPayout, {
    path: ['maxPayout'],
    error: 'payout_range',
  });
export type Filters = z.output<typeof filterShape>;

export function countFilters(filters: Filters): number {
  return Object.values(filters).filter((value) => typeof value === 'number').length;
}

export function filterQuery({ months, rate, ...amounts }: Filters): Partial<StageListQuery> {
  const [minMonths, maxMonths] = MONTH_RANGES[months ?? -1] ?? [];
  const [minRate, maxRate] = RATE_RANGES[rate ?? -1] ?? [];
  return { ...amounts, minMonths, maxMonths, minRate, maxRate };
}
