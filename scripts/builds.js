import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { bundleServer, SERVER_BUNDLE } from './bundleServer.js';
import { installIfMissing } from './install.js';
import { fromRoot, run, step } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|.*\.tsbuildinfo|expo-env\.d\.ts)$/;
const SHARED_SOURCES = ['package-lock.json', 'tsconfig.base.json', 'packages/core'];

/** @type {(workspace: string, script: string) => () => Promise<boolean>} */
const scriptOf = (workspace, script) => () =>
  run(['npm', 'run', '--silent', '--no-global', script, '--workspace', workspace], {
    output: process.stderr,
  });

const BUILDS = {
  server: {
    title: 'Building the server',
    sources: ['apps/server/src', 'package.json', 'scripts/bundleServer.js'],
    result: SERVER_BUNDLE,
    make: bundleServer,
  },
  console: {
    title: 'Building the console',
    sources: ['apps/console'],
    result: 'dist/console/index.html',
    make: scriptOf('apps/console', 'build'),
  },
  app: {
    title: 'Building the app for the web (a few minutes the first time)',
    sources: ['apps/mobile'],
    result: 'dist/app/index.html',
    make: scriptOf('apps/mobile', 'export:web'),
  },
  native: {
    title: 'Building the app for iOS and Android (several minutes)',
    sources: ['apps/mobile'],
    result: 'dist/native/metadata.json',
    make: scriptOf('apps/mobile', 'export:native'),
  },
};

/** @typedef {keyof typeof BUILDS} BuildName */

/** @type {BuildName[]} */
export const SERVED = ['server', 'console', 'app'];

/** @type {(path: string) => string[]} */
function sourceFiles(path) {
  if (statSync(fromRoot(path)).isFile()) return [path];
  const names = readdirSync(fromRoot(path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(`${path}/${name}`));
}

/** @type {(sources: string[]) => string} */
function digestOf(sources) {
  const digest = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(sourceFiles)) {
    digest.update(`${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return digest.digest('hex');
}

/**
 * Builds unless the result was made from the sources as they now are.
 * @param {BuildName} name
 * @returns {Promise<boolean>} whether the result is up to date
 */
export async function buildIfStale(name) {
  const { title, sources, result, make } = BUILDS[name];
  const stamp = fromRoot(`dist/stamps/${name}`);
  const digest = digestOf(sources);
  const wasBuilt = existsSync(fromRoot(result)) && existsSync(stamp);
  if (wasBuilt && readFileSync(stamp, 'utf8') === digest) return true;

  mkdirSync(fromRoot('dist/stamps'), { recursive: true });
  writeFileSync(stamp, 'unfinished');
  const succeeded = await step(title, make);
  if (succeeded) writeFileSync(stamp, digest);
  return succeeded;
}

/**
 * Installs and builds what a command needs, or ends the process.
 * @param {BuildName[]} names
 * @returns {Promise<void>}
 */
export async function setUp(names) {
  await installIfMissing();
  for (const name of names) if (!(await buildIfStale(name))) process.exit(1);
}
