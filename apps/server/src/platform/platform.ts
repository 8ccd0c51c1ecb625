import type { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import { openBus } from './bus';
import type { Clock } from './clock';
import { databaseFault } from './database';
import type { Database, Queries, Tx } from './database';
import { isSandbox, StartupError } from './settings';
import type { Settings } from './settings';
import { StoredValue } from './storedValue';

export interface Platform {
  settings: Settings;
  log: Logger;
  clock: Clock;
  database: Database;
  /** Never use this inside a transaction: the embedded database would wait for ever. */
  db: Queries;
  bus: EventEmitter;
  /** Runs again after a deadlock, so `work` must touch nothing but the database. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;

const storedMode = new StoredValue<string>('mode');

async function holdToOneMode(db: Queries, settings: Settings): Promise<void> {
  const wanted = isSandbox(settings) ? 'sandbox' : 'real';
  const mode = await storedMode.read(db);
  if (mode === undefined) return storedMode.write(db, wanted);
  if (mode === wanted) return;
  throw new StartupError(
    `This database was made with ${mode} partners and cannot be opened with ${wanted} ones.`
  );
}

export async function openPlatform(
  parts: Pick<Platform, 'settings' | 'log' | 'clock' | 'database'>
): Promise<Platform> {
  const { database, settings } = parts;
  const { db } = database;
  await database.exclusive('migrations', async () => {
    await database.migrate();
    await holdToOneMode(db, settings);
  });

  const transaction: Platform['transaction'] = async (work) => {
    for (let tries = 1; ; tries += 1) {
      try {
        return await db.transaction(work);
      } catch (error) {
        if (databaseFault(error).code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
      }
    }
  };
  return { ...parts, db, transaction, bus: await openBus(database) };
}
