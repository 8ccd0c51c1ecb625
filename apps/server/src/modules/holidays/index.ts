import type { Day } from '@group-savings/core';
import { eq, sql } from 'drizzle-orm';

import { statement, StoredValue } from '../../platform';
import type { Queries, Tx } from '../../platform';
import type { ServerModule } from '../module';

import { STARTER_HOLIDAYS, STARTER_PROVISIONAL_FROM } from './starter';
import { holidays } from './tables';

const provisionalFrom = new StoredValue<Day>('holidays_provisional_from');

const readDays = statement<{ day: Day }>(sql`select day from holidays order by day`);

export async function holidaySet(queries: Queries): Promise<Set<Day>> {
  return new Set((await readDays(queries, {})).map(({ day }) => day));
}

/** Gives the new set. The caller moves the dates that depend on it, in the same transaction. */
export async function setHoliday(tx: Tx, day: Day, isHoliday: boolean): Promise<Set<Day>> {
  // Waits for each transaction that has read the old set, so that none stores a stale date.
  await tx.execute(sql`lock table holidays`);
  if (isHoliday) await tx.insert(holidays).values({ day }).onConflictDoNothing();
  else await tx.delete(holidays).where(eq(holidays.day, day));
  return holidaySet(tx);
}

export const holidaysModule: ServerModule = {
  async install(tx) {
    await tx.insert(holidays).values(STARTER_HOLIDAYS.map((day) => ({ day })));
  },

  register(api, { db }) {
    api.handle('getHolidays', async () => ({
      days: [...(await holidaySet(db))],
      provisionalFrom: (await provisionalFrom.read(db)) ?? STARTER_PROVISIONAL_FROM,
    }));

    api.handle('finalizeHolidays', ({ body, commit }) =>
      commit((tx) => provisionalFrom.write(tx, `${body.year + 1}-01-01`))
    );
  },
};
