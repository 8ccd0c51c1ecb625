import { beforeAll, expect, test } from 'vitest';

import { sharedServer } from '../support';
import type { Actor } from '../support';
import { memberWithWallet } from '../support/money';

import { expectSoundBooks } from './scenes';

const server = sharedServer({ now: '2027-02-08 10:00', env: { PARTNER_TIMEOUT_MS: '3000' } });
const body = { amount: 10_000 };
let member: Actor;

beforeAll(async () => void (member = await memberWithWallet(server)));

async function holdings() {
  const { balance, withdrawing } = await member.call('getWallet');
  return { balance, withdrawing, atBank: (await server.operator.call('getBooks')).bank.atBank! };
}

const paidOnce = ({ balance, atBank }) => ({
  balance: balance - body.amount,
  atBank: atBank - body.amount,
  withdrawing: 0,
});

test.for(['down', 'timeout', 'lost_reply', 'late'])(
  'a withdrawal that meets a bank fault (%s) stays reserved, and is then paid once',
  async (fault) => {
    const before = await holdings();
    await server.setFault('bank', fault);
    const { id, status } = await member.call('withdraw', { body });
    await server.setFault('bank', 'none');
    expect(status).toBe('pending');
    expect((await holdings()).withdrawing).toBe(10_000);
    await expectSoundBooks(server, { bank: { inFlight: 10_000 } });

    await server.jobs.runDue();
    await server.operator.call('retryWithdrawal', { params: { id } });
    expect((await member.call('listMyWithdrawals')).items[0]).toMatchObject({ id, status: 'paid' });
    expect(await holdings()).toEqual(paidOnce(before));
  }
);

test('a refused withdrawal returns to the wallet, at once or when the bank is asked again', async () => {
  const before = await holdings();
  await server.setFault('bank', 'down');
  const { id } = await member.call('withdraw', { body });
  const { details } = await member.refusal('deleteAccount');
  expect(details!.obstacles).toEqual(
    expect.arrayContaining(['wallet_balance', 'prepaid_credit', 'withdrawal_under_way'])
  );
  const stuck = await server.operator.call('listWithdrawals', { query: { status: 'pending' } });
  expect(stuck.items).toMatchObject([{ id, unansweredTries: 1 }]);

  await server.setFault('bank', 'refuse');
  expect((await member.call('withdraw', { body })).status).toBe('returned');
  expect((await server.operator.call('retryWithdrawal', { params: { id } })).status).toBe(
    'returned'
  );
  await server.setFault('bank', 'none');
  await server.jobs.runDue();
  expect(await holdings()).toEqual(before);
  expect((await member.call('listNotices')).items[0].kind).toBe('withdrawal_returned');
});

test('an idempotency key makes a repeat give the first answer', async () => {
  const before = await holdings();
  const tooMuch = { key: 'once', body: { amount: before.balance + 1 } };
  expect((await member.refusal('withdraw', tooMuch)).code).toBe('insufficient_balance');

  const first = await member.call('withdraw', { key: 'once', body });
  expect(await member.call('withdraw', { key: 'once', body })).toEqual(first);
  expect((await member.refusal('withdraw', tooMuch)).code).toBe('idempotency_conflict');
  expect(await holdings()).toEqual(paidOnce(before));
});

test.for([0, -1, 0.5, '1,00', 1e13])('%s is no amount to withdraw', async (amount) => {
  expect((await member.refusal('withdraw', { body: { amount } })).status).toBe(400);
});
