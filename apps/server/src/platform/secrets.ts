import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Settings } from './settings';

export function newSecret(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function sign(secret: string, content: string | Buffer): string {
  return createHmac('sha256', secret).update(content).digest('hex');
}

export function sameSecret(one: string, other: string): boolean {
  return timingSafeEqual(Buffer.from(fingerprint(one)), Buffer.from(fingerprint(other)));
}

/** A password made on first use and kept under DATA_DIR, readable by its owner alone. */
export function generatedPassword(settings: Settings, name: string): string {
  const file = join(settings.DATA_DIR, `${name}-password`);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, newSecret(12), { mode: 0o600, flush: true });
  return readFileSync(file, 'utf8');
}
