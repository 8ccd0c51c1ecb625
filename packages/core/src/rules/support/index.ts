import { addDays, HOUR_MS, isBusinessDay, koreanDay, startOfDay } from '../calendar';
import type { Day } from '../calendar';

/** The hours of a business day, Korea time, on either side of lunch. */
const SHIFTS = {
  chat: [
    { from: 9, until: 12 },
    { from: 13, until: 18 },
  ],
  phone: [
    { from: 10, until: 12 },
    { from: 13, until: 17 },
  ],
};

export type SupportChannel = keyof typeof SHIFTS;

/** The first moment, from `now` on, at which the channel is staffed. */
export function supportOpensAt(
  channel: SupportChannel,
  now: Date,
  holidays: ReadonlySet<Day>
): Date {
  for (let day = koreanDay(now); ; day = addDays(day, 1)) {
    const at = (hour: number): number => startOfDay(day).getTime() + hour * HOUR_MS;
    const shift = SHIFTS[channel].find(({ until }) => now.getTime() < at(until));
    if (shift && isBusinessDay(day, holidays))
      return new Date(Math.max(now.getTime(), at(shift.from)));
  }
}

export function isSupportOpen(
  channel: SupportChannel,
  now: Date,
  holidays: ReadonlySet<Day>
): boolean {
  return supportOpensAt(channel, now, holidays) <= now;
}
