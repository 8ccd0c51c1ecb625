#!/usr/bin/env node
import { backupCommand, restoreCommand, serveCommand } from './commands';
import { readSettings, StartupError } from './platform';
import type { Settings } from './platform';
import { describeError } from './platform/log';

const USAGE = `Usage:
  group-savings [--demo]      serve the API, the app and the console
  group-savings backup FILE   write the whole database to a new file
  group-savings restore FILE  fill an empty database from a backup

Settings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL and the others in
docs/operating.md.`;

async function run(
  action: string,
  command: (settings: Settings) => Promise<string>
): Promise<void> {
  try {
    console.log(await command(readSettings(process.env)));
  } catch (error) {
    const cause = error instanceof StartupError ? error.message : describeError(error);
    console.error(`Group Savings could not ${action}. ${cause}`);
    process.exit(1);
  }
}

const words = process.argv.slice(2);
const [name, file] = words.length === 2 && !words[1]?.startsWith('-') ? words : [];

if (words.every((word) => word === '--demo')) {
  await run('start', (settings) => serveCommand(settings, words.length > 0));
} else if (name === 'backup' && file) {
  await run('make the backup', (settings) => backupCommand(settings, file));
} else if (name === 'restore' && file) {
  await run('restore the backup', (settings) => restoreCommand(settings, file));
} else {
  console.log(USAGE);
  process.exitCode = words.includes('--help') || words.includes('-h') ? 0 : 2;
}
