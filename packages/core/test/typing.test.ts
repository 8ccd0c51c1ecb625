import { expect, test } from 'vitest';

import {
  bankAccountInput,
  cardInput,
  emailInput,
  identityInput,
  phoneInput,
  positiveAmount,
  typedDay,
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
