import { openSocket } from '../apps/server/test/support/socket';

import { button, checkScreen, expect, field, openApp, seen, test } from './support';

const MARKUP = '<img src=x onerror=alert(1)><b>hi</b>';

async function send(page, text, label = 'Write a message') {
  await field(page, label).fill(text);
  await button(page, 'Send').click();
  await expect(field(page, label)).toHaveValue('');
}

async function storedMessages({ operator }) {
  const [chat] = (await operator.call('listChats', { query: { view: 'all' } })).items;
  if (!chat) return [];
  const { items } = await operator.call('listChatMessages', { params: chat });
  return items.map(({ body }) => body).reverse();
}

test('acceptance check 11: on a Saturday, chat shows the notice and still takes the message', async ({
  page,
  server,
}) => {
  await server.moveClock('2027-01-16 11:00');
  await openApp(page, await server.newAccount(), '/me/settings');
  await button(page, '1:1 chat').click();
  await expect(seen(page, 'Replies on weekdays 9–18')).toBeVisible();
  await expect(seen(page, /back on Mon 18 January at 09:00/)).toBeVisible();
  await send(page, MARKUP);
  await expect(seen(page, 'Sent · 16 Jan, 11:00')).toBeVisible();
  await expect(seen(page, MARKUP)).toBeVisible();

  const [chat] = (await server.operator.call('listChats')).items;
  expect(chat).toMatchObject({ waiting: true, lastMessage: { body: MARKUP } });
  await server.operator.call('answerChat', { params: chat, body: { body: '네, 확인해 볼게요.' } });
  await expect(seen(page, '네, 확인해 볼게요.')).toBeInViewport();
  await checkScreen(page, 'chat');

  await server.moveClock('2027-01-18 09:00');
  await page.reload();
  await expect(seen(page, MARKUP)).toBeVisible();
  await expect(seen(page, 'Replies on weekdays 9–18')).toHaveCount(0);
});

test('messages written offline survive a restart and a lost acknowledgement, and arrive once, in order', async ({
  page,
  context,
  server,
}) => {
  const written = ['one', 'two', 'two', 'three'];
  await openApp(page, await server.newAccount(), '/me/chat');
  await expect(seen(page, 'How can we help?')).toBeVisible();
  await context.setOffline(true);
  await expect(seen(page, 'Offline')).toBeVisible();
  for (const text of written) await send(page, text);
  await expect(seen(page, 'Waiting to send')).toHaveCount(4);

  await page.goto('about:blank');
  let lost = 0;
  await page.routeWebSocket('**/ws', (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (lost > 0 || !String(frame).includes('"two"')) return socket.send(frame);
      lost += 1;
      return socket.close();
    });
  });
  await context.setOffline(false);
  await page.goto(`${server.url}/app/me`);
  await expect.poll(() => storedMessages(server)).toEqual(written);
  expect(lost).toBe(1);

  await page.goto(`${server.url}/app/me/chat`);
  await expect(seen(page, /^Sent/)).toHaveCount(4);
  await expect(seen(page, 'Waiting to send')).toHaveCount(0);
});

test('an operator hears of a long chat, reads back through it and replies in the app', async ({
  page,
  server,
}) => {
  await openApp(page, server.operator, '/me/chat');
  await expect(seen(page, 'No chats to answer')).toBeVisible();
  const socket = await openSocket(await server.newAccount('모으미'));
  for (let number = 1; number <= 25; number += 1)
    socket.send('message:send', { body: `Question ${number}` });
  await expect(button(page, /Question 25/)).toBeVisible();
  await checkScreen(page, 'chat-desk');

  await button(page, /모으미/).click();
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(seen(page, 'Question 1')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await send(page, 'Yes, to all of them.', 'Write a reply');
  await expect(page.getByRole('log').getByText('Yes, to all of them.')).toBeInViewport();
  expect((await storedMessages(server)).at(-1)).toBe('Yes, to all of them.');
  await button(page, 'Back').click();
  await expect(seen(page, 'No chats to answer')).toBeVisible();
});

test('the FAQ under Settings is searched, read and left for chat', async ({ page, server }) => {
  await openApp(page, await server.newAccount(), '/me/settings');
  await button(page, 'FAQ').click();
  await button(page, 'What is a stage?').click();
  await checkScreen(page, 'faq');

  await page.getByRole('searchbox').fill('LATE interest');
  await expect(button(page, 'What is a stage?')).toHaveCount(0);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await button(page, 'What happens if I pay late?').click();
  await expect(seen(page, /₩100 on ₩100,000 after two days/)).toBeVisible();
  await page.getByRole('radio', { name: 'Shop' }).click();
  await expect(seen(page, 'No answer matches')).toBeVisible();
  await button(page, 'Ask in 1:1 chat').click();
  await expect(field(page, 'Write a message')).toBeVisible();
});
