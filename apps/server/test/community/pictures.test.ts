import { MAX_PICTURE_BYTES } from '@group-savings/core';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { encodePicture, storePicture } from '../../src/modules/pictures';
import { sharedServer } from '../support';
import { canvas, newPicture, newPost } from '../support/community';

const server = sharedServer({ now: '2027-02-01 10:00' });
let member;
beforeAll(async () => void (member = await server.newMember()));

const fetchPicture = ({ path }) => server.visitor.request('GET', path);
const tagOf = ({ path }) => `<img src="${path}">`;
const refusalOf = (bytes: Buffer, uploader = member) =>
  uploader.refusal('uploadPicture', { body: { base64: bytes.toString('base64') } });

test('a photo is served upright, scaled down and without its location', async () => {
  const photo = await canvas(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const { body, headers } = await fetchPicture(await newPicture(member, photo));
  const served = await sharp(body).metadata();
  expect(served).toMatchObject({ format: 'webp', width: 1131, height: 2262 });
  expect(served.exif).toBeUndefined();
  expect(headers.get('cache-control')).toContain('immutable');
});

test('a long screenshot stays wide enough to read', async () => {
  const screenshot = await canvas(1080, 9000).png().toBuffer();
  expect(await newPicture(member, screenshot)).toMatchObject({ width: 554, height: 4618 });
});

test.each(['png', 'webp', 'gif'] as const)(
  'takes a %s as a wrapped data address',
  async (format) => {
    const encoded = (await canvas().toFormat(format).toBuffer()).toString('base64');
    const base64 = `data:image/${format};base64,${encoded.replace(/.{20}/g, '$&\r\n')}`;
    expect(await member.call('uploadPicture', { body: { base64 } })).toMatchObject({
      width: 60,
      height: 40,
    });
  }
);

test('refuses what is not a whole picture, or is too large', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const jpeg = await canvas(900, 900).jpeg().toBuffer();
  for (const bytes of [svg, Buffer.from('hello'), jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await refusalOf(bytes)).toMatchObject({ status: 400, code: 'picture_unreadable' });
  }
  const manyPixels = await canvas(5001, 5000).jpeg().toBuffer();
  for (const bytes of [Buffer.concat([jpeg], MAX_PICTURE_BYTES + 1), manyPixels]) {
    expect(await refusalOf(bytes)).toMatchObject({ status: 413, code: 'picture_too_large' });
  }
  expect((await newPicture(member, Buffer.concat([jpeg], MAX_PICTURE_BYTES))).width).toBe(900);
});

test('a member uploads at most 100 pictures a day', async () => {
  const { db, clock } = server.services;
  const busy = await server.newMember();
  const bytes = await canvas().png().toBuffer();
  const encoded = await encodePicture(bytes);
  for (let count = 0; count < 99; count += 1) await storePicture(db, encoded, clock.now(), busy.id);
  await newPicture(busy);
  expect(await refusalOf(bytes, busy)).toMatchObject({ status: 429, code: 'picture_quota' });
});

test("a post holds up to ten of its author's own pictures", async () => {
  const picture = await newPicture(member);
  const post = await newPost(member, tagOf(picture).repeat(10));
  expect(post.cover).toBe(picture.path);
  expect(post.layout.blocks.map((block) => block.picture)).toEqual(Array(10).fill(picture));

  const faultOf = async (author, bodyHtml) =>
    (await author.refusal('createPost', { body: { title: 'Hi', bodyHtml } })).fieldCodes.bodyHtml;
  expect(await faultOf(member, tagOf(picture).repeat(11))).toBe('too_many_pictures');
  expect(await faultOf(await server.newMember(), tagOf(picture))).toBe('picture_source');
});

test('a picture goes with the last post that shows it, or with its account', async () => {
  const author = await server.newMember();
  const [shared, spare] = [await newPicture(author), await newPicture(author)];
  const posts = [await newPost(author, tagOf(shared)), await newPost(author, tagOf(shared))];
  const statuses = [];
  for (const { id } of posts) {
    await author.call('deletePost', { params: { id } });
    statuses.push((await fetchPicture(shared)).status);
  }
  expect(statuses).toEqual([200, 404]);
  await author.call('deleteAccount');
  expect((await fetchPicture(spare)).status).toBe(404);
});

test("a member's picture that is never posted goes after thirty days", async () => {
  const [posted, abandoned] = [await newPicture(member), await newPicture(member)];
  const base64 = (await canvas().png().toBuffer()).toString('base64');
  const ours = await server.operator.call('uploadOperatorPicture', { body: { base64 } });
  await newPost(member, tagOf(posted));
  await server.moveClock('2027-03-03 10:00');
  expect((await fetchPicture(abandoned)).status).toBe(200);
  await server.moveClock('2027-03-04 10:00');
  const answers = await Promise.all([posted, ours, abandoned].map(fetchPicture));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404]);
});
