import { EventEmitter } from 'node:events';

import type { ServerEvents } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { statement } from './database';
import type { Database, Queries } from './database';

const CHANNEL = 'group_savings';
const NOTIFY_LIMIT_BYTES = 7900;
const RECIPIENT_BYTES = 39;

/** The topic on which the bus says that messages may have been missed. */
export const GAP = 'gap';
/** Carries the id of an account whose sign-ins or rights changed. */
export const ACCESS_CHANGED = 'access';
export const SOCKET_EVENT = 'socket';
/** In place of an account's id: every operator, or every account. */
export const OPERATORS = 'operators';
export const EVERYONE = 'everyone';

const notify = statement(
  sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.placeholder('payloads')}::text[]) payload`
);

/** Every process hears these on `bus.on(topic)` once the transaction commits. */
export async function publish(queries: Queries, topic: string, messages: unknown[]): Promise<void> {
  if (messages.length === 0) return;
  await notify(queries, { payloads: messages.map((message) => JSON.stringify([topic, message])) });
}

/** Sends an event of at most 7 KB to these accounts' sockets once the transaction commits. */
export async function tell<Event extends keyof ServerEvents>(
  queries: Queries,
  userIds: Iterable<string>,
  event: Event,
  data: ServerEvents[Event]
): Promise<void> {
  const frame = { event, data };
  const room = NOTIFY_LIMIT_BYTES - Buffer.byteLength(JSON.stringify(frame));
  const perMessage = Math.max(1, Math.floor(room / RECIPIENT_BYTES));
  const waiting = [...new Set(userIds)];
  const messages: unknown[] = [];
  while (waiting.length > 0) messages.push({ to: waiting.splice(-perMessage), frame });
  await publish(queries, SOCKET_EVENT, messages);
}

export async function openBus(database: Database): Promise<EventEmitter> {
  const bus = new EventEmitter();
  await database.listen(
    CHANNEL,
    (payload) => bus.emit(...(JSON.parse(payload) as [string, unknown])),
    () => bus.emit(GAP)
  );
  return bus;
}
