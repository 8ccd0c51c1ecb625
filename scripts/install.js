import { existsSync, readFileSync } from 'node:fs';

import { fromRoot, run, step } from './run.js';

/** npm writes this when an install has finished. */
const INSTALLED = 'node_modules/.package-lock.json';

/** @type {(lockfile: string) => Record<string, { version?: string, optional?: boolean }>} */
const packagesIn = (lockfile) => JSON.parse(readFileSync(fromRoot(lockfile), 'utf8')).packages;

/** @returns {boolean} */
function isInstalled() {
  if (!existsSync(fromRoot(INSTALLED))) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version
  );
}

/** @returns {Promise<void>} */
export async function installIfMissing() {
  if (isInstalled()) return;
  // The flags undo what an outer `npm install --global` or NODE_ENV=production hands down.
  const command = ['npm', 'ci', '--include=dev', '--no-global', '--no-dry-run', '--loglevel=error'];
  const title = 'Installing libraries (a minute or two)';
  if (!(await step(title, () => run(command, { output: process.stderr })))) process.exit(1);
}
