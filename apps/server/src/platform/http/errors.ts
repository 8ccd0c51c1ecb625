import type { Logger } from 'pino';

import { BadInput, Refusal } from '../refusal';

/** What the caller is told of any error. Whatever is not their doing is logged and kept from them. */
export function asRefusal(err: unknown, log: Logger): Refusal {
  if (err instanceof Refusal) return err;
  const { statusCode = 500 } = err as { statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 429) return new Refusal('rate_limited');
  if (statusCode < 500) return new Refusal('bad_input');
  log.error({ err }, 'A request failed');
  return new Refusal('server_error');
}

export function parseJson(text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw new BadInput({ body: 'json' });
  }
}
