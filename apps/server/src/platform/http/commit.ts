import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQLWrapper } from 'drizzle-orm';

import { onlyRow } from '../database';
import type { Tx } from '../database';
import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import { fingerprint, sign } from '../secrets';
import { idempotencyKeys } from '../tables';

/** A request's transaction. Its idempotency key and its audit entry commit with the work. */
export interface Commit {
  <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /**
   * `work` records an intent and gives its id. `finish` runs after the commit and may call a
   * partner; a retry can run it again, also at the same moment. It may refuse only once it has
   * undone the work.
   */
  <Result>(work: (tx: Tx) => Promise<string>, finish: Finish<Result>): Promise<Result>;
}

type Work = (tx: Tx) => Promise<unknown>;
type Finish<Result = unknown> = (id: string) => Promise<Result>;

export interface KeyedRequest {
  userId: string;
  route: string;
  key: string;
  input: { params?: { id?: string } };
}

/** Drops the answers remembered about these records, whoever asked for them. */
export async function forgetAnswersAbout(tx: Tx, ids: SQLWrapper): Promise<void> {
  await tx.delete(idempotencyKeys).where(inArray(idempotencyKeys.subjectId, ids));
}

export async function commitPlainly(
  platform: Platform,
  work: Work,
  finish?: Finish
): Promise<unknown> {
  const committed = await platform.transaction(work);
  return finish ? finish(committed as string) : committed;
}

export async function commitOnce(
  { db, transaction }: Platform,
  { userId, route, key, input }: KeyedRequest,
  work: Work,
  finish?: Finish
): Promise<unknown> {
  const keyHash = fingerprint(`${route} ${key}`);
  // Signed with the key, which is not stored, so a card number cannot be guessed back from it.
  const inputHash = sign(key, JSON.stringify(input));
  const thisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash));

  const outcome = await transaction(async (tx) => {
    // A twin request waits here until the first has committed or failed.
    const claimed = await tx
      .insert(idempotencyKeys)
      .values({ userId, keyHash, inputHash, subjectId: input.params?.id, outcome: {} })
      .onConflictDoNothing()
      .returning();
    if (claimed.length === 0) {
      const earlier = onlyRow(await tx.select().from(idempotencyKeys).where(thisKey));
      if (earlier.inputHash !== inputHash) throw new Refusal('idempotency_conflict');
      return earlier.outcome;
    }
    const fresh = { committed: await work(tx) };
    await tx.update(idempotencyKeys).set({ outcome: fresh }).where(thisKey);
    return fresh;
  });
  if (!finish) return outcome.committed;
  if ('answer' in outcome) return outcome.answer;

  try {
    const answer = await finish(outcome.committed as string);
    await db
      .update(idempotencyKeys)
      .set({ outcome: { ...outcome, answer } })
      .where(and(thisKey, sql`${idempotencyKeys.outcome} -> 'answer' is null`));
    return answer;
  } catch (error) {
    if (error instanceof Refusal) await db.delete(idempotencyKeys).where(thisKey);
    throw error;
  }
}
