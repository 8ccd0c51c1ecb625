import { addDays } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { Cron } from 'croner';
import { and, eq, max, notInArray } from 'drizzle-orm';

import { DAILY_STEPS } from '../modules/module';
import type { ModuleJobs, Services } from '../modules/module';
import { onlyRow, reportFault } from '../platform';
import { dailyRuns, jobFaults } from '../platform/tables';

const EVERY_TEN_SECONDS = '*/10 * * * * *';
const WHOLE_JOB = '';

export class JobRunner {
  private schedule?: Cron;

  constructor(
    private readonly services: Services,
    private readonly modules: ModuleJobs[]
  ) {}

  add(jobs: ModuleJobs): void {
    this.modules.push(jobs);
  }

  async lastRunDay(): Promise<Day | null> {
    const { db } = this.services;
    return onlyRow(await db.select({ day: max(dailyRuns.day) }).from(dailyRuns)).day;
  }

  /** Runs each date that has not had its daily run, oldest first, and then the sweeps. */
  runDue(): Promise<void> {
    const { services } = this;
    const sweeps = this.modules.flatMap((module) => Object.entries(module.sweeps ?? {}));
    return services.database.exclusive('jobs', async () => {
      const failed: string[] = [];
      for (const [name, job] of [['dailyRun', () => this.catchUp()] as const, ...sweeps]) {
        try {
          await job(services);
        } catch (error) {
          failed.push(name);
          await reportFault(services, name, WHOLE_JOB, error);
        }
      }
      const mended = and(eq(jobFaults.subject, WHOLE_JOB), notInArray(jobFaults.job, failed));
      await services.db.delete(jobFaults).where(mended);
    });
  }

  start(): void {
    const onError = (err: unknown): void => this.services.log.error({ err }, 'Jobs could not run');
    this.schedule = new Cron(EVERY_TEN_SECONDS, { protect: true, catch: onError }, () =>
      this.runDue()
    );
  }

  /** Answers once the run under way has ended. */
  async stop(): Promise<void> {
    const busy = this.schedule?.isBusy();
    this.schedule?.stop();
    if (busy) await this.services.database.exclusive('jobs', async () => {});
  }

  private async catchUp(): Promise<void> {
    const { db, clock, database } = this.services;
    const last = await this.lastRunDay();
    const first = last ? addDays(last, 1) : clock.today();
    for (let day = first; day <= clock.today(); day = addDays(day, 1)) {
      for (const step of DAILY_STEPS) {
        for (const module of this.modules) await module.daily?.[step]?.(this.services, day);
      }
      await db.insert(dailyRuns).values({ day, finishedAt: clock.now() });
    }
    if (first <= clock.today()) await database.tidy?.();
  }
}
