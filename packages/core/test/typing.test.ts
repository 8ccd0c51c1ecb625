import { expect, test } from 'vitest';

import {
  bankAccountInput,
  cardInput,
  emailInput,
  identityInput,
  phoneInput,
  positiveAmount,
  typedDay,
  typedInstant,
} from '../src';

test.each([
  ['010-1234-5678', '01012345678', phoneInput],
  ['Saver＠example.com ', 'saver@example.com', emailInput],
  ['110-123-456789', '110123456789', bankAccountInput.shape.number],
  ['Account  Holder', 'Account Holder', identityInput.shape.name],
  ['1990. 3. 5.', '1990-03-05', typedDay],
  ['₩1,000', 1000, positiveAmount],
  ['3/29', '03/29', cardInput.shape.expiry],
])('%s, pasted with unseen marks around it, is read as %s', (seen, read, input) => {
  expect(input.parse(`\u202D${seen}\u202C\u200B`)).toBe(read);
});

test('a name is measured as it will be sent to the bank', () => {
  expect(identityInput.shape.name.safeParse('㈜'.repeat(30)).error?.issues).toMatchObject([
    { message: 'too_long' },
  ]);
});

test.each([
  '2027-03-05T23:40+09:00',
  '2027-03-05 23:40:00 +0900',
  '2027-03-05 06:40:00-08',
  '2027-03-05t14:40:00.000000z',
])('%s is 23:40 in Korea', (typed) => {
  expect(new Date(typedInstant.parse(typed))).toEqual(new Date('2027-03-05T14:40:00Z'));
});

test.each(['2027-03-05', '2027-03-05T23:40:00', '2027-02-30T00:00Z'])(
  '%s is no instant',
  (typed) => {
    expect(typedInstant.safeParse(typed).error?.issues).toMatchObject([{ message: 'instant' }]);
  }
);
