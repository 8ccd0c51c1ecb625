import { createHash } from 'node:crypto';

import sharp from 'sharp';

import type { Client } from './client';

export function canvas(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: '#7C3AED' } });
}

/** The same grain every time, which compresses badly. */
export function noisyPhoto(width: number, height: number) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function newPicture(member: Client, bytes?: Buffer) {
  const base64 = (bytes ?? (await canvas().png().toBuffer())).toString('base64');
  return member.call('uploadPicture', { body: { base64 } });
}

export function newPost(member: Client, bodyHtml = '<p>Hello</p>', title = 'A post') {
  return member.call('createPost', { body: { title, bodyHtml } });
}
