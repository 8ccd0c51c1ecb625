import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { buildIfStale } from '../../../../scripts/builds';
import { SERVER_BUNDLE } from '../../../../scripts/bundleServer';
import { fromRoot } from '../../../../scripts/run';

export type Environment = Record<string, string>;

/** Runs the program as it is shipped, in a process of its own. */
export async function launchProgram(env: Environment, words: string[] = []) {
  await buildIfStale('server');
  const child = spawn(process.execPath, [fromRoot(SERVER_BUNDLE), ...words], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const greetedOrEnded = Promise.race([once(child.stdout, 'data'), ended]);

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  async function started() {
    const first = await greetedOrEnded;
    if (!Array.isArray(first)) throw new Error(`The server did not start: ${first.output}`);
    const greeting = String(first[0]);
    const [url] = greeting.match(/http:\/\/[\d.:]+/)!;
    return { url, greeting, stop };
  }

  return { child, ended, stop, started };
}
