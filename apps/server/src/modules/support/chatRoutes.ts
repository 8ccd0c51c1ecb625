import { isSupportOpen, messageFrame, supportOpensAt } from '@group-savings/core';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import * as z from 'zod';

import { found, newestFirst, readCursor, toPage } from '../../platform';
import type { Api } from '../../platform';
import { users } from '../accounts/tables';
import { holidaySet } from '../holidays';
import type { Services } from '../module';

import { answerChat, takeMessage } from './messages';
import { supportMessages, supportThreads } from './tables';

export function registerChatRoutes(api: Api, { db, clock, transaction }: Services): void {
  const { id: threadId, lastMessageSerial } = supportThreads;
  const messages = () => db.select().from(supportMessages);
  const threads = () =>
    db
      .select({
        ...getTableColumns(supportThreads),
        serial: lastMessageSerial,
        externalConversationId: threadId,
        nickname: users.nickname,
        lastMessage: supportMessages,
      })
      .from(supportThreads)
      .innerJoin(users, eq(users.id, supportThreads.userId))
      .innerJoin(supportMessages, eq(supportMessages.serial, lastMessageSerial));

  api.onFrame('message:send', messageFrame, async (frame, caller) => {
    const repeated = await transaction((tx) =>
      takeMessage(tx, caller.id, { ...frame, createdAt: clock.now() })
    );
    // Only the sender missed the first announcement.
    return repeated && { event: 'message:new', data: repeated };
  });

  api.handle('getSupportHours', async () => {
    const now = clock.now();
    const holidays = await holidaySet(db);
    return {
      chatOpen: isSupportOpen('chat', now, holidays),
      phoneOpen: isSupportOpen('phone', now, holidays),
      chatOpensAt: supportOpensAt('chat', now, holidays),
    };
  });

  api.handle('listMyMessages', async ({ caller, query }) => {
    const [own] = await db
      .select()
      .from(supportThreads)
      .where(eq(supportThreads.userId, caller.id));
    if (!own) return { items: [], nextCursor: null };
    return newestFirst(
      messages(),
      supportMessages.serial,
      query,
      eq(supportMessages.threadId, own.id)
    );
  });

  api.handle('listChats', async ({ query }) => {
    if (query.view === 'all') return newestFirst(threads(), lastMessageSerial, query);
    const rows = await threads()
      .where(
        and(sql`${supportThreads.waiting}`, gt(lastMessageSerial, readCursor(query, z.int()) ?? 0))
      )
      .orderBy(lastMessageSerial)
      .limit(query.limit + 1);
    return toPage(rows, query, ({ serial }) => serial);
  });

  api.handle('listChatMessages', async ({ params, query }) => ({
    thread: found(await threads().where(eq(threadId, params.id))),
    ...(await newestFirst(
      messages(),
      supportMessages.serial,
      query,
      eq(supportMessages.threadId, params.id)
    )),
  }));

  api.handle('answerChat', ({ params, body, commit }) =>
    commit((tx) => answerChat(tx, params.id, { ...body, createdAt: clock.now() }))
  );
}
