import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { rowsAs, rowsOf } from '../database';
import type { Database, Tx } from '../database';
import { MIGRATIONS_FOLDER } from '../paths';
import { StartupError } from '../settings';

import { ALL_TABLES, entryShape, headingShape, qualified } from './format';
import type { Batch, Ending, Heading } from './format';

async function* entriesOf(file: string): AsyncGenerator<Heading | Batch | Ending> {
  const chunks = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let last: Heading | Batch | Ending | undefined;
  let unfinished = '';
  try {
    for await (const chunk of chunks as AsyncIterable<string>) {
      for (const piece of chunk.split(/(?<=\n)/)) {
        unfinished += piece;
        if (!piece.endsWith('\n')) continue;
        yield (last = (last ? entryShape : headingShape).parse(JSON.parse(unfinished)));
        unfinished = '';
      }
    }
  } catch {
    last = undefined;
  }
  if (!last || !('sequences' in last)) {
    throw new StartupError(`${file} is damaged, or is not a backup of Group Savings.`);
  }
}

/** The tables as they were at the backup. Later migrations are applied when the server starts. */
async function createTables(tx: Tx, heading: Heading): Promise<void> {
  const source = { migrationsFolder: MIGRATIONS_FOLDER };
  const known = readMigrationFiles(source).slice(0, heading.migrations.length);
  if (known.map(({ hash }) => hash).join() !== heading.migrations.join()) {
    throw new StartupError('This backup is from a newer or different version of Group Savings.');
  }
  // Drizzle's migrator would make these, but it commits on its own.
  await tx.execute('create schema drizzle');
  await tx.execute(`create table drizzle.__drizzle_migrations (
    id serial primary key, hash text not null, created_at bigint)`);
  for (const statement of known.flatMap((migration) => migration.sql)) await tx.execute(statement);
}

/** Lets rows go in in any order. Gives the statements that put the keys back and check them. */
async function dropForeignKeys(tx: Tx): Promise<string[]> {
  const keys = await rowsOf<{ removal: string; addition: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as removal,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname,
          pg_get_constraintdef(oid)) as addition
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`
  );
  for (const { removal } of keys) await tx.execute(removal);
  return keys.map(({ addition }) => addition);
}

async function insertBatch(tx: Tx, batch: Batch): Promise<void> {
  const table = qualified(batch);
  await tx.execute(sql`
    insert into ${table} overriding system value
    select * from unnest(${sql.param(batch.rows)}::text[]::${table}[])`);
}

async function setSequences(tx: Tx, { sequences }: Ending): Promise<void> {
  await tx.execute(sql`
    select setval(format('%I.%I', schema, name), value)
    from ${rowsAs('saved', sequences, { schema: 'text', name: 'text', value: 'bigint' })}`);
}

/** Fills an empty database from a backup, wholly or not at all. */
export function restore({ db, exclusive }: Database, file: string): Promise<void> {
  return exclusive('migrations', () =>
    db.transaction(async (tx) => {
      if ((await rowsOf(tx, ALL_TABLES)).length > 0) {
        throw new StartupError(
          'The database is not empty. Set DATA_DIR to a new folder, or DATABASE_URL to a new database.'
        );
      }
      let foreignKeys: string[] = [];
      for await (const entry of entriesOf(file)) {
        if ('rows' in entry) await insertBatch(tx, entry);
        else if ('sequences' in entry) await setSequences(tx, entry);
        else {
          await createTables(tx, entry);
          foreignKeys = await dropForeignKeys(tx);
        }
      }
      for (const statement of [...foreignKeys, 'analyze']) await tx.execute(statement);
    })
  );
}
