import type { PostView } from '@group-savings/core/operator';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { newestFirst } from '../../platform';
import type { Api } from '../../platform';
import { users } from '../accounts/tables';
import type { Services } from '../module';

import { ruleOnPost } from './reactions';
import { isAuthor, readPost, summaryColumns } from './reading';
import { postReports, posts } from './tables';
import { publishPost, reviseArticle } from './writing';

const VIEWS: Record<PostView, SQL> = {
  reported: sql`${posts.openReports} > 0`,
  hidden: sql`${posts.hidden}`,
  user: eq(posts.kind, 'user'),
  article: eq(posts.kind, 'article'),
};

export function registerOperatorRoutes(api: Api, { db, clock }: Services): void {
  api.handle('reviewPosts', ({ query }) => {
    const withBodies = db
      .select({ ...summaryColumns, bodyHtml: posts.bodyHtml })
      .from(posts)
      .leftJoin(users, isAuthor);
    return newestFirst(withBodies, posts.serial, query, VIEWS[query.view]);
  });

  api.handle('hidePost', ({ params, commit }) => commit((tx) => ruleOnPost(tx, params.id, true)));
  api.handle('restorePost', ({ params, commit }) =>
    commit((tx) => ruleOnPost(tx, params.id, false))
  );

  api.handle('listPostReports', ({ params, query }) => {
    const signed = db
      .select({ ...getTableColumns(postReports), nickname: users.nickname })
      .from(postReports)
      .innerJoin(users, eq(users.id, postReports.userId));
    return newestFirst(signed, postReports.serial, query, eq(postReports.postId, params.id));
  });

  api.handle('publishArticle', ({ caller, body, commit }) =>
    commit(async (tx) => readPost(tx, await publishPost(tx, null, body, clock.now()), caller))
  );

  api.handle('reviseArticle', ({ caller, params, body, commit }) =>
    commit(async (tx) => readPost(tx, await reviseArticle(tx, params.id, body), caller))
  );
}
