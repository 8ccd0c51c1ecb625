import { dailyWalletPoints, startOfDay, WALLET_POINTS_MINIMUM_WON } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { balancesBeforeSql, post } from '../../ledger';
import { bulk, inChunks, rowsOf, statement } from '../../platform';
import type { DailyStep } from '../module';

import { reward } from './reward';

const markUncredited = statement<{ userId: string }>(sql`
  insert into wallet_point_days as credited (user_id, day)
  select unnest(${sql.placeholder('userIds')}::uuid[]), ${sql.placeholder('day')}::date
  on conflict (user_id) do update set day = excluded.day where credited.day < excluded.day
  returning user_id as "userId"`);

export const creditWalletPoints: DailyStep = async (services, day) => {
  const midnight = startOfDay(day);
  const wallets = await rowsOf<{ owner: string; balance: number }>(
    services.db,
    sql`select * from ${balancesBeforeSql('wallet', midnight)} wallet
      where balance >= ${WALLET_POINTS_MINIMUM_WON} order by owner`
  );
  const earned = new Map(wallets.map(({ owner, balance }) => [owner, dailyWalletPoints(balance)]));
  await inChunks(services, {
    job: 'walletPoints',
    ids: [...earned.keys()],
    async work(tx, userIds) {
      const due = await markUncredited(tx, { userIds: bulk(userIds), day });
      await post(
        tx,
        due.map(({ userId }) =>
          reward(userId, earned.get(userId) ?? 0, 'wallet_daily', day, midnight)
        )
      );
    },
  });
};
