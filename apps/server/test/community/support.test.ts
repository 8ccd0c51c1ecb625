import { MAX_MESSAGE_LENGTH } from '@group-savings/core';
import { expect, test } from 'vitest';

import { hasPostgres, openSocket, sharedServer } from '../support';

// A Saturday, before a Monday holiday.
const server = sharedServer({ now: '2027-02-27 11:00', postgres: hasPostgres });

const bodiesOf = ({ items }) => items.map(({ body }) => body).reverse();
const waitingIds = async () => (await server.operator.call('listChats')).items.map(({ id }) => id);

async function newChat(body = 'Hello') {
  const account = await server.newAccount();
  const socket = await openSocket(account);
  socket.send('message:send', { body });
  const message = await socket.next('message:new');
  return { account, socket, message, params: { id: message.threadId } };
}

test('out of hours it says when chat opens, and still takes a message for an operator to answer', async () => {
  const desk = await openSocket(server.operator);
  const { account, socket, message, params } = await newChat('<b>Hello</b>');
  expect(await account.call('getSupportHours')).toEqual({
    chatOpen: false,
    phoneOpen: false,
    chatOpensAt: '2027-03-02T00:00:00.000Z',
  });
  expect(await desk.next('message:new')).toEqual(message);
  expect(await waitingIds()).toContain(params.id);

  const answer = { params, body: { body: 'Good morning' }, key: 'once' };
  await server.operator.call('answerChat', answer);
  await server.operator.call('answerChat', answer);
  expect(await socket.next('message:new')).toMatchObject({
    body: 'Good morning',
    fromOperator: true,
  });
  expect(bodiesOf(await account.call('listMyMessages'))).toEqual(['<b>Hello</b>', 'Good morning']);
  expect(await waitingIds()).not.toContain(params.id);
  const { items } = await server.operator.call('listChats', { query: { view: 'all' } });
  expect(items[0]).toMatchObject({ userId: account.id, lastMessage: { body: 'Good morning' } });
});

test('a queue sent twice, over two connections at once, is stored once and in order', async () => {
  const account = await server.newAccount();
  const sockets = [await openSocket(account), await openSocket(account)];
  const queue = ['one', 'two', 'three', 'four'];
  for (const socket of sockets) {
    for (const body of queue) socket.send('message:send', { clientId: body, body });
    socket.send('message:send', { clientId: 'blank', body: ' ' });
  }
  for (const socket of sockets) {
    expect(await socket.next('error')).toMatchObject({
      clientId: 'blank',
      fieldCodes: { body: 'required' },
    });
  }
  expect(bodiesOf(await account.call('listMyMessages'))).toEqual(queue);
});

test('a repeat is acknowledged with the stored message', async () => {
  const { socket, message } = await newChat();
  socket.send('message:send', { clientId: message.clientId, body: message.body });
  expect(await socket.next('message:new')).toEqual(message);
});

test.each(['가', '\u0001', '😀'])(
  'the longest message of %j is delivered whole',
  async (letter) => {
    const body = letter.repeat(MAX_MESSAGE_LENGTH / letter.length);
    expect((await newChat(body)).message.body).toBe(body);
  }
);

test('a chat is private, and goes with its account', async () => {
  const stranger = await newChat('Mine');
  const { account, params } = await newChat('Private');
  stranger.socket.send('message:send', { body: 'Mine too' });
  expect((await stranger.socket.next('message:new')).body).toBe('Mine too');
  expect(bodiesOf(await stranger.account.call('listMyMessages'))).toEqual(['Mine', 'Mine too']);

  expect(bodiesOf(await server.operator.call('listChatMessages', { params }))).toEqual(['Private']);
  await account.call('deleteAccount');
  expect((await server.operator.refusal('listChatMessages', { params })).status).toBe(404);
});

test('the FAQ is searched in either language, however it is spaced', async () => {
  const topicsFor = async (search: string) =>
    (await server.operator.call('listFaq', { query: { search } })).items.map(({ topic }) => topic);
  for (const search of ['연체이자', ' 연체  이자 ', 'LATE interest'])
    expect(await topicsFor(search)).toEqual(['deposits']);
  expect(await topicsFor('_')).toEqual([]);
});

test('an operator adds, changes and removes a question', async () => {
  const { operator } = server;
  const find = async () =>
    (await operator.call('listFaq', { query: { topic: 'shop', search: 'Jeju' } })).items;
  const body = {
    topic: 'shop',
    question: { en: 'To Jeju?', ko: '제주도요?' },
    answer: { en: 'No', ko: '아니요' },
  } as const;
  const params = { id: (await operator.call('addFaqEntry', { body })).id };
  const revised = { ...body, answer: { en: 'Yes', ko: '네' } };
  await operator.call('reviseFaqEntry', { params, body: revised });
  expect(await find()).toEqual([{ ...params, ...revised }]);
  await operator.call('removeFaqEntry', { params, body: { reason: 'Answered elsewhere' } });
  expect(await find()).toEqual([]);
});
