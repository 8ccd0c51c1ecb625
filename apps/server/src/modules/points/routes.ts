import type { PointType } from '@group-savings/core';
import { eq } from 'drizzle-orm';

import { accountOf, historyOf } from '../../ledger';
import { newestFirst } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { checkIn, datesAttended } from './attendance';
import { claimBox, openBox } from './boxes';
import { boxes } from './tables';

export function registerPointRoutes(api: Api, { db, clock }: Services): void {
  api.handle('listPointEntries', async ({ caller: { id: userId }, query }) => {
    const page = await historyOf<PointType>(db, accountOf(userId, 'points'), query);
    return {
      ...page,
      items: page.items.map((entry) => ({ ...entry, userId, type: entry.reason })),
    };
  });

  api.handle('checkIn', ({ caller, commit }) =>
    commit((tx) => checkIn(tx, caller.id, clock.now()))
  );

  api.handle('getAttendance', async ({ caller, query }) => ({
    dates: await datesAttended(db, caller.id, query.month ?? clock.today()),
  }));

  api.handle('listBoxes', ({ caller, query }) =>
    newestFirst(db.select().from(boxes), boxes.serial, query, eq(boxes.ownerId, caller.id))
  );

  api.handle('claimBox', ({ caller, body, commit }) =>
    commit((tx) => claimBox(tx, caller.id, body.shareCode, clock.now()))
  );

  api.handle('openBox', ({ caller, params, commit }) =>
    commit((tx) => openBox(tx, caller.id, params.id, clock.now()))
  );
}
