import { setImmediate } from 'node:timers/promises';

/**
 * Lets requests that arrive in one turn of the event loop share a query. It starts only after all
 * of them have arrived, so no answer is older than its request.
 */
export function gathered<Key, Value>(
  readAll: (keys: Key[]) => Promise<Map<Key, Value>>
): (key: Key) => Promise<Value | undefined> {
  let next: { keys: Key[]; values: Promise<Map<Key, Value>> } | undefined;

  async function readSoon(keys: Key[]): Promise<Map<Key, Value>> {
    await setImmediate();
    next = undefined;
    return readAll(keys);
  }

  return async (key) => {
    const keys = next?.keys ?? [];
    keys.push(key);
    next ??= { keys, values: readSoon(keys) };
    return (await next.values).get(key);
  };
}
