import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { rowsOf } from '../../src/platform';
import { embeddedFolder, openEmbedded } from '../../src/platform/database/embedded';

import { newInstallation } from './processes';

vi.mock('node:fs', async (original) => ({ ...(await original()), fsyncSync: vi.fn() }));

test('the embedded database syncs its log at each commit, and tidies itself', async () => {
  const { DATA_DIR } = await newInstallation();
  const { db, tidy, close } = await openEmbedded(DATA_DIR);
  onTestFinished(close);
  await db.execute('create table tally as select generate_series(1, 1000) as n');

  const synced: number[] = [];
  vi.mocked(fsyncSync).mockImplementation((file) => void synced.push(fstatSync(file).ino));
  for (let n = 0; n < 5; n++) await db.execute(`insert into tally values (${n})`);
  const log = join(embeddedFolder(DATA_DIR), 'pg_wal');
  const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);
  expect(synced.filter((file) => logFiles.includes(file))).toHaveLength(5);

  await db.execute('delete from tally');
  await tidy!();
  expect(await rowsOf(db, sql`select pg_relation_size('tally') as bytes`)).toEqual([{ bytes: 0 }]);
});
