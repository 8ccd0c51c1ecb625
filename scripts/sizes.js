import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { fromRoot } from './run.js';

/** @type {(folder: string, ending: string, sizeOf: (content: Buffer) => number) => number} */
function megabytesIn(folder, ending, sizeOf) {
  const files = readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' });
  return files
    .filter((file) => file.endsWith(ending))
    .map((file) => sizeOf(readFileSync(fromRoot(`${folder}/${file}`))) / 1e6)
    .reduce((sum, size) => sum + size);
}

/** @returns {{ name: string, megabytes: number, limit: number }[]} */
export function bundleSizes() {
  const web = megabytesIn('dist/app', '.js', (content) => gzipSync(content).length);
  /** @type {(platform: string) => number} */
  const hermes = (platform) =>
    megabytesIn(`dist/native/_expo/static/js/${platform}`, '.hbc', ({ length }) => length);
  return [
    { name: 'Web JavaScript, gzipped', megabytes: web, limit: 1.3 },
    { name: 'Hermes bundle, iOS', megabytes: hermes('ios'), limit: 8 },
    { name: 'Hermes bundle, Android', megabytes: hermes('android'), limit: 8 },
  ];
}
