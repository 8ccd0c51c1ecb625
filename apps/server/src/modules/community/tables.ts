import { LANGUAGES, POST_KINDS } from '@group-savings/core';
import type { PostLayout } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, instantColumn, serialColumn } from '../../platform/database';
import { userIdColumn, users } from '../accounts/tables';
import { pictures } from '../pictures/tables';

export const posts = pgTable(
  'posts',
  {
    id: idColumn(),
    serial: serialColumn().unique('posts_serial'),
    /** Null for an article, which speaks for the service. */
    authorId: uuid().references(() => users.id),
    kind: text({ enum: POST_KINDS }).notNull(),
    /** Whose feed shows an article. Null is everyone's. */
    language: text({ enum: LANGUAGES }),
    title: text().notNull(),
    bodyHtml: text().notNull(),
    layout: jsonb().$type<PostLayout>().notNull(),
    excerpt: text().notNull(),
    cover: text(),
    likes: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    /** Reports made since an operator last ruled on the post. */
    openReports: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.kind, table.serial),
    index().on(table.authorId, table.serial),
    index('posts_reported')
      .on(table.serial)
      .where(sql`open_reports > 0`),
    index('posts_hidden')
      .on(table.serial)
      .where(sql`hidden`),
  ]
);

const postId = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const postPictures = pgTable(
  'post_pictures',
  {
    postId: postId(),
    pictureId: uuid()
      .notNull()
      .references(() => pictures.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.postId, table.pictureId] }), index().on(table.pictureId)]
);

export const postLikes = pgTable(
  'post_likes',
  { postId: postId(), userId: userIdColumn() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)]
);

export const postReports = pgTable(
  'post_reports',
  {
    postId: postId(),
    userId: userIdColumn(),
    serial: serialColumn(),
    reason: text(),
    open: boolean().notNull().default(true),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)]
);

export const comments = pgTable(
  'comments',
  {
    id: idColumn(),
    serial: serialColumn(),
    postId: postId(),
    authorId: userIdColumn(),
    body: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.postId, table.serial), index().on(table.authorId)]
);
