import { DAY_MS } from '@group-savings/core';
import { lt } from 'drizzle-orm';

import { foldHouseChanges } from '../ledger';
import type { ModuleJobs } from '../modules/module';
import { idempotencyKeys } from '../platform/tables';

const IDEMPOTENCY_KEY_LIFE_MS = 30 * DAY_MS;

export const upkeep: ModuleJobs = {
  sweeps: { houseBalances: ({ db }) => foldHouseChanges(db) },
  daily: {
    async afterwards({ db }) {
      const oldest = new Date(Date.now() - IDEMPOTENCY_KEY_LIFE_MS);
      await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldest));
    },
  },
};
