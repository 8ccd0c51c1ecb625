import { MINUTE_MS, SOCKET_CLOSE_UNAUTHORIZED } from '@group-savings/core';
import { expect, onTestFinished, test, vi } from 'vitest';

import { Client, openSocket, PASSWORD, sharedServer, signIn } from '../support';

const server = sharedServer();

const refresh = (refreshToken) => server.visitor.send('refreshTokens', { body: { refreshToken } });
const statusWith = async (token) => (await new Client(server.url, token).send('getMe')).status;

function letRealTimePass(ms) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });
  onTestFinished(() => void vi.useRealTimers());
}

test('a phone number or e-mail is one account however it is typed', async () => {
  const rest = { password: PASSWORD, nickname: '저축왕'.normalize('NFD'), acceptTerms: true };
  const contact = { phone: '010-1234-5678', email: ' Saver@Example.COM ' };
  const { user } = await server.visitor.call('signUp', { body: { ...contact, ...rest } });
  expect(user).toMatchObject({ nickname: '저축왕', verified: false, pointBalance: 0 });

  for (const typed of [
    { phone: '01012345678' },
    { phone: '+82 10 1234 5678' },
    { email: 'saver@example.com' },
  ]) {
    expect((await signIn(server.url, { ...typed, password: PASSWORD })).id).toBe(user.id);
    const again = await server.visitor.refusal('signUp', { body: { ...typed, ...rest } });
    expect(again).toMatchObject({ status: 409, code: 'contact_taken' });
  }
});

test('a bad sign-up names each field at fault', async () => {
  const body = { email: 'nope', password: 'short', nickname: 'x', acceptTerms: false };
  const { status, fields } = await server.visitor.refusal('signUp', { body });
  expect(status).toBe(400);
  expect(Object.keys(fields!).sort()).toEqual(['acceptTerms', 'email', 'nickname', 'password']);
});

test('ten wrong passwords lock sign-in for a quarter of an hour', async () => {
  const { user } = await server.newAccount();
  const attempt = async (password) =>
    (await server.visitor.send('signIn', { body: { email: user.email!, password } })).status;
  const statuses = await Promise.all(Array.from({ length: 13 }, () => attempt('not this one')));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429, 429]);
  expect(await attempt(PASSWORD)).toBe(429);
  letRealTimePass(16 * MINUTE_MS);
  expect(await attempt(PASSWORD)).toBe(200);
});

test('an access token lasts fifteen real minutes, whatever the business clock does', async () => {
  const account = await server.newAccount();
  await server.moveClock('2027-01-13');
  expect(await statusWith(account.accessToken)).toBe(200);
  letRealTimePass(16 * MINUTE_MS);
  expect(await statusWith(account.accessToken)).toBe(401);
  expect(await statusWith((await refresh(account.refreshToken)).body.accessToken)).toBe(200);
});

test('a refresh can be retried after a lost reply', async () => {
  const account = await server.newAccount();
  await refresh(account.refreshToken);
  const retried = await refresh(account.refreshToken);
  expect(await statusWith(retried.body.accessToken)).toBe(200);
  expect((await refresh(retried.body.refreshToken)).status).toBe(200);
});

test('an old refresh token ends that sign-in and no other', async () => {
  const phone = await server.newAccount();
  const tablet = await signIn(server.url, { email: phone.user.email!, password: PASSWORD });
  const { body: newer } = await refresh(phone.refreshToken);
  expect(await statusWith(newer.accessToken)).toBe(200);

  expect((await refresh(phone.refreshToken)).status).toBe(401);
  expect(await statusWith(newer.accessToken)).toBe(401);
  expect((await refresh(newer.refreshToken)).status).toBe(401);
  expect(await statusWith(tablet.accessToken)).toBe(200);
});

test.each([
  ['signing out', (it) => it.call('signOut', { body: { refreshToken: it.refreshToken } })],
  ['deletion', (it) => it.call('deleteAccount')],
  [
    'suspension',
    ({ id }) =>
      server.operator.call('suspendMember', { params: { id }, body: { reason: 'Fraud' } }),
  ],
])('%s ends API and socket access at once', async (_, end) => {
  const account = await server.newAccount();
  const socket = await openSocket(account);
  await end(account);
  expect(await statusWith(account.accessToken)).toBe(401);
  expect((await refresh(account.refreshToken)).status).toBe(401);
  expect(await socket.closed).toBe(SOCKET_CLOSE_UNAUTHORIZED);
  await expect(openSocket(account)).rejects.toThrow(String(SOCKET_CLOSE_UNAUTHORIZED));
});

test('a suspended account is told so, and signs in again once restored', async () => {
  const { id, user } = await server.newAccount();
  const act = { params: { id }, body: { reason: 'Checked' } };
  const body = { email: user.email!, password: PASSWORD };
  await server.operator.call('suspendMember', act);
  expect((await server.visitor.refusal('signIn', { body })).code).toBe('account_suspended');
  await server.operator.call('restoreMember', act);
  expect((await signIn(server.url, body)).id).toBe(id);
});

test('changing the password needs the old one and ends other sign-ins', async () => {
  const phone = await server.newAccount();
  const email = phone.user.email!;
  const tablet = await signIn(server.url, { email, password: PASSWORD });
  const password = 'a newer password';
  const guess = { body: { currentPassword: 'a guess', password } };
  expect((await phone.refusal('changePassword', guess)).code).toBe('wrong_password');

  await phone.call('changePassword', { body: { currentPassword: PASSWORD, password } });
  expect(await statusWith(phone.accessToken)).toBe(200);
  expect(await statusWith(tablet.accessToken)).toBe(401);
  expect((await signIn(server.url, { email, password })).id).toBe(phone.id);
});
