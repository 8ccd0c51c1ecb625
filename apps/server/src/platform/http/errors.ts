import { isUtf8 } from 'node:buffer';

import type { Logger } from 'pino';

import { BadInput, Refusal } from '../refusal';

const utf8 = new TextDecoder();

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

/** Hangul in another encoding is refused, as it would be stored garbled. A byte order mark is skipped. */
export function parseJson(bytes: Uint8Array): unknown {
  if (!isUtf8(bytes)) throw new BadInput({ body: 'encoding' });
  const text = utf8.decode(bytes);
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw new BadInput({ body: 'json' });
  }
}
