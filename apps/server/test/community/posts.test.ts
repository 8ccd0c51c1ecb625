import { beforeAll, describe, expect, test } from 'vitest';

import { hasPostgres, sharedServer } from '../support';
import { newPost } from '../support/community';

const server = sharedServer();
const ruling = { reason: 'Reviewed' };
let author, reader, others;
beforeAll(async () => void ([author, reader, ...others] = await server.newMembers(7)));

const idsOf = ({ items }) => items.map(({ id }) => id);
const newParams = async () => ({ id: (await newPost(author)).id });

test('a new database has the same number of articles in each language', async () => {
  for (const language of ['ko', 'en']) {
    const { items } = await reader.call('listPosts', { query: { kind: 'article', language } });
    expect(items.map((article) => article.language)).toEqual(Array(4).fill(language));
  }
});

test('a post is sanitised, stored once and paged newest first', async () => {
  const body = {
    title: ' <b>Hi</b>\n there ',
    bodyHtml: `<p>${'한글'.normalize('NFD')}<script>x()</script></p>`,
  };
  const first = await author.call('createPost', { body, key: 'once' });
  await author.call('createPost', { body, key: 'once' });
  expect(first).toMatchObject({
    title: '<b>Hi</b> there',
    bodyHtml: '<p>한글</p>',
    authorId: author.id,
    kind: 'user',
    likes: 0,
    hidden: false,
  });

  const second = await newPost(author);
  const query = { kind: 'user', limit: 1 };
  const top = await reader.call('listPosts', { query });
  const next = await reader.call('listPosts', { query: { ...query, cursor: top.nextCursor } });
  expect([...idsOf(top), ...idsOf(next)]).toEqual([second.id, first.id]);
});

test('an empty post is refused, and an unverified account only reads', async () => {
  const empty = await author.refusal('createPost', {
    body: { title: 'Hi', bodyHtml: '<p> <br></p>' },
  });
  expect(empty.fieldCodes).toEqual({ bodyHtml: 'required' });

  const account = await server.newAccount();
  const params = await newParams();
  expect((await account.call('getPost', { params })).excerpt).toBe('Hello');
  for (const route of [
    'createPost',
    'addComment',
    'likePost',
    'reportPost',
    'uploadPicture',
  ] as const) {
    expect((await account.refusal(route, { params })).code).toBe('not_verified');
  }
});

test('a like counts once and can be taken back', async () => {
  const params = await newParams();
  await reader.call('likePost', { params });
  expect(await reader.call('likePost', { params })).toEqual({ likes: 1, liked: true });
  expect(await reader.call('getPost', { params })).toMatchObject({ likes: 1, liked: true });
  expect(await author.call('getPost', { params })).toMatchObject({ likes: 1, liked: false });
  expect(await reader.call('likePost', { params, body: { liked: false } })).toEqual({
    likes: 0,
    liked: false,
  });
});

test('only its author deletes a comment or a post', async () => {
  const params = await newParams();
  const tooLong = await reader.refusal('addComment', { params, body: { body: '가'.repeat(501) } });
  expect(tooLong.fieldCodes).toEqual({ body: 'too_long' });
  const comment = await reader.call('addComment', { params, body: { body: '가'.repeat(500) } });
  expect((await author.call('listComments', { params })).items).toEqual([comment]);

  expect((await author.refusal('deleteComment', { params: comment })).status).toBe(404);
  await reader.call('deleteComment', { params: comment });
  expect((await reader.call('getPost', { params })).commentCount).toBe(0);

  expect((await reader.refusal('deletePost', { params })).status).toBe(404);
  await author.call('deletePost', { params });
  expect((await author.refusal('getPost', { params })).status).toBe(404);
});

test('five different members hide a post, and cannot hide it again once restored', async () => {
  const params = await newParams();
  const [fifth, ...four] = others;
  expect((await author.refusal('reportPost', { params })).code).toBe('own_post');
  for (const member of [...four, ...four]) await member.call('reportPost', { params });
  expect((await reader.call('getPost', { params })).hidden).toBe(false);

  await fifth.call('reportPost', { params, body: { reason: 'Spam' } });
  for (const route of ['getPost', 'listComments', 'likePost']) {
    expect((await reader.refusal(route, { params })).status).toBe(404);
  }
  expect(idsOf(await reader.call('listPosts'))).not.toContain(params.id);
  expect(idsOf(await author.call('listPosts', { query: { kind: 'mine' } }))).toContain(params.id);
  expect((await author.call('getPost', { params })).hidden).toBe(true);
  expect(idsOf(await server.operator.call('reviewPosts'))).toEqual([params.id]);
  expect((await server.operator.call('listPostReports', { params })).items[0].reason).toBe('Spam');

  await server.operator.call('restorePost', { params, body: ruling });
  for (const member of others) await member.call('reportPost', { params });
  expect((await reader.call('getPost', { params })).hidden).toBe(false);
  expect(idsOf(await server.operator.call('reviewPosts'))).toEqual([]);
});

test("an operator publishes, revises and hides an article, but cannot rewrite a member's post", async () => {
  const { operator } = server;
  const body = { title: 'Rates', bodyHtml: '<p>Old</p>' };
  const params = { id: (await operator.call('publishArticle', { body })).id };
  await operator.call('reviseArticle', { params, body: { ...body, bodyHtml: '<p>New</p>' } });
  expect(await reader.call('getPost', { params })).toMatchObject({
    kind: 'article',
    excerpt: 'New',
  });
  await operator.call('hidePost', { params, body: ruling });
  expect((await reader.refusal('getPost', { params })).status).toBe(404);
  expect(
    (await operator.refusal('reviseArticle', { params: await newParams(), body })).status
  ).toBe(404);
});

test('deleting an account erases its posts, comments, likes and reports', async () => {
  const leaver = await server.newMember();
  const own = await newPost(leaver);
  const params = await newParams();
  for (const body of ['One', 'Two']) await leaver.call('addComment', { params, body: { body } });
  await leaver.call('likePost', { params });
  await leaver.call('reportPost', { params });
  await leaver.call('deleteAccount');

  expect((await server.operator.refusal('getPost', { params: own })).status).toBe(404);
  expect(await reader.call('getPost', { params })).toMatchObject({ likes: 0, commentCount: 0 });
  expect(idsOf(await server.operator.call('reviewPosts'))).not.toContain(params.id);
});

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  const racing = sharedServer({ postgres: true });

  test('likes, comments and reports made at once are all counted', async () => {
    const [writer, ...crowd] = await racing.newMembers(6);
    const params = { id: (await newPost(writer)).id };
    const everyone = (route, body?) => crowd.map((member) => member.call(route, { params, body }));
    await Promise.all([
      ...everyone('likePost'),
      ...everyone('likePost'),
      ...everyone('addComment', { body: 'Hi' }),
    ]);
    await Promise.all(everyone('reportPost'));
    expect(await writer.call('getPost', { params })).toMatchObject({
      likes: 5,
      commentCount: 5,
      hidden: true,
    });
  });
});
