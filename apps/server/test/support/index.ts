import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { startTestServer } from './server';
import type { TestServer } from './server';

export * from './actors';
export * from './client';
export * from './postgres';
export * from './server';
export * from './socket';

type Options = Parameters<typeof startTestServer>[0];

/** One server for all the tests of a file or a `describe`. */
export function sharedServer(options?: Options) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

/** A server for this test alone. */
export async function ownServer(options?: Options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
