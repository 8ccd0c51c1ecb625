import { MINUTE_MS } from '@group-savings/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { fingerprint, onlyRow, Refusal } from '../../platform';
import type { Queries } from '../../platform';

import { attemptCounts } from './tables';

const MAX_ATTEMPTS = 10;
const WINDOW_MS = 15 * MINUTE_MS;

export async function refuseIfExhausted(db: Queries, subject: string): Promise<void> {
  const current = and(
    eq(attemptCounts.subjectHash, fingerprint(subject)),
    gt(attemptCounts.expiresAt, new Date())
  );
  const [attempts] = await db.select().from(attemptCounts).where(current);
  if (attempts && attempts.count >= MAX_ATTEMPTS) throw new Refusal('rate_limited');
}

/** Counted in the database, so that the limit holds over all processes. */
export async function countAttempt(
  db: Queries,
  subject: string,
  windowMs = WINDOW_MS
): Promise<void> {
  const subjectHash = fingerprint(subject);
  const expired = lte(attemptCounts.expiresAt, new Date());
  await db.delete(attemptCounts).where(and(eq(attemptCounts.subjectHash, subjectHash), expired));
  const counted = await db
    .insert(attemptCounts)
    .values({ subjectHash, count: 1, expiresAt: new Date(Date.now() + windowMs) })
    .onConflictDoUpdate({
      target: attemptCounts.subjectHash,
      set: { count: sql`${attemptCounts.count} + 1` },
    })
    .returning();
  if (onlyRow(counted).count > MAX_ATTEMPTS) throw new Refusal('rate_limited');
}

export async function forgetAttempts(queries: Queries, subject: string): Promise<void> {
  await queries.delete(attemptCounts).where(eq(attemptCounts.subjectHash, fingerprint(subject)));
}

export async function dropExpiredAttempts(db: Queries): Promise<void> {
  await db.delete(attemptCounts).where(lte(attemptCounts.expiresAt, new Date()));
}
