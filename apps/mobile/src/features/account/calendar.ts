import type { Day } from '@group-savings/core';
import { typedDay } from '@group-savings/core';

export interface CalendarProps {
  day: Day;
  onPick: (day: Day) => void;
}

/** Where the calendar opens: on what was typed, or else nearer to an adult's birth than today. */
export function calendarStart(typed: string): Day {
  return typedDay.safeParse(typed).data ?? '1990-01-01';
}
