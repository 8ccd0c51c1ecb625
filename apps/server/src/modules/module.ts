import type { Day, DeletionObstacle } from '@group-savings/core';

import type { PartnerLink } from '../partners/link';
import type { Api, Platform, Tx } from '../platform';

export interface Services extends Platform {
  partner: PartnerLink;
}

/** The order of the daily run. */
export const DAILY_STEPS = [
  'walletPoints',
  'confirmations',
  'overdueDeposits',
  'prepaidCredit',
  'payouts',
  'stageEndings',
  'reminders',
  'afterwards',
] as const;

/**
 * Acts as of 00:00 on `day`, which after downtime is not the clock's date. A crash makes it run
 * again for the same day, so it must do nothing twice.
 */
export type DailyStep = (services: Services, day: Day) => Promise<void>;

export interface ModuleJobs {
  daily?: Partial<Record<(typeof DAILY_STEPS)[number], DailyStep>>;
  /** Run every ten seconds, in one process at a time. */
  sweeps?: Record<string, (services: Services) => Promise<void>>;
}

export interface ServerModule extends ModuleJobs {
  register?(api: Api, services: Services): void;
  /** Puts in what a new database starts with. */
  install?(tx: Tx, now: Date): Promise<void>;
  deletionObstacles?(tx: Tx, userId: string, now: Date): Promise<DeletionObstacle[]>;
  eraseAccount?(tx: Tx, userId: string, now: Date): Promise<void>;
}
