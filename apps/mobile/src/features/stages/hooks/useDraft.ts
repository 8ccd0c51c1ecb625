import type { Day, NewStage, newStageInput, StageDates, TableRow } from '@group-savings/core';
import {
  assuranceFee,
  DEFAULT_DUE_DAY,
  depositTable,
  payoutDates,
  payoutInput,
  STAGE_MONTHS,
  toBasisPoints,
} from '@group-savings/core';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';

import { useHolidays } from './useHolidays';

export type DraftControl = Control<z.input<typeof newStageInput>, unknown, NewStage>;

interface Draft extends StageDates {
  months: number;
  payout: number;
  fee: number;
  positions: (TableRow & { payoutDay: Day })[];
}

/** The stage that the form describes, by the server's own rules. Nothing while the payout is invalid. */
export function useDraft(control: DraftControl): Draft | undefined {
  const holidays = useHolidays();
  const [typedPayout, months, annualRate, startMonth = '', dueDay = DEFAULT_DUE_DAY] = useWatch({
    control,
    name: ['payout', 'months', 'annualRate', 'startMonth', 'dueDay'],
  });
  const payoutDays = useMemo(
    () =>
      Array.from(
        { length: STAGE_MONTHS.max },
        (_, before) => payoutDates({ startMonth, dueDay }, before + 1, holidays.days).payoutDay
      ),
    [startMonth, dueDay, holidays]
  );

  const payout = payoutInput.safeParse(typedPayout).data;
  if (!payout) return undefined;
  const positions = depositTable({ months, payout, annualRateBp: toBasisPoints(annualRate) }).map(
    (row, before) => ({ ...row, payoutDay: payoutDays[before] ?? '' })
  );
  return { months, payout, fee: assuranceFee(payout), startMonth, dueDay, positions };
}
