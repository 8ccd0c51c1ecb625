import { readFileSync, renameSync } from 'node:fs';

import { fromRoot } from './run.js';

/** @type {{ bin: { 'group-savings': string }, dependencies: object }} */
const manifest = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));

export const SERVER_BUNDLE = manifest.bin['group-savings'];

const REQUIRE = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/**
 * One file with all of the server but the root's `dependencies`, which hold machine code.
 * @returns {Promise<boolean>}
 */
export async function bundleServer() {
  const { build } = await import('esbuild');
  // Another process may be starting from the bundle at this moment.
  const draft = fromRoot(`${SERVER_BUNDLE}.${process.pid}`);
  await build({
    absWorkingDir: fromRoot('.'),
    entryPoints: ['apps/server/src/main.ts'],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: REQUIRE },
  });
  renameSync(draft, fromRoot(SERVER_BUNDLE));
  return true;
}
