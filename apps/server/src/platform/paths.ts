import { fileURLToPath } from 'node:url';

// The server's bundle is written as deep in the tree as this file, so these hold for both.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = fromRoot('apps/server/migrations');
export const APP_FOLDER = fromRoot('dist/app');
export const CONSOLE_FOLDER = fromRoot('dist/console');
