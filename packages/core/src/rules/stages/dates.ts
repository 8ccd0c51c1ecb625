import { addDays, addMonths, dayInMonth } from '../calendar';
import type { Day } from '../calendar';

/** The commonest pay day in Korea. */
export const DEFAULT_DUE_DAY = 25;

const CLOSING_LEAD_DAYS = 14;
const MAX_MONTHS_AHEAD = 12;
const DEFAULT_RECRUITING_DAYS = 7;

export interface StageDates {
  startMonth: Day;
  dueDay: number;
}

/** The due date of a stage's nth month, counted from 1. */
export function dueOnFor({ startMonth, dueDay }: StageDates, round: number): Day {
  return dayInMonth(addMonths(startMonth, round - 1), dueDay);
}

/** Recruiting closes at 00:00 on this day. */
export function recruitingCloseDay(startMonth: Day): Day {
  return addDays(startMonth, -CLOSING_LEAD_DAYS);
}

export function lastDayToJoin(startMonth: Day): Day {
  return addDays(recruitingCloseDay(startMonth), -1);
}

export function earliestStartMonth(today: Day): Day {
  return addMonths(addDays(today, CLOSING_LEAD_DAYS), 1);
}

/** Every month in which a stage created today may start. */
export function openStartMonths(today: Day): Day[] {
  return Array.from({ length: MAX_MONTHS_AHEAD }, (_, ahead) => addMonths(today, ahead + 1)).filter(
    (month) => month >= earliestStartMonth(today)
  );
}

/** The first month that leaves a week, today included, for review and recruiting. */
export function defaultStartMonth(today: Day): Day {
  return earliestStartMonth(addDays(today, DEFAULT_RECRUITING_DAYS - 1));
}
