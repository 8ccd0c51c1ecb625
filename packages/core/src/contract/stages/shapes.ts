import * as z from 'zod';

import { monthOf } from '../../rules/calendar';
import { BASIS_POINTS } from '../../rules/money';
import {
  AUDIENCES,
  LAST_DUE_DAY,
  MAX_ANNUAL_RATE_BP,
  MAX_STAGE_NAME_LENGTH,
  STAGE_MONTHS,
  STAGE_PAYOUT_WON,
  STAGE_STATUSES,
  toBasisPoints,
} from '../../rules/stages';
import type { PositionTerms } from '../../rules/stages';
import { day, id, instant, optionalText, pageQuery, typedAmount, typedDay, won } from '../shapes';

export const STAGE_CANCEL_CAUSES = ['unfilled', 'rejected', 'withdrawn'] as const;
export type StageCancelCause = (typeof STAGE_CANCEL_CAUSES)[number];

export const positionShape = z.object({
  id,
  stageId: id,
  index: z.int(),
  memberId: id.nullable(),
  nickname: z.string().nullable(),
  monthlyDeposit: won,
  totalPaid: won,
  netResult: won,
  audience: z.enum(AUDIENCES),
  payoutMonth: day,
  payoutDay: day,
  payoutStatus: z.enum(['scheduled', 'paid', 'held']),
});
export type Position = z.output<typeof positionShape>;

export const stageSummaryShape = z.object({
  id,
  creatorId: id,
  name: z.string(),
  months: z.int(),
  payout: won,
  annualRate: z.number(),
  assuranceFeeRate: z.number(),
  /** The assurance fee of each position. */
  fee: won,
  startMonth: day,
  dueDay: z.int(),
  status: z.enum(STAGE_STATUSES),
  freePositions: z.int(),
  recruitingClosesAt: instant,
});
export type StageSummary = z.output<typeof stageSummaryShape>;

export const listedStageShape = stageSummaryShape.extend({
  /** The smallest monthly deposit of a free position. */
  lowestDeposit: won,
  bestPosition: positionShape.optional(),
});
export type ListedStage = z.output<typeof listedStageShape>;

const stageWithEnding = stageSummaryShape.extend({
  cancelCause: z.enum(STAGE_CANCEL_CAUSES).nullable(),
  /** Given only to the creator and to operators. */
  rejectionReason: z.string().nullable(),
});

export const ownStageShape = stageWithEnding.extend({ myPosition: positionShape.nullable() });
export type OwnStage = z.output<typeof ownStageShape>;

export const stageShape = stageWithEnding.extend({
  positions: z.array(
    positionShape.extend({
      /** How many of the holder's deposits, in all stages, came on time. */
      record: z.object({ onTime: z.int(), total: z.int() }).nullable(),
    })
  ),
});
export type Stage = z.output<typeof stageShape>;

export const consentShape = z.object({
  at: instant,
  terms: z.object({
    position: z.int(),
    months: z.int(),
    firstPayment: won,
    firstDueOn: day,
    lastDueOn: day,
    dueDay: z.int(),
    monthlyDeposit: won,
    fee: won,
    payout: won,
    payoutDay: day,
    netResult: won,
    dailyLateRate: z.number(),
  }) satisfies z.ZodType<PositionTerms>,
});

function wholeBetween(min: number, max: number, hint: string): z.ZodInt {
  return z.int(hint).min(min, hint).max(max, hint);
}

const positionInput = wholeBetween(1, STAGE_MONTHS.max, 'stage_position');

export const payoutInput = typedAmount(
  z
    .number()
    .min(STAGE_PAYOUT_WON.min, 'stage_payout')
    .max(STAGE_PAYOUT_WON.max, 'stage_payout')
    .multipleOf(STAGE_PAYOUT_WON.step, 'stage_payout')
);

const rateInput = z.number('stage_rate').refine((rate) => {
  const basisPoints = toBasisPoints(rate);
  // A caller's own arithmetic may leave 0.15000000000000002.
  const isWhole = Math.abs(rate * BASIS_POINTS - basisPoints) < 1e-6;
  return isWhole && basisPoints >= 0 && basisPoints <= MAX_ANNUAL_RATE_BP;
}, 'stage_rate');

/** A month's first day, or the month alone: `2027-03`, `2027년 3월`. */
const monthInput = z
  .string('start_month')
  .trim()
  .overwrite((typed) => typed.replace(/^(\d{4})[-./년] ?(\d{1,2})[.월]?$/, '$1-$2-01'))
  .pipe(typedDay)
  .refine((first) => first === monthOf(first), 'start_month');

export const newStageInput = z
  .object({
    months: wholeBetween(STAGE_MONTHS.min, STAGE_MONTHS.max, 'stage_months'),
    payout: payoutInput,
    annualRate: rateInput,
    name: optionalText(MAX_STAGE_NAME_LENGTH)
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .optional(),
    startMonth: monthInput.optional(),
    dueDay: wholeBetween(1, LAST_DUE_DAY, 'due_day').optional(),
    creatorPosition: positionInput.nullish(),
  })
  .refine(({ months, creatorPosition }) => !creatorPosition || creatorPosition <= months, {
    path: ['creatorPosition'],
    error: 'stage_position',
  });
export type NewStage = z.output<typeof newStageInput>;

export const joinInput = z.object({
  position: positionInput,
  consent: z.literal(true, 'stage_consent'),
});

const amountBound = typedAmount(z.number().min(0, 'amount')).optional();
const monthsBound = z.coerce
  .number<number>('stage_months')
  .pipe(wholeBetween(STAGE_MONTHS.min, STAGE_MONTHS.max, 'stage_months'))
  .optional();
const rateBound = z.coerce.number<number>('stage_rate').pipe(rateInput).optional();

export const stageListQuery = pageQuery.extend({
  audience: z.enum(AUDIENCES).optional(),
  maxMonthlyDeposit: amountBound,
  minPayout: amountBound,
  maxPayout: amountBound,
  minMonths: monthsBound,
  maxMonths: monthsBound,
  minRate: rateBound,
  maxRate: rateBound,
  search: optionalText(MAX_STAGE_NAME_LENGTH).optional(),
});
export type StageListQuery = z.output<typeof stageListQuery>;
