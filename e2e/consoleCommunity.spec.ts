import { canvas, newPost } from '../apps/server/test/support/community';
import { openSocket } from '../apps/server/test/support/socket';

import {
  button,
  carryOut,
  expect,
  field,
  openApp,
  openConsole,
  rowWith,
  seen,
  test,
} from './support';

test('an article and a question written in the console appear in the app', async ({
  page,
  server,
}) => {
  await openConsole(page, server.operator, 'articles');
  await button(page, 'Write an article').click();
  await page.getByLabel(/^Title/).fill('Pay yourself first');
  await field(page, 'Body').fill('Save on payday');
  await button(page, 'Heading').click();
  await page.locator('[type=file]').setInputFiles({
    name: 'chart.png',
    mimeType: 'image/png',
    buffer: await canvas().png().toBuffer(),
  });
  await expect(field(page, 'Body').locator('img[src]')).toBeVisible();
  await button(page, 'Publish').click();
  await carryOut(rowWith(page, 'Pay yourself first'), 'Edit', { Title: 'Save first' });

  await openConsole(page, server.operator, 'faq');
  await carryOut(rowWith(page, 'What is a stage?'), 'Edit', {
    'Answer in English': 'A savings circle.',
  });

  await openApp(page, await server.newAccount(), '/community');
  await button(page, /Save first/).click();
  await expect(page.getByRole('heading', { name: 'Save on payday' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'A picture in this post' })).toBeVisible();
  await page.goto(`${server.url}/app/me/faq`);
  await button(page, 'What is a stage?').click();
  await expect(seen(page, 'A savings circle.')).toBeVisible();
});

test('an operator hides a reported post and answers a chat in the console', async ({
  page,
  server,
}) => {
  const [author, reader] = await server.newMembers(2);
  const params = await newPost(author, '<p>Cheap coupons</p>', '<b>For sale</b>');
  await reader.call('reportPost', { params, body: { reason: 'An advert' } });
  await openConsole(page, server.operator, 'posts');
  await button(rowWith(page, '<b>For sale</b>'), 'View').click();
  await expect(rowWith(page, 'An advert')).toBeVisible();
  await page.keyboard.press('Escape');
  await carryOut(rowWith(page, '<b>For sale</b>'), 'Hide', { Reason: 'Selling' });
  expect((await reader.refusal('getPost', { params })).status).toBe(404);

  await openConsole(page, server.operator, 'chats');
  await expect(seen(page, 'No chats here.')).toBeVisible();
  (await openSocket(author)).send('message:send', { body: '<i>Why</i> was it hidden?' });
  await button(rowWith(page, '<i>Why</i> was it hidden?'), 'Answer').click();
  await page.getByLabel(/^Reply/).fill('It was an advert.');
  await button(page, 'Send').click();
  await expect(seen(page.getByRole('log'), 'It was an advert.')).toBeVisible();

  await openApp(page, author, '/me/chat');
  await expect(seen(page, 'It was an advert.')).toBeVisible();
});
