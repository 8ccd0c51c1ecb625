import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export const NO_CHROMIUM =
  'No Chromium was found. Install it (on Debian: apt-get install chromium fonts-noto-cjk), ' +
  'or set CHROMIUM_PATH to a Chromium or Chrome program.';

/** @returns {string | undefined} */
export function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program)));
  return process.env.CHROMIUM_PATH || [...onPath, ON_MACOS].find((path) => existsSync(path));
}
