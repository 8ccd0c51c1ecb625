import type { Day } from '@group-savings/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDates, useRead } from '@/hooks';

interface Holidays {
  days: ReadonlySet<Day>;
  provisionalFrom: Day | undefined;
  isProvisional: (day: Day) => boolean;
}

export function useHolidays(): Holidays {
  const { data } = useRead('getHolidays');
  return useMemo(
    () => ({
      days: new Set(data?.days),
      provisionalFrom: data?.provisionalFrom,
      isProvisional: (day) => data !== undefined && day >= data.provisionalFrom,
    }),
    [data]
  );
}

/** Marks a day that holidays not yet declared may move. A day in the year of `today` drops it. */
export function usePayoutDayText(today?: Day): (day: Day) => string {
  const { t } = useTranslation();
  const dates = useDates();
  const { isProvisional } = useHolidays();
  return (day) => {
    const text = today?.startsWith(day.slice(0, 4)) ? dates.day(day) : dates.fullDay(day);
    return isProvisional(day) ? t('stages.expected', { day: text }) : text;
  };
}
