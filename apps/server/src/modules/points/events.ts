import { dueTime, koreanDay, startOfDay } from '@group-savings/core';
import type { OfferedEvent } from '@group-savings/core';
import type { EventInput } from '@group-savings/core/operator';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';

import { post } from '../../ledger';
import { fingerprint, found, newestFirst, onlyRow, Refusal } from '../../platform';
import type { Answer, Api, Tx } from '../../platform';
import { lockCaller } from '../accounts';
import type { Services } from '../module';

import { reward } from './reward';
import { eventEntries, events } from './tables';

export function eventRow({ firstDay, lastDay, ...rest }: EventInput): typeof events.$inferInsert {
  return { ...rest, startsAt: startOfDay(firstDay), endsAt: dueTime(lastDay) };
}

async function joinEvent(
  tx: Tx,
  userId: string,
  eventId: string,
  now: Date
): Promise<Answer<OfferedEvent>> {
  const { personKey } = await lockCaller(tx, userId);
  const event = found(await tx.select().from(events).where(eq(events.id, eventId)));
  const added = await tx
    .insert(eventEntries)
    .values({ userId, eventId, personHash: fingerprint(`${eventId} ${personKey}`) })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw new Refusal('event_already_joined');
  if (now < event.startsAt || koreanDay(now) > koreanDay(event.endsAt))
    throw new Refusal('event_not_open');
  await post(tx, [reward(userId, event.points, 'event', eventId, now)]);
  return { ...event, joined: true };
}

export function registerEventRoutes(api: Api, { db, clock }: Services): void {
  api.handle('listEvents', ({ caller, query }) => {
    const withEntry = db
      .select({
        ...getTableColumns(events),
        joined: sql<boolean>`${eventEntries.userId} is not null`,
      })
      .from(events)
      .leftJoin(
        eventEntries,
        and(eq(eventEntries.eventId, events.id), eq(eventEntries.userId, caller.id))
      );
    return newestFirst(
      withEntry,
      events.serial,
      query,
      gte(events.endsAt, startOfDay(clock.today()))
    );
  });

  api.handle('joinEvent', ({ caller, params, commit }) =>
    commit((tx) => joinEvent(tx, caller.id, params.id, clock.now()))
  );

  api.handle('listAllEvents', ({ query }) =>
    newestFirst(db.select().from(events), events.serial, query)
  );

  api.handle('createEvent', ({ body, commit }) =>
    commit(async (tx) => onlyRow(await tx.insert(events).values(eventRow(body)).returning()))
  );

  api.handle('changeEvent', ({ params, body, commit }) =>
    commit(async (tx) =>
      found(await tx.update(events).set(eventRow(body)).where(eq(events.id, params.id)).returning())
    )
  );
}
