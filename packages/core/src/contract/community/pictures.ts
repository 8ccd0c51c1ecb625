import * as z from 'zod';

import type { RouteTable } from '../route';
import { id, idParams } from '../shapes';
import type { HintTable, RefusalTable } from '../wording';

export const MAX_PICTURE_BYTES = 1024 * 1024;
export const MAX_PICTURE_BASE64_LENGTH = Math.floor(MAX_PICTURE_BYTES / 3) * 4;

const STORED_PIXELS = 1600 * 1600;
const STORED_SIDE_PX = 8000;

interface Size {
  width: number;
  height: number;
}

/** The size that a picture is stored at. It goes by area, so a long screenshot stays readable. */
export function storedPictureSize({ width, height }: Size, largestScale = 1): Size {
  const scale = Math.min(
    largestScale,
    Math.sqrt(STORED_PIXELS / (width * height)),
    STORED_SIDE_PX / Math.max(width, height)
  );
  const scaled = (side: number): number => Math.max(1, Math.floor(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

const PICTURE_PATH = /^\/pictures\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** The path of a picture on our own server. */
export const picturePath = z.string('picture_source').regex(PICTURE_PATH, 'picture_source');

export function pictureIdOf(path: string): string | undefined {
  return PICTURE_PATH.exec(path)?.[1];
}

export const pictureShape = z.object({ id, path: z.string(), width: z.int(), height: z.int() });
export type Picture = z.output<typeof pictureShape>;

export const pictureRoutes = {
  uploadPicture: {
    method: 'POST',
    path: '/pictures',
    summary: 'Store a JPEG, PNG, WebP or GIF of at most 1 MB',
    access: 'member',
    body: z.object({ base64: z.string('required').min(1, 'required') }),
    bodyLimitBytes: MAX_PICTURE_BYTES * 1.5,
    response: pictureShape,
  },
  getPicture: {
    method: 'GET',
    path: '/pictures/:id',
    summary: 'A stored picture',
    access: 'public',
    params: idParams,
    produces: 'image/webp',
  },
} as const satisfies RouteTable;

export const pictureRefusals = {
  picture_too_large: {
    status: 413,
    en: 'A picture may be at most 1 MB and 25 megapixels.',
    ko: '사진은 1MB, 2,500만 화소까지 올릴 수 있어요.',
  },
  picture_unreadable: {
    status: 400,
    en: 'This is not a whole JPEG, PNG, WebP or GIF picture.',
    ko: '손상되지 않은 JPEG, PNG, WebP, GIF 사진만 올릴 수 있어요.',
  },
  picture_quota: {
    status: 429,
    en: 'You can add {{limit}} pictures a day. Try again tomorrow.',
    ko: '사진은 하루에 {{limit}}장까지 올릴 수 있어요. 내일 다시 해 주세요.',
  },
} satisfies RefusalTable;

export const pictureHints = {
  picture_source: {
    en: 'One of the pictures is not stored here. Remove it and add it again.',
    ko: '저장되지 않은 사진이 있어요. 지운 뒤 다시 올려 주세요.',
  },
} satisfies HintTable;
