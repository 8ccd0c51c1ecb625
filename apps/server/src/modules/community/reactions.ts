import { REPORTS_THAT_HIDE } from '@group-savings/core';
import type { PostComment } from '@group-savings/core';
import { and, eq, sql } from 'drizzle-orm';

import { found, onlyRow, Refusal } from '../../platform';
import type { Answer, Tx } from '../../platform';
import { lockCaller } from '../accounts';

import { readablePost } from './reading';
import { comments, postLikes, postReports, posts } from './tables';

interface Reaction {
  postId: string;
  userId: string;
}

type Counts = Pick<
  typeof posts.$inferSelect,
  'authorId' | 'likes' | 'commentCount' | 'openReports'
>;

/** Reactions to one post take turns, which keeps its counts exact. */
async function lockPost(
  tx: Tx,
  { postId, userId }: Reaction
): Promise<Counts & { nickname: string }> {
  const member = await lockCaller(tx, userId);
  const { authorId, likes, commentCount, openReports } = posts;
  const post = found(
    await tx
      .select({ authorId, likes, commentCount, openReports })
      .from(posts)
      .where(readablePost(postId, member))
      .for('no key update')
  );
  return { ...post, nickname: member.nickname };
}

export async function setLike(
  tx: Tx,
  like: Reaction,
  liked: boolean
): Promise<{ likes: number; liked: boolean }> {
  const post = await lockPost(tx, like);
  const own = and(eq(postLikes.postId, like.postId), eq(postLikes.userId, like.userId));
  const change = liked
    ? (await tx.insert(postLikes).values(like).onConflictDoNothing().returning()).length
    : -(await tx.delete(postLikes).where(own).returning()).length;
  const likes = post.likes + change;
  await tx.update(posts).set({ likes }).where(eq(posts.id, like.postId));
  return { likes, liked };
}

export async function addComment(
  tx: Tx,
  { postId, userId }: Reaction,
  body: string,
  createdAt: Date
): Promise<Answer<PostComment>> {
  const { commentCount, nickname } = await lockPost(tx, { postId, userId });
  await tx
    .update(posts)
    .set({ commentCount: commentCount + 1 })
    .where(eq(posts.id, postId));
  const comment = { postId, authorId: userId, body, createdAt };
  return { ...onlyRow(await tx.insert(comments).values(comment).returning()), nickname };
}

export async function deleteComment(tx: Tx, authorId: string, id: string): Promise<void> {
  const own = and(eq(comments.id, id), eq(comments.authorId, authorId));
  const { postId } = found(await tx.delete(comments).where(own).returning());
  await tx
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} - 1` })
    .where(eq(posts.id, postId));
}

export async function reportPost(tx: Tx, report: typeof postReports.$inferInsert): Promise<void> {
  const post = await lockPost(tx, report);
  if (post.authorId === report.userId) throw new Refusal('own_post');
  const added = await tx.insert(postReports).values(report).onConflictDoNothing().returning();
  const openReports = post.openReports + added.length;
  await tx
    .update(posts)
    .set({ openReports, ...(openReports >= REPORTS_THAT_HIDE && { hidden: true }) })
    .where(eq(posts.id, report.postId));
}

/** Closes the reports too. Those who made them cannot report the post again. */
export async function ruleOnPost(tx: Tx, id: string, hidden: boolean): Promise<void> {
  found(
    await tx
      .update(posts)
      .set({ hidden, openReports: 0 })
      .where(eq(posts.id, id))
      .returning({ id: posts.id })
  );
  await tx.update(postReports).set({ open: false }).where(eq(postReports.postId, id));
}

export async function eraseReactions(tx: Tx, userId: string): Promise<void> {
  await tx.execute(sql`
    with erased as (delete from comments where author_id = ${userId} returning post_id)
    update posts set comment_count = comment_count - per_post.count
    from (select post_id, count(*) from erased group by post_id) per_post
    where id = per_post.post_id`);
  await tx.execute(sql`
    with erased as (delete from post_likes where user_id = ${userId} returning post_id)
    update posts set likes = likes - 1 from erased where id = erased.post_id`);
  // A post that reports have already hidden still waits for an operator.
  await tx.execute(sql`
    with erased as (delete from post_reports where user_id = ${userId} returning post_id, open)
    update posts set open_reports = open_reports - 1
    from erased where id = erased.post_id and erased.open and not hidden`);
}
