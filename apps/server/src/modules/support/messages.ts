import { randomUUID } from 'node:crypto';

import type { ChatMessage } from '@group-savings/core';
import { and, eq, not } from 'drizzle-orm';

import { found, onlyRow, OPERATORS, tell } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';

import { supportMessages, supportThreads } from './tables';

type Thread = typeof supportThreads.$inferSelect;
type MessageRow = typeof supportMessages.$inferSelect;
type Written = Pick<MessageRow, 'body' | 'createdAt'> & { clientId?: string };

function asMessage({ serial, createdAt, ...message }: MessageRow): ChatMessage {
  return { ...message, createdAt: createdAt.toISOString() };
}

/** The thread must be locked, so that its messages are numbered, stored and heard in one order. */
async function append(
  tx: Tx,
  thread: Thread,
  fromOperator: boolean,
  { clientId = randomUUID(), ...written }: Written
): Promise<ChatMessage> {
  const row = onlyRow(
    await tx
      .insert(supportMessages)
      .values({ ...written, clientId, fromOperator, threadId: thread.id })
      .returning()
  );
  await tx
    .update(supportThreads)
    .set({ waiting: !fromOperator, lastMessageSerial: row.serial })
    .where(eq(supportThreads.id, thread.id));
  const message = asMessage(row);
  await tell(tx, [thread.userId, OPERATORS], 'message:new', message);
  return message;
}

/** Stores and announces a member's message. If it is a repeat, gives the one stored before. */
export async function takeMessage(
  tx: Tx,
  userId: string,
  written: Written
): Promise<ChatMessage | undefined> {
  await lockCaller(tx, userId);
  const thread = onlyRow(
    await tx
      .insert(supportThreads)
      .values({ userId })
      .onConflictDoUpdate({ target: supportThreads.userId, set: { userId } })
      .returning()
  );
  const { threadId, fromOperator, clientId } = supportMessages;
  const [earlier] = await tx
    .select()
    .from(supportMessages)
    .where(and(eq(threadId, thread.id), not(fromOperator), eq(clientId, written.clientId ?? '')));
  if (!earlier) await append(tx, thread, false, written);
  return earlier && asMessage(earlier);
}

export async function answerChat(tx: Tx, id: string, written: Written): Promise<ChatMessage> {
  const thread = found(
    await tx.select().from(supportThreads).where(eq(supportThreads.id, id)).for('no key update')
  );
  return append(tx, thread, true, written);
}
