import { createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import { rowsOf } from '../database';
import type { Database, Tx } from '../database';
import { syncToDisk } from '../database/disk';
import { StartupError } from '../settings';

import { ALL_TABLES, FORMAT, qualified } from './format';
import type { Batch, Ending, Heading, Relation } from './format';

const ROWS_PER_BATCH = 500;
const PICTURES_PER_BATCH = 10;

const line = (entry: Heading | Batch | Ending): string => `${JSON.stringify(entry)}\n`;

async function* tableLines(tx: Tx, table: Relation): AsyncGenerator<string> {
  const binaryColumns = await rowsOf(
    tx,
    sql`select column_name from information_schema.columns
      where table_schema = ${table.schema} and table_name = ${table.name} and data_type = 'bytea'`
  );
  const size = binaryColumns.length > 0 ? PICTURES_PER_BATCH : ROWS_PER_BATCH;
  await tx.execute(sql`
    declare copying cursor for select row(copied.*)::text as text from ${qualified(table)} copied`);
  for (;;) {
    const rows = await rowsOf<{ text: string }>(tx, sql.raw(`fetch ${size} from copying`));
    if (rows.length === 0) break;
    yield line({ ...table, rows: rows.map(({ text }) => text) });
  }
  await tx.execute('close copying');
}

async function* backupLines(tx: Tx): AsyncGenerator<string> {
  const tables = await rowsOf<Relation>(tx, ALL_TABLES);
  if (tables.length === 0) throw new StartupError('The database is empty.');
  const applied = await rowsOf<{ hash: string }>(
    tx,
    sql`select hash from drizzle.__drizzle_migrations order by id`
  );
  yield line({ format: FORMAT, migrations: applied.map(({ hash }) => hash) });
  for (const table of tables) yield* tableLines(tx, table);
  const sequences = await rowsOf<Ending['sequences'][number]>(
    tx,
    sql`select schemaname as schema, sequencename as name, last_value as value from pg_sequences
      where schemaname in ('public', 'drizzle') and last_value is not null`
  );
  yield line({ sequences });
}

/** Writes the whole database as of one instant. The file appears only once it is complete. */
export async function backUp({ db }: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
  const draft = `${file}.${process.pid}.partial`;
  const write = (tx: Tx): Promise<void> =>
    pipeline(backupLines(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }));
  try {
    await db.transaction(write, { isolationLevel: 'repeatable read', accessMode: 'read only' });
    renameSync(draft, file);
    syncToDisk(dirname(file));
  } finally {
    rmSync(draft, { force: true });
  }
}
