import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import { hasPostgres, koreaTime, newPostgresDatabase, OPERATOR } from '../support';
import { launchProgram } from '../support/process';
import type { Environment } from '../support/process';

export const DATABASES = hasPostgres ? ['embedded', 'PostgreSQL'] : ['embedded'];

/** The settings of a new sandbox, which is removed after the test. */
export async function newInstallation(database = 'embedded'): Promise<Environment> {
  const folder = mkdtempSync(join(tmpdir(), 'group-savings-'));
  const postgres = database === 'PostgreSQL' ? await newPostgresDatabase() : undefined;
  onTestFinished(async () => {
    await postgres?.drop();
    rmSync(folder, { recursive: true });
  });
  return {
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: postgres?.url ?? '',
    DATABASE_CONNECTIONS: '8',
    OPERATOR_EMAIL: OPERATOR.email,
    OPERATOR_PASSWORD: OPERATOR.password,
    PARTNER_TIMEOUT_MS: '60000',
    SANDBOX_CLOCK: koreaTime('2027-01-11 10:00'),
  };
}

async function launch(env: Environment, words: string[]) {
  const program = await launchProgram(env, words);
  onTestFinished(async () => void (await program.stop('SIGKILL')));
  return program;
}

export async function runToEnd(env: Environment, ...words: string[]) {
  return (await launch(env, words)).ended;
}

export async function startProcess(env: Environment, ...words: string[]) {
  return (await launch(env, words)).started();
}

export async function queryPostgres({ DATABASE_URL }: Environment, query: string) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}
