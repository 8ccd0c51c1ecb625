import { koreanDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { eq, sql } from 'drizzle-orm';

import { Refusal, statement, StoredValue } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { moveConfirmations } from '../deposits';
import type { ServerModule } from '../module';
import { movePayoutDays } from '../payouts';

import { STARTER_HOLIDAYS, STARTER_PROVISIONAL_FROM } from './starter';
import { holidays } from './tables';

const provisionalFrom = new StoredValue<Day>('holidays_provisional_from');

const readDays = statement<{ day: Day }>(sql`select day from holidays order by day`);

export async function holidaySet(queries: Queries): Promise<Set<Day>> {
  return new Set((await readDays(queries, {})).map(({ day }) => day));
}

async function setHoliday(tx: Tx, day: Day, isHoliday: boolean, now: Date): Promise<void> {
  if (day < koreanDay(now)) throw new Refusal('holiday_past');
  // Waits for each transaction that has read the old set, so that none stores a stale date.
  await tx.execute(sql`lock table holidays`);
  if (isHoliday) await tx.insert(holidays).values({ day }).onConflictDoNothing();
  else await tx.delete(holidays).where(eq(holidays.day, day));
  const days = await holidaySet(tx);
  await moveConfirmations(tx, days, now);
  await movePayoutDays(tx, days, koreanDay(now));
}

export const holidaysModule: ServerModule = {
  async install(tx) {
    await tx.insert(holidays).values(STARTER_HOLIDAYS.map((day) => ({ day })));
  },

  register(api, { db, clock }) {
    api.handle('getHolidays', async () => ({
      days: [...(await holidaySet(db))],
      provisionalFrom: (await provisionalFrom.read(db)) ?? STARTER_PROVISIONAL_FROM,
    }));

    api.handle('addHoliday', ({ body, commit }) =>
      commit((tx) => setHoliday(tx, body.day, true, clock.now()))
    );

    api.handle('removeHoliday', ({ params, commit }) =>
      commit((tx) => setHoliday(tx, params.day, false, clock.now()))
    );

    api.handle('finalizeHolidays', ({ body, commit }) =>
      commit((tx) => provisionalFrom.write(tx, `${body.year + 1}-01-01`))
    );
  },
};
