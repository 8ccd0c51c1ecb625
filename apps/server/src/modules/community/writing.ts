import { addDays, startOfDay } from '@group-savings/core';
import type { Day, Language, PostInput } from '@group-savings/core';
import { and, between, eq, inArray, isNotNull, notExists } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { BadInput, found, onlyRow } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { usablePictures } from '../pictures';
import { pictures } from '../pictures/tables';

import { layoutOf, plainTextOf } from './layout';
import { sanitizeBody } from './sanitize';
import { postPictures, posts } from './tables';

const EXCERPT_LENGTH = 140;
const DRAFT_PICTURE_DAYS = 30;

type Written = PostInput & { language?: Language | null };
type Content = Written & Pick<typeof posts.$inferSelect, 'layout' | 'excerpt' | 'cover'>;

/** Cleans what was written, has `store` save it, and records which pictures it shows. */
async function savePost(
  tx: Tx,
  authorId: string | null,
  written: Written,
  store: (content: Content) => Promise<{ id: string }>
): Promise<string> {
  const { bodyHtml, pictureIds } = sanitizeBody(written.bodyHtml);
  const shown = await usablePictures(tx, pictureIds, authorId);
  const layout = layoutOf(bodyHtml, shown);
  const excerpt = [...plainTextOf(layout)].slice(0, EXCERPT_LENGTH).join('');
  const cover = shown.find(({ id }) => id === pictureIds[0])?.path ?? null;
  if (!excerpt && !cover) throw new BadInput({ bodyHtml: 'required' });

  const { id: postId } = await store({ ...written, bodyHtml, layout, excerpt, cover });
  if (cover)
    await tx.insert(postPictures).values(shown.map(({ id }) => ({ postId, pictureId: id })));
  return postId;
}

/** Without an author, it is an article. Gives its id. */
export function publishPost(
  tx: Tx,
  authorId: string | null,
  written: Written,
  createdAt: Date
): Promise<string> {
  const origin = { authorId, kind: authorId ? 'user' : 'article', createdAt } as const;
  return savePost(tx, authorId, written, async (content) =>
    onlyRow(
      await tx
        .insert(posts)
        .values({ ...content, ...origin })
        .returning({ id: posts.id })
    )
  );
}

export async function reviseArticle(tx: Tx, id: string, written: Written): Promise<string> {
  const article = and(eq(posts.id, id), eq(posts.kind, 'article'));
  return savePost(tx, null, written, async (content) => {
    const revised = found(
      await tx.update(posts).set(content).where(article).returning({ id: posts.id })
    );
    await tx.delete(postPictures).where(eq(postPictures.postId, id));
    return revised;
  });
}

/** Deletes those of members' pictures, among these, that no post shows. */
async function dropUnshownPictures(queries: Queries, among: SQL): Promise<void> {
  const uses = queries.select().from(postPictures).where(eq(postPictures.pictureId, pictures.id));
  await queries.delete(pictures).where(and(among, isNotNull(pictures.ownerId), notExists(uses)));
}

export async function deletePost(tx: Tx, authorId: string, id: string): Promise<void> {
  const own = and(eq(posts.id, id), eq(posts.authorId, authorId));
  const { layout } = found(await tx.delete(posts).where(own).returning({ layout: posts.layout }));
  const pictureIds = layout.blocks.flatMap(({ picture }) => picture?.id ?? []);
  await dropUnshownPictures(tx, inArray(pictures.id, pictureIds));
}

/** Every date has its run, so each looks only at one day's uploads. */
export function dropAbandonedPictures(queries: Queries, day: Day): Promise<void> {
  const until = addDays(day, -DRAFT_PICTURE_DAYS);
  const uploadedThen = between(
    pictures.createdAt,
    startOfDay(addDays(until, -1)),
    startOfDay(until)
  );
  return dropUnshownPictures(queries, uploadedThen);
}
