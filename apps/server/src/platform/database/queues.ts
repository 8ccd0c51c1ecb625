import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';

import type { Database } from './handle';

/** Runs work of one name in turn, within this process. */
export function namedQueues(): Database['exclusive'] {
  const queues: Record<string, LimitFunction> = {};
  return (name, work) => (queues[name] ??= pLimit(1))(work);
}
