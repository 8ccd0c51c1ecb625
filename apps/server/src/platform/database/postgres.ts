import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_FOLDER } from '../paths';
import type { Settings } from '../settings';

import { DRIZZLE_OPTIONS } from './handle';
import type { Database } from './handle';
import { namedQueues } from './queues';

const RECONNECT_MS = 500;
const MAX_JOB_CONNECTIONS = 4;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(settings: Settings, log: Logger): Database {
  const connection = {
    connectionString: settings.DATABASE_URL,
    keepAlive: true,
    // Compiling takes longer than any of our queries does.
    options: '-c timezone=UTC -c jit=off',
  };
  const pool = new pg.Pool({ ...connection, max: settings.DATABASE_CONNECTIONS });
  const noteLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const inTurn = namedQueues();
  let listener: pg.Client | undefined;

  const listen: Database['listen'] = async (channel, onMessage, onGap) => {
    if (pool.ending) return;
    listener = new pg.Client(connection)
      .on('notification', ({ payload = '' }) => onMessage(payload))
      .on('error', noteLoss)
      .on('end', () => {
        const reconnect = (): unknown => listen(channel, onMessage, onGap).then(onGap, noteLoss);
        if (!pool.ending) setTimeout(reconnect, RECONNECT_MS).unref();
      });
    await listener.connect();
    await listener.query(`listen ${pg.escapeIdentifier(channel)}`);
  };

  return {
    db,
    jobConnections: Math.min(MAX_JOB_CONNECTIONS, Math.floor(settings.DATABASE_CONNECTIONS / 5)),
    listen,
    migrate: () => migrate(db, { migrationsFolder: MIGRATIONS_FOLDER }),
    exclusive: (name, work) =>
      inTurn(name, async () => {
        const holder = await pool.connect();
        try {
          await holder.query('select pg_advisory_lock(hashtext($1))', [name]);
          return await work();
        } finally {
          await holder.query('select pg_advisory_unlock_all()').finally(() => holder.release());
        }
      }),
    async close() {
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
