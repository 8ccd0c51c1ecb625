import * as z from 'zod';

import type { RouteTable } from '../route';
import { id, idParams, instant, optionalText, pageOf, pageQuery, requiredText } from '../shapes';

export const MAX_MESSAGE_LENGTH = 1000;
export const FAQ_TOPICS = ['stages', 'deposits', 'wallet', 'points', 'shop', 'account'] as const;
export type FaqTopic = (typeof FAQ_TOPICS)[number];

export const messageInput = z.object({ body: requiredText(MAX_MESSAGE_LENGTH) });

/** The data of a `message:send` frame. Sent again with the same `clientId`, it is stored once. */
export const messageFrame = messageInput.extend({
  clientId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
});

export const chatMessageShape = z.object({
  id,
  threadId: id,
  clientId: z.string(),
  fromOperator: z.boolean(),
  body: z.string(),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessageShape>;

export const supportThreadShape = z.object({
  id,
  userId: id,
  /** The same as `id`, since chat runs on this server. */
  externalConversationId: z.string(),
  nickname: z.string(),
  waiting: z.boolean(),
  lastMessage: chatMessageShape,
});

const inBothLanguages = z.object({ ko: z.string(), en: z.string() });

export const faqEntryShape = z.object({
  id,
  topic: z.enum(FAQ_TOPICS),
  question: inBothLanguages,
  answer: inBothLanguages,
});
export type FaqEntry = z.output<typeof faqEntryShape>;

export const supportRoutes = {
  listFaq: {
    method: 'GET',
    path: '/faq',
    summary: 'Questions and answers, in both languages',
    access: 'account',
    query: pageQuery.extend({
      topic: z.enum(FAQ_TOPICS).optional(),
      search: optionalText(100).optional(),
    }),
    response: pageOf(faqEntryShape),
  },
  getSupportHours: {
    method: 'GET',
    path: '/support/hours',
    summary: 'Whether chat and phone are staffed now, and when chat next is',
    access: 'account',
    response: z.object({ chatOpen: z.boolean(), phoneOpen: z.boolean(), chatOpensAt: instant }),
  },
  listMyMessages: {
    method: 'GET',
    path: '/support/messages',
    summary: "One's own chat with support, newest first",
    access: 'account',
    query: pageQuery,
    response: pageOf(chatMessageShape),
  },
  listChats: {
    method: 'GET',
    path: '/admin/chats',
    summary: 'Chats that wait for an answer, oldest first, or all chats, latest first',
    access: 'operator',
    query: pageQuery.extend({ view: z.enum(['waiting', 'all']).default('waiting') }),
    response: pageOf(supportThreadShape),
  },
  listChatMessages: {
    method: 'GET',
    path: '/admin/chats/:id/messages',
    summary: 'One chat, newest first',
    access: 'operator',
    params: idParams,
    query: pageQuery,
    response: pageOf(chatMessageShape).extend({ thread: supportThreadShape }),
  },
  answerChat: {
    method: 'POST',
    path: '/admin/chats/:id/messages',
    summary: 'Answer a chat',
    access: 'operator',
    idempotent: true,
    params: idParams,
    body: messageInput,
    response: chatMessageShape,
  },
} as const satisfies RouteTable;

export interface SupportServerEvents {
  'message:new': ChatMessage;
}
