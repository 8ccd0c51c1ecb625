import { eq } from 'drizzle-orm';

import { forgetAnswersAbout } from '../../platform';
import type { ServerModule } from '../module';

import { registerChatRoutes } from './chatRoutes';
import { registerFaqRoutes } from './faqRoutes';
import { STARTER_FAQ } from './starterFaq';
import { faqEntries, supportThreads } from './tables';

export { takeMessage } from './messages';

export const supportModule: ServerModule = {
  register(api, services) {
    registerChatRoutes(api, services);
    registerFaqRoutes(api, services);
  },

  async install(tx) {
    await tx.insert(faqEntries).values(STARTER_FAQ);
  },

  async eraseAccount(tx, userId) {
    const own = eq(supportThreads.userId, userId);
    await forgetAnswersAbout(
      tx,
      tx.select({ id: supportThreads.id }).from(supportThreads).where(own)
    );
    await tx.delete(supportThreads).where(own);
  },
};
