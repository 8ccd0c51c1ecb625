import { test as base } from '@playwright/test';

import { startTestServer } from '../../apps/server/test/support/server';

interface Options {
  /** Korea time. The business clock stands still there until it is moved. */
  now: string;
  demo: boolean;
  /** Keeps the database on disk, so that the server can be started again. */
  restartable: boolean;
}

async function launch({ now, demo }: Omit<Options, 'restartable'>, env: Record<string, string>) {
  const first = await startTestServer({ now, demo, env });
  let running: typeof first | undefined = first;
  return {
    ...first,
    async stop() {
      await running?.close();
      running = undefined;
    },
    async start() {
      running = await startTestServer({ now, demo, env: { ...env, PORT: String(first.port) } });
    },
  };
}

export type Server = Awaited<ReturnType<typeof launch>>;

/** Each test has the real server to itself, on a free port and a new database. */
export const test = base.extend<Options & { server: Server }>({
  now: ['2027-01-11 10:00', { option: true }],
  demo: [false, { option: true }],
  restartable: [false, { option: true }],

  async server({ now, demo, restartable }, provide, testInfo) {
    const server = await launch(
      { now, demo },
      restartable ? { DATA_DIR: testInfo.outputPath('data') } : {}
    );
    await provide(server);
    await server.stop();
  },

  async page({ page }, provide) {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await provide(page);
    base.expect(uncaught, 'errors thrown in the page').toEqual([]);
  },
});
