import { screen } from '@testing-library/react-native';

import { Button } from '@/components';
import { useWrite } from '@/hooks';

import { pass, press, refusal, renderScreen, unreachable } from './support';

function Withdrawals() {
  const write = useWrite('withdraw', { done: 'Sent' });
  return [1000, 2000].map((amount) => (
    <Button
      key={amount}
      label={`Send ${amount}`}
      write={write}
      onPress={() => write.send({ body: { amount } })}
    />
  ));
}

async function renderWithdrawals(withdraw) {
  const { answers, headers } = await renderScreen(<Withdrawals />, { answers: { withdraw } });
  return { answers, keys: () => headers('withdraw').map((sent) => sent['Idempotency-Key']) };
}

test("an unanswered write waits for the toast's retry, which carries the same key", async () => {
  const { answers, keys } = await renderWithdrawals(unreachable);
  await press('Send 1000');
  expect(await screen.findByText(/We cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 1000' })).toBeDisabled();

  answers.withdraw = {};
  await pass(60_000);
  const [key] = keys();
  expect(keys()).toEqual([expect.stringMatching(/^[\da-f-]{36}$/)]);

  await press('Retry');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(keys()).toEqual([key, key]);
});

test('pressing again after a failure keeps the key, and another amount gets its own', async () => {
  const { keys } = await renderWithdrawals(refusal('server_error'));
  for (const label of ['Send 1000', 'Send 1000', 'Send 2000']) await press(label);
  const [first, repeat, other] = keys();
  expect(keys()).toHaveLength(3);
  expect(repeat).toBe(first);
  expect(other).not.toBe(first);
});

test('a double tap sends once, and a later tap is a new write', async () => {
  const { keys } = await renderWithdrawals({});
  await press('Send 1000');
  await press('Send 1000');
  expect(keys()).toHaveLength(1);

  await pass(1000);
  await press('Send 1000');
  expect(new Set(keys()).size).toBe(2);
});
