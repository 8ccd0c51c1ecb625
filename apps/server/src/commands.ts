import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { format } from 'node:url';

import { isSandbox, StartupError } from './platform';
import type { Database, Settings } from './platform';
import { backUp } from './platform/backup/backUp';
import { restore } from './platform/backup/restore';
import { embeddedFolder } from './platform/database/embedded';
import { openDatabase } from './platform/database/open';
import { builtSites } from './platform/http/pages';
import { createLog } from './platform/log';
import { startServer } from './server';
import type { RunningServer } from './server';

function greeting({ port, signIns, services: { settings } }: RunningServer): string {
  const address = format({ protocol: 'http', hostname: settings.HOST, port });
  const row = (label: string, value: string): string => `  ${label.padEnd(13)}${value}`;
  return [
    `Group Savings is running${isSandbox(settings) ? ' in sandbox mode: no real money moves' : ''}.`,
    ...builtSites().map(({ name, prefix }) => row(name, `${address}${prefix}/`)),
    row('API', `${address}/openapi.json`),
    ...signIns.map(({ role, email, password }) => row(role, `${email}  ${password}`)),
  ].join('\n');
}

export async function serveCommand(settings: Settings, demo: boolean): Promise<string> {
  const server = await startServer(settings, { demo });
  server.jobs.start();
  // Under npm, Ctrl+C arrives twice: from the terminal, and again from npm.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  return greeting(server);
}

async function withDatabase(
  settings: Settings,
  work: (database: Database) => Promise<void>
): Promise<void> {
  const database = await openDatabase(settings, createLog(settings));
  await work(database).finally(() => database.close());
}

export async function backupCommand(settings: Settings, file: string): Promise<string> {
  if (!settings.DATABASE_URL && !existsSync(embeddedFolder(settings.DATA_DIR))) {
    throw new StartupError(`There is no database in ${resolve(settings.DATA_DIR)}.`);
  }
  await withDatabase(settings, (database) => backUp(database, file));
  return `Backed up to ${resolve(file)}`;
}

export async function restoreCommand(settings: Settings, file: string): Promise<string> {
  if (!existsSync(file)) throw new StartupError(`There is no file ${resolve(file)}.`);
  await withDatabase(settings, (database) => restore(database, file));
  return `Restored from ${resolve(file)}`;
}
