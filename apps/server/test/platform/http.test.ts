import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { newIdentity, openSocket, PASSWORD, sharedServer } from '../support';

const logged: string[] = [];
const server = sharedServer({
  env: { LOG_LEVEL: 'info', TRUST_PROXY: '127.0.0.1' },
  logDestination: { write: (line) => logged.push(line) },
});

async function postText(path, body, headers = {}) {
  const response = await fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

test('who is calling is checked before what they sent', async () => {
  const { accessToken } = await server.newAccount();
  const signedIn = { authorization: `Bearer ${accessToken}` };
  expect(await postText('/identity', '{')).toMatchObject({ status: 401, code: 'unauthorized' });
  expect(await postText('/admin/operators', '{', signedIn)).toMatchObject({ status: 403 });
  expect(await postText('/identity', '{', signedIn)).toMatchObject({
    status: 400,
    fields: { body: 'Send valid JSON.' },
  });
  expect(await postText('/attendance', '', signedIn)).toMatchObject({
    status: 200,
    pointBalance: 10,
  });
});

test('a body over 256 KB, or nested without end, is refused', async () => {
  const large = JSON.stringify({ password: 'x'.repeat(256 * 1024) });
  expect(await postText('/auth/login', large)).toMatchObject({ status: 413, code: 'too_large' });
  const deep = `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  expect(await postText('/auth/login', deep)).toMatchObject({ status: 400, code: 'bad_input' });
});

test('a byte order mark is skipped, and Hangul in another encoding is refused', async () => {
  const signedIn = { authorization: `Bearer ${(await server.newMember()).accessToken}` };
  const titled = (title) => `{"title":"${title}","bodyHtml":"Hello"}`;
  expect(await postText('/posts', `\uFEFF${titled('가')}`, signedIn)).toMatchObject({
    title: '가',
  });
  const inEucKr = Buffer.from(titled('\xB0\xA1'), 'latin1');
  expect(await postText('/posts', inEucKr, signedIn)).toMatchObject({
    status: 400,
    fieldCodes: { body: 'encoding' },
  });
});

test.each([
  ['/boxes?limit=101', 400],
  ['/boxes?cursor=nonsense', 400],
  ['/admin/members/not-an-id', 404],
  [`/stages/${'a'.repeat(101)}`, 404],
  ['/stages/%ff', 400],
  [`/me/deposits?cursor=${Buffer.from('["0000-01-01",1]').toString('base64url')}`, 400],
  ['/no-such-route', 404],
])('GET %s gives %i with a code and a message', async (path, status) => {
  expect(await server.operator.request('GET', path)).toMatchObject({
    status,
    body: { code: status === 400 ? 'bad_input' : 'not_found', message: expect.any(String) },
  });
});

test('an outside address is limited to 60 calls a minute on a public write; loopback is not', async () => {
  const statusesFrom = async (headers) => {
    const calls = Array.from({ length: 61 }, () => postText('/auth/refresh', '{}', headers));
    return (await Promise.all(calls)).filter(({ code }) => code === 'rate_limited');
  };
  expect(await statusesFrom({ 'x-forwarded-for': '203.0.113.7' })).toMatchObject([{ status: 429 }]);
  expect(await statusesFrom({})).toEqual([]);
});

test('the log holds no token, password or account number, even from a failed query', async () => {
  const account = await server.newAccount();
  const identity = newIdentity();
  await openSocket(account);
  await account.request('GET', `/me?token=${account.accessToken}`);
  await server.services.db.execute(
    sql`alter table users add constraint broken check (not verified) not valid`
  );
  expect((await account.refusal('verifyIdentity', { body: identity })).code).toBe('server_error');

  const log = logged.join('');
  expect(log).toContain('(broken)');
  for (const secret of [
    account.accessToken,
    account.refreshToken,
    PASSWORD,
    'argon2',
    identity.bankAccount.number,
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('OpenAPI describes each route’s input and answer', async () => {
  const { body } = await server.visitor.request('GET', '/openapi.json');
  const { requestBody, responses } = body.paths['/auth/signup'].post;
  expect(requestBody.content['application/json'].schema.required).toContain('acceptTerms');
  expect(responses[200].content['application/json'].schema.required).toContain('accessToken');
  expect(body.paths['/webhooks/bank'].post).toMatchObject({
    parameters: [{ name: 'x-partner-signature' }],
    requestBody: { required: true },
    responses: { 204: {} },
  });
});
