import { expect, it } from 'vitest';

import { PASSWORD, sharedServer, signIn } from '../support';

const server = sharedServer();

const trail = (query) => server.operator.call('listAuditEntries', { query });

it("pages one operator's actions, newest first, and names their subject", async () => {
  const account = { email: 'night@example.com', nickname: 'Night desk', password: PASSWORD };
  await server.operator.call('addOperator', { body: { ...account, reason: 'New shift' } });
  const colleague = await signIn(server.url, account);
  const { id } = await server.newMember('알뜰이');
  await colleague.call('suspendMember', { params: { id }, body: { reason: 'Lost phone' } });
  await colleague.call('restoreMember', { params: { id }, body: { reason: 'Found it' } });

  const query = { operatorId: colleague.id, limit: 1 };
  const first = await trail(query);
  expect(first.items).toMatchObject([
    { operatorNickname: 'Night desk', subjectName: '알뜰이', reason: 'Found it' },
  ]);
  expect(await trail({ ...query, cursor: first.nextCursor })).toMatchObject({
    items: [{ reason: 'Lost phone' }],
    nextCursor: null,
  });

  const [hiring] = (await trail({ subject: colleague.id })).items;
  expect(hiring.input).toEqual({ email: account.email, nickname: account.nickname });
});

it('records neither a refused action nor the retry of one that is done', async () => {
  const { id } = server.operator;
  await server.operator.refusal('suspendMember', { params: { id }, body: { reason: 'Oops' } });
  expect((await trail({ subject: id })).items).toEqual([]);

  const request = { body: { name: 'Mug', price: 9000, stock: 5 }, key: 'once' };
  await server.operator.call('createProduct', request);
  await server.operator.call('createProduct', request);
  expect((await trail({ action: 'createProduct' })).items).toMatchObject([
    { subjectName: 'Mug', reason: null },
  ]);
});

it('refuses a reason that it cannot keep whole, before acting', async () => {
  const body = { title: 'Deals', date: '2027-06-01', reason: 'x'.repeat(301) };
  expect(await server.operator.refusal('createCollection', { body })).toMatchObject({
    status: 400,
    fieldCodes: { reason: 'too_long' },
  });
  expect((await server.operator.call('listCollections')).items).toEqual([]);
});
