import type { Post } from '@group-savings/core';
import { and, eq, getTableColumns, isNotNull, not, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { found } from '../../platform';
import type { Answer, Caller, Queries } from '../../platform';
import { users } from '../accounts/tables';

import { postLikes, postReports, posts } from './tables';

export type Reader = Pick<Caller, 'id' | 'operator'>;

const { bodyHtml, layout, ...lightColumns } = getTableColumns(posts);

export const summaryColumns = { ...lightColumns, nickname: users.nickname };
export const isAuthor = eq(users.id, posts.authorId);

/** This post, unless it is hidden from the reader. */
export function readablePost(id: string, reader: Reader): SQL | undefined {
  const shownOrOwn = or(not(posts.hidden), eq(posts.authorId, reader.id));
  return and(eq(posts.id, id), reader.operator ? undefined : shownOrOwn);
}

export async function readPost(
  queries: Queries,
  id: string,
  reader: Reader
): Promise<Answer<Post>> {
  return found(
    await queries
      .select({
        ...summaryColumns,
        bodyHtml,
        layout,
        liked: isNotNull(postLikes.userId).mapWith(Boolean),
        reported: isNotNull(postReports.userId).mapWith(Boolean),
      })
      .from(posts)
      .leftJoin(users, isAuthor)
      .leftJoin(postLikes, and(eq(postLikes.postId, id), eq(postLikes.userId, reader.id)))
      .leftJoin(postReports, and(eq(postReports.postId, id), eq(postReports.userId, reader.id)))
      .where(readablePost(id, reader))
  );
}
