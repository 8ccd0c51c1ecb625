import * as z from 'zod';

import type { RouteTable } from '../route';
import { idParams, operatorReason, optionalText, pageOf, pageQuery, requiredText } from '../shapes';
import { LANGUAGES } from '../wording';

import { pictureRoutes } from './pictures';
import {
  commentShape,
  MAX_COMMENT_LENGTH,
  POST_KINDS,
  postInput,
  postShape,
  postSummaryShape,
} from './shapes';

const ruling = {
  method: 'POST',
  access: 'operator',
  params: idParams,
  body: z.object({ reason: operatorReason }),
} as const;

export const communityRoutes = {
  ...pictureRoutes,
  listPosts: {
    method: 'GET',
    path: '/posts',
    summary: 'Posts and articles, newest first. `mine` includes the hidden ones',
    access: 'account',
    query: pageQuery.extend({
      kind: z.enum([...POST_KINDS, 'mine']).optional(),
      language: z.enum(LANGUAGES).optional(),
    }),
    response: pageOf(postSummaryShape),
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, with its body cut down to the allowed tags',
    access: 'member',
    idempotent: true,
    body: postInput,
    response: postShape,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post. Only its author and operators can read a hidden one',
    access: 'account',
    params: idParams,
    response: postShape,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Delete one's own post, with its comments and pictures",
    access: 'member',
    params: idParams,
  },
  likePost: {
    method: 'POST',
    path: '/posts/:id/like',
    summary: 'Like a post, or take the like back',
    access: 'member',
    params: idParams,
    body: z.object({ liked: z.boolean().default(true) }),
    response: postShape.pick({ likes: true, liked: true }),
  },
  reportPost: {
    method: 'POST',
    path: '/posts/:id/report',
    summary: 'Report a post. Five different members hide it',
    access: 'member',
    params: idParams,
    body: z.object({ reason: optionalText(300).optional() }),
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first",
    access: 'account',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentShape),
  },
  addComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    idempotent: true,
    params: idParams,
    body: z.object({ body: requiredText(MAX_COMMENT_LENGTH) }),
    response: commentShape,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one's own comment",
    access: 'member',
    params: idParams,
  },
  hidePost: {
    ...ruling,
    path: '/admin/posts/:id/hide',
    summary: 'Hide a post and close its reports',
  },
  restorePost: {
    ...ruling,
    path: '/admin/posts/:id/restore',
    summary: 'Show a post and close its reports',
  },
} as const satisfies RouteTable;
