import { LANGUAGES } from '@group-savings/core';
import { eq } from 'drizzle-orm';

import type { ServerModule } from '../module';

import { registerOperatorRoutes } from './operatorRoutes';
import { eraseReactions } from './reactions';
import { registerCommunityRoutes } from './routes';
import { STARTER_ARTICLES } from './starterArticles';
import { posts } from './tables';
import { dropAbandonedPictures, publishPost } from './writing';

export { addComment, reportPost, setLike } from './reactions';
export { publishPost } from './writing';

export const communityModule: ServerModule = {
  register(api, services) {
    registerCommunityRoutes(api, services);
    registerOperatorRoutes(api, services);
  },

  async install(tx, now) {
    for (const { title, bodyHtml } of STARTER_ARTICLES) {
      for (const language of LANGUAGES) {
        await publishPost(
          tx,
          null,
          { language, title: title[language], bodyHtml: bodyHtml[language] },
          now
        );
      }
    }
  },

  daily: { afterwards: ({ db }, day) => dropAbandonedPictures(db, day) },

  async eraseAccount(tx, userId) {
    await tx.delete(posts).where(eq(posts.authorId, userId));
    await eraseReactions(tx, userId);
  },
};
