import { MAX_PICTURE_BYTES, storedPictureSize } from '@group-savings/core';
import sharp from 'sharp';

import { Refusal } from '../../platform';

const MAX_PIXELS = 25_000_000;
const QUALITIES = [80, 50, 20];
// Checked first, so that no other decoder, least of all the one for SVG, ever sees an upload.
const ACCEPTED_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

export interface EncodedPicture {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Anything that sharp reads, as an upright WebP with none of its metadata. */
export async function encodePicture(source: Buffer): Promise<EncodedPicture> {
  const size = storedPictureSize((await sharp(source).metadata()).autoOrient);
  for (const quality of QUALITIES) {
    const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
      .resize({ ...size, fit: 'fill' })
      .webp({ quality })
      .toBuffer({ resolveWithObject: true });
    if (info.size <= MAX_PICTURE_BYTES)
      return { bytes: data, width: info.width, height: info.height };
  }
  throw new Refusal('picture_too_large');
}

export async function encodeUpload(base64: string): Promise<EncodedPicture> {
  const source = Buffer.from(base64.replace(/^data:[\w/+-]*;base64,/, ''), 'base64');
  if (source.length > MAX_PICTURE_BYTES) throw new Refusal('picture_too_large');
  if (!ACCEPTED_SIGNATURE.test(source.toString('latin1', 0, 12))) {
    throw new Refusal('picture_unreadable');
  }
  try {
    const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
    if (width * height > MAX_PIXELS) throw new Refusal('picture_too_large');
    return await encodePicture(source);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('picture_unreadable');
  }
}
