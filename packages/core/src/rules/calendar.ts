/** A Korean calendar date, `2027-03-01`. A month is its first day. Days sort as strings. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving, so a fixed offset is exact and ignores the machine's zone.
const KOREA_OFFSET_MS = 9 * HOUR_MS;

const toMs = (day: Day): number => Date.parse(day);
const fromMs = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export function koreanDay(instant: Date | string): Day {
  return fromMs(new Date(instant).getTime() + KOREA_OFFSET_MS);
}

/** Minutes since 00:00, Korea time. */
export function koreanMinuteOfDay(instant: Date | string): number {
  return Math.floor(((new Date(instant).getTime() + KOREA_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

export function startOfDay(day: Day): Date {
  return new Date(toMs(day) - KOREA_OFFSET_MS);
}

/** 23:59:59. Judge lateness by comparing days, so that this whole last second is on time. */
export function dueTime(day: Day): Date {
  return new Date(startOfDay(day).getTime() + DAY_MS - 1000);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !isNaN(toMs(text)) && fromMs(toMs(text)) === text;
}

export function addDays(day: Day, days: number): Day {
  return fromMs(toMs(day) + days * DAY_MS);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (toMs(later) - toMs(earlier)) / DAY_MS;
}

export function dayInMonth(month: Day, dayOfMonth: number): Day {
  return `${month.slice(0, 8)}${String(dayOfMonth).padStart(2, '0')}`;
}

export function monthOf(day: Day): Day {
  return dayInMonth(day, 1);
}

/** The month that comes `months` after the one holding `day`. */
export function addMonths(day: Day, months: number): Day {
  const first = new Date(toMs(monthOf(day)));
  return fromMs(first.setUTCMonth(first.getUTCMonth() + months));
}

/** 0 is Sunday. */
export function weekday(day: Day): number {
  return new Date(toMs(day)).getUTCDay();
}

export function isBusinessDay(day: Day, holidays: ReadonlySet<Day>): boolean {
  return weekday(day) % 6 !== 0 && !holidays.has(day);
}

export function addBusinessDays(day: Day, count: number, holidays: ReadonlySet<Day>): Day {
  let reached = day;
  for (let left = count; left > 0;) {
    reached = addDays(reached, 1);
    if (isBusinessDay(reached, holidays)) left -= 1;
  }
  return reached;
}

/** A transfer is confirmed at 00:00 on this day. */
export function confirmationDay(transferDay: Day, holidays: ReadonlySet<Day>): Day {
  return addBusinessDays(transferDay, 1, holidays);
}

export function payoutDayFor(dueOn: Day, holidays: ReadonlySet<Day>): Day {
  return addBusinessDays(dueOn, 3, holidays);
}

export function ageOn(day: Day, birthDate: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
