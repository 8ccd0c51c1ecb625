import { expect, test } from 'vitest';

import { newIdentity, PASSWORD, sharedServer, signIn } from '../support';

const server = sharedServer({ now: '2027-01-11 00:30' });

const atBank = (number) => ({ bankAccount: { bank: '088', number } });

test('a verified member has a virtual account, an empty wallet and no points', async () => {
  const account = await server.newAccount();
  const body = { name: ' 저축  회원 ', birthDate: '2008. 1. 11.', ...atBank('110-123 456789') };
  await account.call('verifyIdentity', { body });
  expect(await account.call('getMe')).toMatchObject({
    verified: true,
    name: '저축 회원',
    bankAccount: { bank: '088', number: '110123456789' },
    virtualAccountNo: expect.stringMatching(/^\d{14}$/),
    walletBalance: 0,
    pointBalance: 0,
    prepaidCredit: 0,
    arrears: 0,
  });
  expect((await account.refusal('verifyIdentity', { body })).code).toBe('already_verified');
  const twin = await server.newAccount();
  expect((await twin.refusal('verifyIdentity', { body })).code).toBe('identity_taken');
});

test.each([
  [{ birthDate: '2008-01-12' }, 409, 'under_age'],
  [{ birthDate: '05/03/1990' }, 400, 'bad_input'],
  [atBank('1101230000'), 409, 'identity_failed'],
  [atBank('1101239999'), 503, 'partner_unreachable'],
])('%j leaves the account unverified', async (change, status, code) => {
  const account = await server.newAccount();
  const body = { ...newIdentity(), ...change };
  expect(await account.refusal('verifyIdentity', { body })).toMatchObject({ status, code });
  expect(await account.call('getMe')).toMatchObject({ verified: false, virtualAccountNo: null });
});

test('another bank account needs the password and the bank’s word', async () => {
  const member = await server.newMember();
  const change = (number, password) => ({ body: { ...atBank(number), password } });
  const guessed = await member.refusal('changeBankAccount', change('2223334445', 'a guess'));
  const unknown = await member.refusal('changeBankAccount', change('2223330000', PASSWORD));
  expect([guessed.code, unknown.code]).toEqual(['wrong_password', 'identity_failed']);
  const changed = await member.call('changeBankAccount', change('2223334445', PASSWORD));
  expect(changed).toMatchObject(atBank('2223334445'));
});

test('deletion erases personal details, and the person can start again', async () => {
  const account = await server.newAccount('Leaver');
  const body = newIdentity();
  await account.call('verifyIdentity', { body });
  expect((await account.send('deleteAccount')).status).toBe(204);

  const kept = await server.operator.call('getMember', { params: { id: account.id } });
  expect(kept).toMatchObject({ status: 'deleted', email: null, name: null, bankAccount: null });
  expect(JSON.stringify(kept)).not.toMatch(/Leaver|1990/);
  const returning = await server.newAccount();
  expect((await returning.call('verifyIdentity', { body })).verified).toBe(true);
});

async function startReset(member, name = member.user.name) {
  const body = { ...newIdentity(), name, email: member.user.email };
  const { resetId } = await server.visitor.call('startPasswordReset', { body });
  const { items } = await server.operator.call('listOneWonTransfers');
  return { resetId, code: items[0].code, password: 'a reset password' };
}

test('the code of a one-won transfer resets the password, once, for that person only', async () => {
  const member = await server.newMember();
  const body = await startReset(member);
  expect((await server.visitor.call('finishPasswordReset', { body })).user.id).toBe(member.id);
  expect((await member.send('getMe')).status).toBe(401);
  const again = await signIn(server.url, { email: member.user.email!, password: body.password });
  expect(again.id).toBe(member.id);
  expect((await server.visitor.refusal('finishPasswordReset', { body })).code).toBe('reset_failed');

  const byStranger = { body: await startReset(member, 'Someone Else') };
  expect(byStranger.body.code).toBe(body.code);
  expect((await server.visitor.refusal('finishPasswordReset', byStranger)).status).toBe(409);
});

test('five wrong codes spend a reset', async () => {
  const body = await startReset(await server.newMember());
  const wrong = { ...body, code: body.code === '000000' ? '000001' : '000000' };
  for (let tries = 0; tries < 5; tries += 1) {
    await server.visitor.refusal('finishPasswordReset', { body: wrong });
  }
  expect((await server.visitor.refusal('finishPasswordReset', { body })).code).toBe('reset_failed');
});

test('operators find members by what they know, and wildcards are plain text', async () => {
  const { id, user } = await server.newMember('100%_Saver');
  const idsFor = async (search) =>
    (await server.operator.call('findMembers', { query: { search } })).items.map((it) => it.id);
  for (const search of ['100%_s', user.email!.toUpperCase(), user.name, user.virtualAccountNo]) {
    expect(await idsFor(search)).toEqual([id]);
  }
  expect(await idsFor('%')).toEqual([]);
});

test('the last operator cannot leave', async () => {
  const { details } = await server.operator.refusal('deleteAccount');
  expect(details).toEqual({ obstacles: ['last_operator'] });
});
