import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings } from '../../src/platform';
import { startServer } from '../../src/server';
import type { ServerOptions } from '../../src/server';

import { koreaTime, OPERATOR, sceneAt } from './actors';
import { newMemoryDatabase } from './memory';
import { newPostgresDatabase } from './postgres';

interface TestServerOptions extends ServerOptions {
  /** Korea time. The clock stands still until it is moved. */
  now?: string;
  postgres?: boolean;
  env?: Record<string, string>;
}

/** The real server on a free port and a new database. Jobs run only when told. */
export async function startTestServer({
  now = '2027-01-11 10:00',
  postgres = Boolean(process.env.TEST_ALL_ON_POSTGRES),
  env = {},
  ...options
}: TestServerOptions = {}) {
  const ownDatabase = postgres && !env.DATABASE_URL ? await newPostgresDatabase() : undefined;
  const dataFolder = mkdtempSync(join(tmpdir(), 'group-savings-'));
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: dataFolder,
    DATABASE_URL: ownDatabase?.url,
    OPERATOR_EMAIL: OPERATOR.email,
    OPERATOR_PASSWORD: OPERATOR.password,
    SANDBOX_CLOCK: koreaTime(now),
    ...env,
  });
  const inMemory = !settings.DATABASE_URL && !env.DATA_DIR;
  const database = inMemory ? await newMemoryDatabase() : undefined;
  const server = await startServer(settings, { database, ...options });
  return {
    ...server,
    ...(await sceneAt(`http://127.0.0.1:${server.port}`)),
    async close() {
      await server.close();
      await ownDatabase?.drop();
      rmSync(dataFolder, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
