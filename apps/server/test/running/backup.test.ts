import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { rowsOf } from '../../src/platform';
import { backUp } from '../../src/platform/backup/backUp';
import { ALL_TABLES } from '../../src/platform/backup/format';
import { restore } from '../../src/platform/backup/restore';
import { sceneAt, sharedServer } from '../support';
import { newMemoryDatabase } from '../support/memory';
import { runningStage } from '../support/stages';

import { DATABASES, newInstallation, runToEnd, startProcess } from './processes';

const textOf = (file: string) => gunzipSync(readFileSync(file)).toString();

/** Every row and sequence of a backup, whatever order it was written in. */
function contentsOf(file: string) {
  const [, ...entries] = textOf(file).trim().split('\n');
  return entries
    .map((line) => JSON.parse(line))
    .flatMap(({ name, rows, sequences }) => (rows ?? sequences).map((row) => [name, row]))
    .map((row) => JSON.stringify(row))
    .sort();
}

test('a backup moves everything to each kind of database and back', async () => {
  const origin = await newInstallation();
  const first = await startProcess(origin, '--demo');
  const name = `"계", (a\\b) {'}`;
  const { stage, members } = await runningStage(await sceneAt(first.url), { name });
  await first.stop();
  const original = join(origin.DATA_DIR, 'backup.gz');
  expect(await runToEnd(origin, 'backup', original)).toMatchObject({ code: 0 });
  expect(statSync(original).mode & 0o777).toBe(0o600);

  let latest = original;
  for (const database of DATABASES.toReversed()) {
    const env = await newInstallation(database);
    const output = expect.stringContaining('Restored');
    expect(await runToEnd(env, 'restore', latest)).toEqual({ code: 0, output });
    latest = join(env.DATA_DIR, 'backup.gz');
    await runToEnd(env, 'backup', latest);
    expect(contentsOf(latest)).toEqual(contentsOf(original));

    const { url } = await startProcess(env);
    const params = { id: stage.id };
    expect(await members.at(-1)!.at(url).call('getStage', { params })).toEqual(stage);
    const scene = await sceneAt(url);
    expect((await runningStage(scene)).stage.status).toBe('running');
    expect((await scene.operator.request('GET', '/admin/books')).body.balanced).toBe(true);
  }
}, 600_000);

test('a missing database or file is named, and nothing is made', async () => {
  const env = await newInstallation();
  const file = join(env.DATA_DIR, 'backup.gz');
  expect((await runToEnd(env, 'backup', file)).output).toContain('There is no database');
  expect((await runToEnd(env, 'restore', file)).output).toContain('There is no file');
  expect(existsSync(join(env.DATA_DIR, 'database'))).toBe(false);
});

describe('backups', () => {
  const server = sharedServer();

  async function newBackup() {
    const file = join((await newInstallation()).DATA_DIR, 'backup.gz');
    await backUp(server.services.database, file);
    return file;
  }

  test('overwrite neither a file nor a database', async () => {
    const file = await newBackup();
    const before = textOf(file);
    const newcomer = await server.newAccount();
    await expect(backUp(server.services.database, file)).rejects.toThrow('already exists');
    await expect(restore(server.services.database, file)).rejects.toThrow('not empty');
    expect(textOf(file)).toBe(before);
    expect(await newcomer.call('getMe')).toMatchObject({ id: newcomer.id });
  });

  test('that are damaged or too new leave the database empty', async () => {
    const file = await newBackup();
    const text = textOf(file);
    const target = await newMemoryDatabase();
    onTestFinished(target.close);
    const faulty = [
      [Buffer.from('a shopping list'), 'not a backup'],
      [gzipSync(text).subarray(0, -20), 'damaged'],
      [gzipSync(text.replace(/.*\n$/, '')), 'damaged'],
      [gzipSync(text.replace('"]}', '","a later migration"]}')), 'newer'],
    ] as const;
    for (const [bytes, cause] of faulty) {
      writeFileSync(file, bytes);
      await expect(restore(target, file)).rejects.toThrow(cause);
      expect(await rowsOf(target.db, ALL_TABLES)).toEqual([]);
    }
  });
});
