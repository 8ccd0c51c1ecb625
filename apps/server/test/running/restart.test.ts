import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { Client, sceneAt } from '../support';
import { runningStage } from '../support/stages';

import { DATABASES, newInstallation, runToEnd, startProcess } from './processes';

test.each(DATABASES)('a restart on %s keeps the data, the clock and sign-ins', async (database) => {
  const env = await newInstallation(database);
  const first = await startProcess(env);
  const scene = await sceneAt(first.url);
  const { stage, members } = await runningStage(scene);
  const [member] = members;
  await scene.moveClock('2027-01-14 09:00');
  await member.call('checkIn');
  const paths = ['/service', '/me', '/me/deposits', '/boxes', `/stages/${stage.id}`];
  const seenBy = (client: Client) =>
    Promise.all(paths.map(async (path) => (await client.request('GET', path)).body));
  const before = await seenBy(member);
  expect(before[1]).toMatchObject({ verified: true, pointBalance: 10 });
  expect(await first.stop()).toMatchObject({ code: 0 });

  const { url } = await startProcess(env);
  expect(await seenBy(member.at(url))).toEqual(before);
  const body = { refreshToken: member.refreshToken };
  const { accessToken } = await new Client(url).call('refreshTokens', { body });
  expect(await new Client(url, accessToken).call('getMe')).toEqual(before[1]);
});

test('one process at a time may use an embedded database', async () => {
  const env = await newInstallation();
  const starts = await Promise.allSettled([startProcess(env), startProcess(env)]);
  const running = starts.flatMap((start) => (start.status === 'fulfilled' ? [start.value] : []));
  expect(running).toHaveLength(1);

  const output = expect.stringContaining(
    `Another process is using the database in ${env.DATA_DIR}`
  );
  expect(await runToEnd(env)).toEqual({ code: 1, output });
  expect(await runToEnd(env, 'backup', join(env.DATA_DIR, 'copy'))).toEqual({ code: 1, output });
  expect((await fetch(`${running[0].url}/health`)).status).toBe(200);
});

test('a first start that was cut short is begun again', async () => {
  const env = await newInstallation();
  mkdirSync(join(env.DATA_DIR, 'database.new'));
  writeFileSync(join(env.DATA_DIR, 'database.new', 'PG_VERSION'), '');
  const { url } = await startProcess(env);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('unknown words and bad settings are explained', async () => {
  const output = expect.stringContaining('Usage:');
  expect(await runToEnd({}, 'backup')).toEqual({ code: 2, output });
  expect(await runToEnd({}, '--help')).toEqual({ code: 0, output });
  expect(await runToEnd({ PORT: 'http' })).toEqual({
    code: 1,
    output: expect.stringContaining('PORT must be a port number'),
  });
});
