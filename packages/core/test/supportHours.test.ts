import { expect, test } from 'vitest';

import { isSupportOpen, supportOpensAt } from '../src';

const HOLIDAYS = new Set(['2027-03-01']);
const at = (time: string) => new Date(`${time.replace(' ', 'T')}+09:00`);

test.each([
  ['2027-02-26 08:59:59', false, false, '2027-02-26 09:00'],
  ['2027-02-26 09:00', true, false, '2027-02-26 09:00'],
  ['2027-02-26 10:00', true, true, '2027-02-26 10:00'],
  ['2027-02-26 12:00', false, false, '2027-02-26 13:00'],
  ['2027-02-26 13:00', true, true, '2027-02-26 13:00'],
  ['2027-02-26 17:00', true, false, '2027-02-26 17:00'],
  ['2027-02-26 18:00', false, false, '2027-03-02 09:00'],
  ['2027-02-27 11:00', false, false, '2027-03-02 09:00'],
  ['2027-03-01 11:00', false, false, '2027-03-02 09:00'],
])('at %s chat is open: %s, phone: %s, and chat answers from %s', (now, chat, phone, next) => {
  expect(isSupportOpen('chat', at(now), HOLIDAYS)).toBe(chat);
  expect(isSupportOpen('phone', at(now), HOLIDAYS)).toBe(phone);
  expect(supportOpensAt('chat', at(now), HOLIDAYS)).toEqual(at(next));
});
