import { randomUUID } from 'node:crypto';

import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Tests that need real lock contention are left out without a PostgreSQL server. */
export const hasPostgres = Boolean(serverUrl);

async function administer(command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl!), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
