import type { Logger } from 'pino';

import type { Settings } from '../settings';

import { openEmbedded } from './embedded';
import type { Database } from './handle';
import { openPostgres } from './postgres';

export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  return settings.DATABASE_URL ? openPostgres(settings, log) : openEmbedded(settings.DATA_DIR);
}
