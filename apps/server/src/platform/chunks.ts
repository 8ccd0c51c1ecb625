import { setImmediate } from 'node:timers/promises';

import { and, eq, notInArray } from 'drizzle-orm';

import type { Tx } from './database';
import { describeError } from './log';
import type { Platform } from './platform';
import { jobFaults } from './tables';

const DEFAULT_CHUNK_SIZE = 1000;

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
 * Works through records, a chunk to a transaction, in no fixed order. A failing chunk is halved
 * until the faulty record is found, which is reported and left for the next run.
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
  let taken = 0;
  async function workThrough(): Promise<void> {
    while (taken < ids.length) await attempt(ids.slice(taken, (taken += chunkSize)));
  }
  const workers = Array.from({ length: platform.database.jobConnections }, workThrough);
  // None may still be working when a failure releases the job's lock.
  await Promise.allSettled(workers);
  await Promise.all(workers);
  const mended = and(eq(jobFaults.job, job), notInArray(jobFaults.subject, faulty));
  await platform.db.delete(jobFaults).where(mended);
}
