import type { DeletionObstacle, Me } from '@group-savings/core';
import { eq, sql } from 'drizzle-orm';

import { balanceSql } from '../../ledger';
import { found, Refusal } from '../../platform';
import type { Answer, Tx } from '../../platform';
import { changingAccess, eraseUser, lockCaller, userColumns } from '../accounts';
import { users } from '../accounts/tables';
import { arrearsOf } from '../deposits';
import type { ServerModule } from '../module';

async function deleteAccount(
  tx: Tx,
  features: readonly ServerModule[],
  userId: string,
  now: Date
): Promise<void> {
  await lockCaller(tx, userId);
  const obstacles: DeletionObstacle[] = [];
  for (const feature of features) {
    obstacles.push(...((await feature.deletionObstacles?.(tx, userId, now)) ?? []));
  }
  if (obstacles.length > 0) throw new Refusal('deletion_refused', { obstacles });
  for (const feature of features) await feature.eraseAccount?.(tx, userId, now);
  await eraseUser(tx, userId);
}

/** What concerns an account as a whole, across every feature: its balances and its deletion. */
export function membershipModule(features: readonly ServerModule[]): ServerModule {
  return {
    register(api, services) {
      const { db, clock } = services;
      const withBalances = db
        .select({
          ...userColumns,
          birthDate: users.birthDate,
          walletBalance: balanceSql(users.id, 'wallet'),
          prepaidCredit: balanceSql(users.id, 'prepaid'),
        })
        .from(users)
        .where(eq(users.id, sql.placeholder('userId')))
        .prepare('user_with_balances');

      async function standingOf(id: string): Promise<Answer<Me> & { birthDate: string | null }> {
        const user = found(await withBalances.execute({ userId: id }));
        return { ...user, arrears: await arrearsOf(db, id, clock.today()) };
      }

      api.handle('getMe', ({ caller }) => standingOf(caller.id));
      api.handle('getMember', ({ params }) => standingOf(params.id));
      api.handle('deleteAccount', ({ caller: { id } }) =>
        changingAccess(services, id, (tx) => deleteAccount(tx, features, id, clock.now()))
      );
    },
  };
}
