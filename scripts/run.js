// The scripts in this folder run before anything is installed, so they are plain JavaScript.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { join } from 'node:path';

const STOP_SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);

/** @type {(path: string) => string} */
export const fromRoot = (path) => join(import.meta.dirname, '..', path);

/**
 * Runs a command in the project's root. A signal to this process stops all that the command
 * started, and then this process.
 * @param {string[]} command
 * @param {{ output?: NodeJS.WriteStream }} options
 * @returns {Promise<boolean>} whether it succeeded
 */
export async function run([program = '', ...args], { output = process.stdout } = {}) {
  const child = spawn(program, args, {
    cwd: fromRoot('.'),
    stdio: ['ignore', output, 'inherit'],
    detached: true,
  });
  /** @type {NodeJS.Signals | undefined} */
  let stoppedBy;
  /** @type {NodeJS.SignalsListener} */
  const passOn = (signal) => {
    stoppedBy = signal;
    process.kill(-Number(child.pid), signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  if (stoppedBy) process.exit(128 + constants.signals[stoppedBy]);
  return code === 0;
}

/**
 * Announces a piece of work and how long it took.
 * @param {string} title
 * @param {() => Promise<boolean>} work
 * @returns {Promise<boolean>} whether it succeeded
 */
export async function step(title, work) {
  console.error(`\n▶ ${title}`);
  const began = performance.now();
  const succeeded = await work();
  const seconds = Math.round((performance.now() - began) / 1000);
  console.error(`${succeeded ? '✓ Done' : '✗ Failed'} after ${seconds} s`);
  return succeeded;
}
