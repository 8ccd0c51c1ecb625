import { MAX_PICTURE_BYTES } from '@group-savings/core';

import { canvas, newPost, noisyPhoto } from '../apps/server/test/support/community';

import { button, checkScreen, expect, field, openApp, seen, test } from './support';

const MARKUP = '<img src=x onerror=alert(1)><b>hi</b>';

const toggle = (page, name) => page.getByRole('checkbox', { name, exact: true });
const file = (name, buffer) => ({ name, buffer, mimeType: `image/${name.split('.')[1]}` });

async function addPictures(page, files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add pictures').click();
  await (await choosing).setFiles(files);
}

/** Posts the draft, and gives what the server stored. */
async function publish(page, author) {
  await button(page, 'Post').click();
  await expect(field(page, 'Write a comment')).toBeVisible();
  const { items } = await author.call('listPosts', { query: { kind: 'mine' } });
  expect(items).toHaveLength(1);
  return author.call('getPost', { params: items[0] });
}

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('an unverified account reads posts and articles, and finds the events', async ({
    page,
    server,
  }) => {
    await openApp(page, await server.newAccount(), '/community');
    await expect(button(page, /제주 다녀왔어요/)).toBeVisible();
    await checkScreen(page, 'community');

    await page.getByRole('radio', { name: 'Money tips' }).click();
    await button(page, /which position suits you/).click();
    await expect(page.getByRole('heading', { name: 'Look at the true yearly rate' })).toBeVisible();
    await expect(field(page, 'Write a comment')).toHaveCount(0);
    await checkScreen(page, 'article');

    await button(page, 'Back').click();
    await button(page, 'Write a post').click();
    await expect(button(page, 'Verify identity')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /^Events/).click();
    await expect(page).toHaveURL(/\/events$/);
  });
});

test('a post has bold, lists, a link and a photo, and Hangul typed mid-sentence stays whole', async ({
  page,
  server,
}) => {
  const author = await server.newMember();
  await openApp(page, author, '/community/new');
  await field(page, 'Title').fill('나의 저축 계획');
  await field(page, 'Body').click();
  await page.keyboard.insertText('매달 모아요');
  for (let step = 0; step < 3; step += 1) await page.keyboard.press('ArrowLeft');

  // As a Korean keyboard does it: each syllable is rewritten in place until the next begins.
  const keyboard = await page.context().newCDPSession(page);
  for (const syllable of ['ㅁ모목', 'ㄷ도돈', 'ㅇ으을']) {
    for (const text of syllable)
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await keyboard.send('Input.insertText', { text: syllable.at(-1) });
  }
  await page.keyboard.type(' ');
  await expect(field(page, 'Body')).toHaveText('매달 목돈을 모아요');

  await field(page, 'Body').click();
  await page.keyboard.press('Enter');
  await toggle(page, 'Numbered list').click();
  await page.keyboard.type('Rent\n');
  await toggle(page, 'Bold').click();
  await expect(toggle(page, 'Bold')).toBeChecked();
  await page.keyboard.type('Deposit');
  await toggle(page, 'Bold').click();
  await page.keyboard.type('\n\n');
  await toggle(page, 'Link').click();
  await field(page, 'Web address').fill('two words');
  await button(page, 'Add link').click();
  await expect(seen(page, 'Enter a web address, such as example.com.')).toBeVisible();
  await field(page, 'Web address').fill('example.com');
  await button(page, 'Add link').click();

  const photo = await noisyPhoto(2000, 1000)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(MAX_PICTURE_BYTES);
  await addPictures(page, [file('photo.jpeg', photo)]);
  await expect(seen(page, /^Pictures 1\/10 · Saved/)).toBeVisible();
  await page.locator('.post-editor').evaluate((editor) => editor.scrollTo(0, 0));
  await checkScreen(page, 'write-post');

  const post = await publish(page, author);
  expect(post.bodyHtml).toBe(
    '<p>매달 목돈을 모아요</p><ol><li><p>Rent</p></li><li><p><strong>Deposit</strong></p></li></ol>' +
      `<p><a href="https://example.com">https://example.com</a></p><img src="${post.cover}" /><p></p>`
  );
  const { width, height } = post.layout.blocks.at(-1).picture;
  expect(height / width).toBeCloseTo(2, 1);
  await expect(page.getByRole('link', { name: 'https://example.com' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'A picture in this post' })).toHaveJSProperty(
    'naturalWidth',
    width
  );
});

test('pasted text keeps the allowed formats and loses the rest', async ({ page, server }) => {
  const author = await server.newMember();
  await openApp(page, author, '/community/new');
  await field(page, 'Title').fill('From my blog');
  await page.evaluate(
    (html) => navigator.clipboard.write([new ClipboardItem({ 'text/html': html })]),
    `<h1>Plan</h1><div style="color:red">Save <b>first</b><br>1 &lt; 2</div><img src="${server.url}/health">`
  );
  await field(page, 'Body').press('ControlOrMeta+v');
  await expect(field(page, 'Body')).toContainText('Plan');
  expect((await publish(page, author)).bodyHtml).toBe(
    '<p>Plan</p><p>Save <strong>first</strong><br />1 &lt; 2</p>'
  );
});

test('a post takes ten pictures in order, and an unreadable one is left out', async ({
  page,
  server,
}) => {
  const author = await server.newMember();
  const widths = [60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70];
  const [first, ...rest] = await Promise.all(
    widths.map(async (width) => file(`${width}.png`, await canvas(width).png().toBuffer()))
  );
  await openApp(page, author, '/community/new');
  await field(page, 'Title').fill('Album');

  await addPictures(page, [file('broken.png', Buffer.from('hello')), first]);
  await expect(seen(page, /^This is not a whole JPEG/)).toBeVisible();
  await addPictures(page, rest);
  await expect(seen(page, 'A post can hold up to 10 pictures.')).toBeVisible();
  await expect(seen(page, /^Pictures 10\/10/)).toBeVisible();
  await button(page, 'Remove picture').first().click();

  const { layout } = await publish(page, author);
  expect(layout.blocks.map(({ picture }) => picture.width)).toEqual(widths.slice(1, 10));
});

test('a failed post keeps its draft, over a restart too, until it is posted or discarded', async ({
  page,
  server,
}) => {
  const author = await server.newMember();
  await openApp(page, author, '/community/new');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await field(page, 'Title').fill('First thoughts');
  await field(page, 'Body').fill('Not these');
  await button(page, 'Discard draft').click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Body')).toHaveText('');

  await field(page, 'Title').fill('Second thoughts');
  await field(page, 'Body').fill('Worth keeping');
  await page.route('**/posts', (route) => route.abort(), { times: 1 });
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Body')).toHaveText('Worth keeping');

  await page.context().setOffline(true);
  await expect(button(page, 'Post')).toBeDisabled();
  await page.context().setOffline(false);
  expect(await publish(page, author)).toMatchObject({
    title: 'Second thoughts',
    excerpt: 'Worth keeping',
  });
  await button(page, 'Back').click();
  await expect(button(page, /Second thoughts/)).toBeVisible();
  await button(page, 'Write a post').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(field(page, 'Body')).toHaveText('');
});

test('a member likes, comments and reports, and markup shows as text', async ({ page, server }) => {
  const author = await server.newMember('<i>Kim</i>');
  const params = await newPost(author, '<p>How much do you put aside each month?</p>', MARKUP);
  await openApp(page, await server.newMember('<u>Lee</u>'), '/community');
  await expect(seen(page, '<i>Kim</i>')).toBeVisible();
  await seen(page, MARKUP).click();

  await toggle(page, 'Likes 0').click();
  await expect(toggle(page, 'Likes 1')).toBeChecked();
  await field(page, 'Write a comment').fill('가'.repeat(501));
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('too long');
  await field(page, 'Write a comment').fill(`So ${MARKUP}`);
  await button(page, 'Send').click();
  await expect(seen(page, '<u>Lee</u>')).toBeVisible();
  await expect(seen(page, `So ${MARKUP}`)).toBeVisible();
  await checkScreen(page, 'post');

  await button(page, 'Report post').click();
  await field(page, 'Reason (optional)').fill('Spam');
  await button(page, 'Report').click();
  await expect(seen(page, 'Reported')).toBeVisible();
  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'No comments yet. Be the first.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Kim.*Likes 1.*Comments 0/)).toBeVisible();
  expect((await server.operator.call('listPostReports', { params })).items).toMatchObject([
    { reason: 'Spam' },
  ]);
});

test('an operator hides a post in the app, and its author can still delete it', async ({
  page,
  server,
}) => {
  const [author, reader] = await server.newMembers(2);
  const path = `/community/${(await newPost(author)).id}`;
  await openApp(page, server.operator, path);
  await button(page, 'Hide post').click();
  await field(page, 'Reason').fill('An advert');
  await button(page, 'Hide').click();
  await expect(button(page, 'Restore post')).toBeVisible();

  await openApp(page, reader, path);
  await expect(seen(page, 'This post was deleted or hidden')).toBeVisible();

  await openApp(page, author, '/community');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await button(page, /Hidden/).click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'Nothing here yet')).toBeVisible();
});
