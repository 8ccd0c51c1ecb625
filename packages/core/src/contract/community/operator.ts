import * as z from 'zod';

import type { RouteTable } from '../route';
import { id, idParams, instant, pageOf, pageQuery } from '../shapes';
import { LANGUAGES } from '../wording';

import { pictureRoutes } from './pictures';
import { postInput, postShape, postSummaryShape } from './shapes';

export const POST_VIEWS = ['reported', 'hidden', 'user', 'article'] as const;
export type PostView = (typeof POST_VIEWS)[number];

const reviewedPostShape = postSummaryShape.extend({ bodyHtml: z.string(), openReports: z.int() });
export type ReviewedPost = z.output<typeof reviewedPostShape>;

const articleWrite = {
  access: 'operator',
  body: postInput.extend({ language: z.enum(LANGUAGES).nullable().default(null) }),
  response: postShape,
} as const;

export const communityOperatorRoutes = {
  uploadOperatorPicture: {
    ...pictureRoutes.uploadPicture,
    path: '/admin/pictures',
    access: 'operator',
  },
  reviewPosts: {
    method: 'GET',
    path: '/admin/posts',
    summary: "Reported posts, hidden posts, members' posts or articles, newest first",
    access: 'operator',
    query: pageQuery.extend({ view: z.enum(POST_VIEWS).default('reported') }),
    response: pageOf(reviewedPostShape),
  },
  listPostReports: {
    method: 'GET',
    path: '/admin/posts/:id/reports',
    summary: 'Who reported a post, and why',
    access: 'operator',
    params: idParams,
    query: pageQuery,
    response: pageOf(
      z.object({
        userId: id,
        nickname: z.string(),
        reason: z.string().nullable(),
        createdAt: instant,
      })
    ),
  },
  publishArticle: {
    ...articleWrite,
    method: 'POST',
    path: '/admin/articles',
    summary: 'Publish an article, to the readers of one language or to all',
    idempotent: true,
  },
  reviseArticle: {
    ...articleWrite,
    method: 'PUT',
    path: '/admin/articles/:id',
    summary: 'Change an article',
    params: idParams,
  },
} as const satisfies RouteTable;
