import { expect, test } from 'vitest';

import {
  discountPercent,
  hasCardChecksum,
  isCardExpired,
  parseCardExpiry,
  TEST_CARDS,
  usablePoints,
} from '../src';

test.each([
  [20_000, 5000, 'card', 5000],
  [20_000, 25_000, 'card', 20_000],
  [20_000, 19_900, 'card', 19_900],
  [20_000, 19_950, 'card', 19_900],
  [20_000, 19_950, 'wallet', 19_950],
] as const)('“use all” on ₩%i with %i points and a %s takes %i', (total, balance, method, used) => {
  expect(usablePoints(total, balance, method)).toBe(used);
});

test('any one mistyped digit of a card number is caught', () => {
  const { approved } = TEST_CARDS;
  const variants = [...approved].flatMap((_, place) =>
    [...'0123456789'].map((digit) => approved.slice(0, place) + digit + approved.slice(place + 1))
  );
  expect([...new Set(variants)].filter(hasCardChecksum)).toEqual([approved]);
});

test('an expiry date is read as people type it, and lasts through its month', () => {
  for (const typed of ['03/29', '3/29', '0329', ' 03 / 2029 ', '03-29', '０３／２９']) {
    expect(parseCardExpiry(typed)).toBe('03/29');
  }
  for (const typed of ['13/29', '29/03', '329', '']) expect(parseCardExpiry(typed)).toBeNull();
  expect(isCardExpired('03/29', '2029-03-31')).toBe(false);
  expect(isCardExpired('03/29', '2029-04-01')).toBe(true);
});

test('a discount is never overstated', () => {
  expect([28_000, 20_000, 10_000, null].map((usual) => discountPercent(20_000, usual))).toEqual([
    28, 0, 0, 0,
  ]);
});
