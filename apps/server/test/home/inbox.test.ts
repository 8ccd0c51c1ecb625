import { expect, test } from 'vitest';

import { notify } from '../../src/modules/inbox';
import { notices } from '../../src/modules/inbox/tables';
import { openSocket, sharedServer } from '../support';

const server = sharedServer();

const transferNews = ({ id }, amount) => ({
  userId: id,
  kind: 'transfer_received' as const,
  ref: `transfer ${amount}`,
  amount,
  at: server.services.clock.now(),
});
const send = (...news) => server.services.transaction((tx) => notify(tx, news));
const inboxOf = async (account) => (await account.call('listNotices', { query: {} })).items;

test('a notice reaches its owner once, however often it is sent, and nobody else', async () => {
  const [owner, other] = await server.newMembers(2);
  const socket = await openSocket(owner);
  await send(transferNews(owner, 1000), transferNews(owner, 1000));
  await send(transferNews(owner, 1000));

  expect(await socket.next('inbox:new')).toEqual({});
  expect(await inboxOf(owner)).toMatchObject([{ amount: 1000, read: false, stageName: null }]);
  expect(await inboxOf(other)).toEqual([]);
  socket.close();
});

test('pages run newest first, even within one instant', async () => {
  const owner = await server.newAccount();
  await send(...[1, 2, 3].map((amount) => transferNews(owner, amount)));

  const first = await owner.call('listNotices', { query: { limit: 2 } });
  const rest = await owner.call('listNotices', { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ amount }) => amount)).toEqual([3, 2, 1]);
  expect(rest.nextCursor).toBeNull();
});

test("reading leaves later notices and other people's unread", async () => {
  const [owner, other] = await server.newMembers(2);
  await send(transferNews(other, 1), transferNews(owner, 1), transferNews(owner, 2));
  const [seen] = await inboxOf(owner);
  await send(transferNews(owner, 3));

  await owner.call('readNotices', { body: { upTo: seen.id } });
  expect((await inboxOf(owner)).map(({ read }) => read)).toEqual([false, true, true]);
  expect((await owner.call('getHome')).unreadNotices).toBe(1);
  expect((await other.call('getHome')).unreadNotices).toBe(1);
});

test('deleting an account erases its inbox', async () => {
  const owner = await server.newAccount();
  await send(transferNews(owner, 1));
  await owner.call('deleteAccount');

  const left = await server.services.db.select().from(notices);
  expect(left.filter(({ userId }) => userId === owner.id)).toEqual([]);
});
