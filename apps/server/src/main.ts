import { format } from 'node:url';
import { parseArgs } from 'node:util';

import { isSandbox, readSettings, StartupError } from './platform';
import { builtSites } from './platform/http/pages';
import { describeError } from './platform/log';
import { startServer } from './server';
import type { RunningServer } from './server';

function greeting({ port, signIns, services: { settings } }: RunningServer): string {
  const address = format({ protocol: 'http', hostname: settings.HOST, port });
  const row = (label: string, value: string): string => `  ${label.padEnd(13)}${value}`;
  return [
    `Group Savings is running${isSandbox(settings) ? ' in sandbox mode: no real money moves' : ''}.`,
    ...builtSites().map(({ name, prefix }) => row(name, `${address}${prefix}/`)),
    row('API', `${address}/openapi.json`),
    ...signIns.map(({ role, email, password }) => row(role, `${email}  ${password}`)),
  ].join('\n');
}

try {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const server = await startServer(readSettings(process.env), values);
  server.jobs.start();
  console.log(greeting(server));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
} catch (error) {
  const cause = error instanceof StartupError ? error.message : describeError(error);
  console.error(`Group Savings could not start. ${cause}`);
  process.exit(1);
}
