import { existsSync, openAsBlob, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { openPglite } from '../../src/platform/database/embedded';

const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const version = manifest.dependencies['@electric-sql/pglite'];
const EMPTY_IMAGE = join(tmpdir(), `group-savings-empty-pglite-${version}.tar`);

/** Loading an empty database is several times quicker than initialising one. */
export async function newMemoryDatabase() {
  if (!existsSync(EMPTY_IMAGE)) {
    const empty = await PGlite.create();
    const image = await empty.dumpDataDir('none');
    await empty.close();
    const draft = `${EMPTY_IMAGE}.${process.pid}`;
    writeFileSync(draft, Buffer.from(await image.arrayBuffer()));
    renameSync(draft, EMPTY_IMAGE);
  }
  return openPglite({ loadDataDir: await openAsBlob(EMPTY_IMAGE) });
}
