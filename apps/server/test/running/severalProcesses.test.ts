import { addDays, koreanDay, SOCKET_CLOSE_UNAUTHORIZED } from '@group-savings/core';
import { describe, expect, test } from 'vitest';

import { hasPostgres, openSocket, sceneAt } from '../support';
import type { Actor, Scene } from '../support';
import { memberWithWallet, sendTransfer } from '../support/money';
import { pointsOf } from '../support/points';
import type { Environment } from '../support/process';
import { runningStage } from '../support/stages';

import { newInstallation, queryPostgres, startProcess } from './processes';

const PATIENTLY = { timeout: 60_000 };

const startTogether = (env: Environment, count: number) =>
  Promise.all(Array.from({ length: count }, () => startProcess(env)));

async function twoProcesses() {
  const env = await newInstallation('PostgreSQL');
  const [first, second] = await startTogether(env, 2);
  return { env, scene: await sceneAt(first.url), otherUrl: second.url };
}

async function expectNewsOfPayment(scene: Scene, member: Actor, listeningAt: string) {
  const socket = await openSocket(member.at(listeningAt));
  await sendTransfer(scene, member, 1000);
  await expect(socket.next('deposit:update')).resolves.toBeDefined();
}

describe.runIf(hasPostgres)('several processes on one PostgreSQL', () => {
  test('set a new database up once, and run each missed day once', async () => {
    const env = await newInstallation('PostgreSQL');
    const processes = await startTogether(env, 3);
    expect(await queryPostgres(env, 'select from users where operator')).toHaveLength(1);
    const saver = await memberWithWallet(await sceneAt(processes[0].url), 1_000_000);
    const pointsBefore = await pointsOf(saver);
    await Promise.all(processes.map(({ stop }) => stop()));

    await queryPostgres(
      env,
      `update stored_values set json = json_build_object('standsAt',
        (json::json ->> 'standsAt')::bigint + 10 * 86400000) where name = 'sandbox_clock'`
    );
    for (const { url, stop, greeting } of await startTogether(env, 3)) {
      expect((await saver.at(url).call('getMe')).pointBalance).toBe(pointsBefore + 10 * 200);
      expect(await stop()).toEqual({ code: 0, output: greeting });
    }
  });

  test('share the clock, events and revocations', async () => {
    const { scene, otherUrl } = await twoProcesses();
    const [member] = (await runningStage(scene)).members;
    const elsewhere = member.at(otherUrl);
    const dayElsewhere = async () => koreanDay(new Date((await elsewhere.call('getService')).now));
    const tomorrow = addDays(await dayElsewhere(), 1);
    await scene.moveClock(tomorrow);
    await expect.poll(dayElsewhere, PATIENTLY).toBe(tomorrow);

    await expectNewsOfPayment(scene, member, otherUrl);

    const socket = await openSocket(elsewhere);
    const suspension = { params: { id: member.id }, body: { reason: 'A stolen phone' } };
    await scene.operator.call('suspendMember', suspension);
    expect(await socket.closed).toBe(SOCKET_CLOSE_UNAUTHORIZED);
    expect(await elsewhere.refusal('getMe')).toMatchObject({ status: 401 });
  });

  test('carry on after the database drops every connection', async () => {
    const { env, scene, otherUrl } = await twoProcesses();
    const [member] = (await runningStage(scene)).members;
    const sockets = [await openSocket(member), await openSocket(member.at(otherUrl))];

    await queryPostgres(
      env,
      `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`
    );
    // Events may have been missed, so clients are told to reconnect and fetch afresh.
    for (const { closed } of sockets) expect(await closed).toBe(1013);
    await expectNewsOfPayment(scene, member, otherUrl);
  });
});
