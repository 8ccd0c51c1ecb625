import { buildIfStale, SERVED } from './builds.js';
import { findChromium, NO_CHROMIUM } from './chromium.js';
import { installIfMissing } from './install.js';
import { run, step } from './run.js';
import { bundleSizes } from './sizes.js';

const SOURCES = ['packages/core', 'apps/server', 'apps/console', 'apps/mobile', 'scripts', 'bench'];
const NO_POSTGRES =
  'Left out: the race, crash and multi-process tests that need PostgreSQL. To run them, set ' +
  'TEST_DATABASE_URL to a server on which they may create databases.';

/** @type {string[]} */
const omissions = [];

/** @type {<Item>(items: Item[], check: (item: Item) => Promise<boolean>) => Promise<boolean>} */
async function allOf(items, check) {
  let passed = true;
  for (const item of items) passed = (await check(item)) && passed;
  return passed;
}

/** @type {Record<string, () => Promise<boolean>>} */
const CHECKS = {
  format: () => run(['prettier', '--check', '--cache', '.']),
  lint: () => run(['eslint', '--max-warnings=0', '.']),
  types: () => allOf(SOURCES, (folder) => run(['tsc', '--project', folder])),
  server() {
    if (!process.env.TEST_DATABASE_URL) omissions.push(NO_POSTGRES);
    return run(['vitest', 'run']);
  },
  screens: () => run(['npm', 'test', '--silent', '--workspace', 'apps/mobile']),
  async bundles() {
    if (!(await allOf([...SERVED, 'native'], buildIfStale))) return false;
    return allOf(bundleSizes(), async ({ name, megabytes, limit }) => {
      console.log(`${name}: ${megabytes.toFixed(2)} MB of at most ${limit}`);
      return megabytes <= limit;
    });
  },
  async browser() {
    if (findChromium()) return (await allOf(SERVED, buildIfStale)) && run(['playwright', 'test']);
    omissions.push(`Left out: the browser tests. ${NO_CHROMIUM}`);
    return true;
  },
};

const known = Object.keys(CHECKS);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : known;
if (!chosen.every((name) => known.includes(name))) {
  console.error(`Usage: npm test -- [${known.join('] [')}]`);
  process.exit(2);
}

await installIfMissing();
const failed = [];
for (const [name, check] of Object.entries(CHECKS)) {
  if (chosen.includes(name) && !(await step(`Checking: ${name}`, check))) failed.push(name);
}

for (const omission of omissions) console.log(`\n${omission}`);
if (failed.length > 0) {
  console.log(`\nFailed. To try these again: npm test -- ${failed.join(' ')}`);
  process.exit(1);
}
console.log(`\nAll ${omissions.length > 0 ? 'other ' : ''}checks passed.`);
