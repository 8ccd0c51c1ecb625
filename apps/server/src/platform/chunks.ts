import { setImmediate } from 'node:timers/promises';

import { and, eq, notInArray } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Tx } from './database';
import { describeError } from './log';
import type { Platform } from './platform';
import { jobFaults } from './tables';

const DEFAULT_CHUNK_SIZE = 1000;
/** On PostgreSQL. The embedded database has one connection. */
const CHUNKS_AT_ONCE = 4;

/** Logs a job's failure and keeps it for the operator to see. */
export async function reportFault(
  { db, log, clock }: Platform,
  job: string,
  subject: string,
  err: unknown
): Promise<void> {
  log.error({ err, job, subject }, 'A job failed');
  const latest = { message: describeError(err), at: clock.now() };
  await db
    .insert(jobFaults)
    .values({ job, subject, ...latest })
    .onConflictDoUpdate({ target: [jobFaults.job, jobFaults.subject], set: latest });
}

interface ChunkedJob {
  job: string;
  ids: readonly string[];
  chunkSize?: number;
  work(tx: Tx, ids: string[]): Promise<unknown>;
}

/**
 * Works through records, a chunk to a transaction. A failing chunk is halved until the faulty
 * record is found, which is reported and left for the next run.
 */
export async function inChunks(
  platform: Platform,
  { job, ids, chunkSize = DEFAULT_CHUNK_SIZE, work }: ChunkedJob
): Promise<void> {
  const faulty: string[] = [];
  async function attempt(chunk: string[]): Promise<void> {
    // The embedded database never yields by itself, and requests are waiting.
    await setImmediate();
    try {
      await platform.transaction((tx) => work(tx, chunk));
    } catch (error) {
      if (chunk.length > 1) {
        await attempt(chunk.slice(0, chunk.length / 2));
        return attempt(chunk.slice(chunk.length / 2));
      }
      faulty.push(...chunk);
      await reportFault(platform, job, chunk.join(), error);
    }
  }
  const chunks = Array.from({ length: Math.ceil(ids.length / chunkSize) }, (_, place) =>
    ids.slice(place * chunkSize, (place + 1) * chunkSize)
  );
  const inTurn = pLimit(platform.settings.DATABASE_URL ? CHUNKS_AT_ONCE : 1);
  await Promise.all(chunks.map((chunk) => inTurn(attempt, chunk))).finally(inTurn.clearQueue);
  const mended = and(eq(jobFaults.job, job), notInArray(jobFaults.subject, faulty));
  await platform.db.delete(jobFaults).where(mended);
}
