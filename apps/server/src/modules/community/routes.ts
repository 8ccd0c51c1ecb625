import { and, eq, getTableColumns, isNull, not, or } from 'drizzle-orm';

import { found, newestFirst } from '../../platform';
import type { Api } from '../../platform';
import { lockCaller } from '../accounts';
import { users } from '../accounts/tables';
import type { Services } from '../module';

import { addComment, deleteComment, reportPost, setLike } from './reactions';
import { isAuthor, readablePost, readPost, summaryColumns } from './reading';
import { comments, posts } from './tables';
import { deletePost, publishPost } from './writing';

export function registerCommunityRoutes(api: Api, { db, clock }: Services): void {
  api.handle('listPosts', ({ caller, query }) => {
    const { kind, language } = query;
    const inLanguage = language && or(isNull(posts.language), eq(posts.language, language));
    const filter =
      kind === 'mine'
        ? eq(posts.authorId, caller.id)
        : and(not(posts.hidden), kind && eq(posts.kind, kind), inLanguage);
    const summaries = db.select(summaryColumns).from(posts).leftJoin(users, isAuthor);
    return newestFirst(summaries, posts.serial, query, filter);
  });

  api.handle('getPost', ({ caller, params }) => readPost(db, params.id, caller));

  api.handle('createPost', ({ caller, body, commit }) =>
    commit(async (tx) => {
      await lockCaller(tx, caller.id);
      return readPost(tx, await publishPost(tx, caller.id, body, clock.now()), caller);
    })
  );

  api.handle('deletePost', ({ caller, params, commit }) =>
    commit((tx) => deletePost(tx, caller.id, params.id))
  );

  api.handle('likePost', ({ caller, params, body, commit }) =>
    commit((tx) => setLike(tx, { postId: params.id, userId: caller.id }, body.liked))
  );

  api.handle('reportPost', ({ caller, params, body, commit }) => {
    const report = { postId: params.id, userId: caller.id, reason: body.reason || null };
    return commit((tx) => reportPost(tx, { ...report, createdAt: clock.now() }));
  });

  api.handle('listComments', async ({ caller, params, query }) => {
    found(await db.select({ id: posts.id }).from(posts).where(readablePost(params.id, caller)));
    const signed = db
      .select({ ...getTableColumns(comments), nickname: users.nickname })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId));
    return newestFirst(signed, comments.serial, query, eq(comments.postId, params.id));
  });

  api.handle('addComment', ({ caller, params, body, commit }) =>
    commit((tx) => addComment(tx, { postId: params.id, userId: caller.id }, body.body, clock.now()))
  );

  api.handle('deleteComment', ({ caller, params, commit }) =>
    commit((tx) => deleteComment(tx, caller.id, params.id))
  );
}
