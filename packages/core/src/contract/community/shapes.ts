import * as z from 'zod';

import { id, instant, requiredText } from '../shapes';
import { LANGUAGES } from '../wording';

import { pictureShape } from './pictures';

export const POST_KINDS = ['user', 'article'] as const;
export const MAX_TITLE_LENGTH = 100;
export const MAX_POST_HTML_LENGTH = 50_000;
export const MAX_POST_PICTURES = 10;
export const MAX_COMMENT_LENGTH = 500;
export const REPORTS_THAT_HIDE = 5;

export const postInput = z.object({
  title: requiredText(MAX_TITLE_LENGTH).overwrite((title) => title.replace(/\s+/g, ' ')),
  bodyHtml: requiredText(MAX_POST_HTML_LENGTH),
});
export type PostInput = z.output<typeof postInput>;

/** A web address as people type it, with or without `https://`. */
export const linkInput = z.object({
  address: requiredText(2000)
    .overwrite((typed) => (/^[a-z]+:(?!\d)/i.test(typed) ? typed : `https://${typed}`))
    .regex(/^https?:\/\/[^\s/.]+\.\S+$/i, 'link'),
});

const spanShape = z.object({
  text: z.string(),
  bold: z.boolean().optional(),
  italic: z.boolean().optional(),
  /** An index into the post's `links`. */
  link: z.int().optional(),
});
export type PostSpan = z.output<typeof spanShape>;

const blockShape = z.object({
  heading: z.boolean().optional(),
  /** How many lists it is inside. */
  indent: z.int(),
  /** The bullet or number, on the first block of a list item. */
  marker: z.string().optional(),
  spans: z.array(spanShape),
  picture: pictureShape.optional(),
});
export type PostBlock = z.output<typeof blockShape>;

const layoutShape = z.object({ blocks: z.array(blockShape), links: z.array(z.string()) });
export type PostLayout = z.output<typeof layoutShape>;

export const postSummaryShape = z.object({
  id,
  /** Null, like `nickname`, for an article. */
  authorId: id.nullable(),
  nickname: z.string().nullable(),
  kind: z.enum(POST_KINDS),
  language: z.enum(LANGUAGES).nullable(),
  title: z.string(),
  excerpt: z.string(),
  /** The path of its first picture. */
  cover: z.string().nullable(),
  likes: z.int(),
  commentCount: z.int(),
  hidden: z.boolean(),
  createdAt: instant,
});
export type PostSummary = z.output<typeof postSummaryShape>;

export const postShape = postSummaryShape.extend({
  bodyHtml: z.string(),
  /** The body as plain data, so that no client has to run markup to show it. */
  layout: layoutShape,
  liked: z.boolean(),
  reported: z.boolean(),
});
export type Post = z.output<typeof postShape>;

export const commentShape = z.object({
  id,
  postId: id,
  authorId: id,
  nickname: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type PostComment = z.output<typeof commentShape>;
