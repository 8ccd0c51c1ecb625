import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';

import { JobRunner } from './jobs/runner';
import { upkeep } from './jobs/upkeep';
import { modules } from './modules';
import { createAuthenticator, ensureFirstOperator } from './modules/accounts';
import type { ShownSignIn } from './modules/accounts';
import type { Services } from './modules/module';
import { PartnerLink } from './partners/link';
import { isSandbox, openPlatform, StoredValue } from './platform';
import type { Database, Settings } from './platform';
import { openDatabase } from './platform/database/open';
import { createApi } from './platform/http/api';
import { createHttpServer } from './platform/http/server';
import { createLog } from './platform/log';
import { sandboxSurroundings } from './sandbox';
import { realSurroundings } from './surroundings';

export interface ServerOptions {
  demo?: boolean;
  /** In place of the one that the settings name. */
  database?: Database;
  logDestination?: DestinationStream;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Caught up, but on no schedule until started. */
  jobs: JobRunner;
  signIns: ShownSignIn[];
  close(): Promise<void>;
}

const installed = new StoredValue<boolean>('installed');

function installOnce({ transaction, clock }: Services): Promise<void> {
  return transaction(async (tx) => {
    if (await installed.read(tx)) return;
    for (const module of modules) await module.install?.(tx, clock.now());
    await installed.write(tx, true);
  });
}

export async function startServer(
  settings: Settings,
  { demo = false, ...options }: ServerOptions = {}
): Promise<RunningServer> {
  const log = createLog(settings, options.logDestination);
  const surroundings = isSandbox(settings) ? sandboxSurroundings(demo) : realSurroundings(settings);
  const database = options.database ?? (await openDatabase(settings, log));

  let http: FastifyInstance | undefined;
  let runner: JobRunner | undefined;
  async function close(): Promise<void> {
    await runner?.stop();
    await http?.close();
    await database.close();
  }

  try {
    const platform = await openPlatform({ settings, log, database, clock: surroundings.clock });
    http = await createHttpServer(platform);
    const { address, extend, seed } = await surroundings.connect(platform, http);
    const partner = new PartnerLink(address, settings.PARTNER_TIMEOUT_MS, log);
    const services: Services = { ...platform, partner };
    const jobs = (runner = new JobRunner(services, [...modules, upkeep]));

    const api = createApi(http, platform, createAuthenticator(platform), address.webhookSecret);
    for (const module of modules) module.register?.(api, services);
    extend?.(api, services, jobs);
    await http.ready();

    const signIns = await database.exclusive('set-up', async () => {
      await installOnce(services);
      return [...(await ensureFirstOperator(services)), ...((await seed?.(services, jobs)) ?? [])];
    });
    await jobs.runDue();
    await http.listen({ host: settings.HOST, port: settings.PORT });
    const { port } = http.server.address() as AddressInfo;
    return { port, services, jobs, signIns, close };
  } catch (error) {
    await close();
    throw error;
  }
}
