import { and, desc, eq, getTableColumns, lt, lte, not } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, toPage } from '../../platform';
import type { ServerModule } from '../module';
import { stages } from '../stages/tables';

import { notices } from './tables';

export * from './notify';

export const inboxModule: ServerModule = {
  register(api, { db }) {
    api.handle('listNotices', async ({ caller, query }) => {
      const before = readCursor(query, z.int()) ?? Number.MAX_SAFE_INTEGER;
      const rows = await db
        .select({ ...getTableColumns(notices), stageName: stages.name })
        .from(notices)
        .leftJoin(stages, eq(stages.id, notices.stageId))
        .where(and(eq(notices.userId, caller.id), lt(notices.id, before)))
        .orderBy(desc(notices.id))
        .limit(query.limit + 1);
      return toPage(rows, query, ({ id }) => id);
    });

    api.handle('readNotices', async ({ caller, body }) => {
      await db
        .update(notices)
        .set({ read: true })
        .where(and(eq(notices.userId, caller.id), not(notices.read), lte(notices.id, body.upTo)));
    });
  },

  async eraseAccount(tx, userId) {
    await tx.delete(notices).where(eq(notices.userId, userId));
  },
};
