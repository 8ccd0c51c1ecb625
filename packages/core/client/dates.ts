import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';

import type { Language } from '../src';
import { koreanDay, koreanMinuteOfDay } from '../src';

dayjs.extend(utc);

const PATTERNS = {
  day: { en: 'D MMMM', ko: 'M월 D일' },
  shortDay: { en: 'D MMM', ko: 'M월 D일' },
  dayWithWeekday: { en: 'ddd D MMMM', ko: 'M월 D일(ddd)' },
  fullDay: { en: 'D MMMM YYYY', ko: 'YYYY년 M월 D일' },
  month: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  time: { en: 'HH:mm', ko: 'HH:mm' },
  dayAndTime: { en: 'D MMM, HH:mm', ko: 'M월 D일 HH:mm' },
};

/** Each takes a day or an instant. */
export type DateWriters = Record<keyof typeof PATTERNS, (when: Date | string) => string>;

/** Writes dates as a clock in Korea shows them, whatever the device's zone. */
export function datesIn(language: Language): DateWriters {
  const writers = Object.entries(PATTERNS).map(([name, pattern]) => [
    name,
    (when: Date | string) =>
      dayjs
        .utc(koreanDay(when))
        .add(koreanMinuteOfDay(when), 'minute')
        .locale(language)
        .format(pattern[language]),
  ]);
  return Object.fromEntries(writers) as DateWriters;
}
