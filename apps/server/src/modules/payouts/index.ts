import { startOfDay } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { inChunks } from '../../platform';
import { lockMembers } from '../accounts';
import { idsFrom } from '../deposits';
import type { DailyStep, ServerModule } from '../module';

import { closeHolds, releasePayouts } from './held';
import { coverAndPayOut } from './payingOut';
import { stageMoney } from './stageMoney';

export { heldPayoutsOf, releasePayouts, setOff } from './held';
export { movePayoutDays } from './payingOut';

function forHeldPayouts(job: string, act: typeof releasePayouts): DailyStep {
  return async (services, day) =>
    inChunks(services, {
      job,
      ids: await idsFrom(services.db, sql`select member_id from payouts where paid_at is null`),
      async work(tx, memberIds) {
        await lockMembers(tx, memberIds);
        await act(tx, memberIds, startOfDay(day));
      },
    });
}

export const payoutsModule: ServerModule = {
  register(api, { db, clock }) {
    api.handle('getStageMoney', ({ caller, params }) =>
      stageMoney(db, params.id, caller.id, clock.now())
    );
  },
  daily: {
    confirmations: forHeldPayouts('heldPayouts', releasePayouts),
    payouts: coverAndPayOut,
    stageEndings: forHeldPayouts('setOffs', closeHolds),
  },
};
