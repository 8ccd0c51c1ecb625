import type { DeletionObstacle } from '@group-savings/core';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { forgetAnswersAbout, newestFirst } from '../../platform';
import { users } from '../accounts/tables';
import { standingOf } from '../deposits';
import type { ServerModule } from '../module';

import { withdrawals } from './tables';
import { walletHistory, walletOf } from './views';
import {
  pursueWithdrawal,
  pursueWithdrawals,
  readWithdrawal,
  reserveFromCredit,
  reserveFromWallet,
} from './withdrawals';

export * from './spend';

export const walletModule: ServerModule = {
  register(api, services) {
    const { db, clock } = services;
    const pursue = pursueWithdrawal.bind(null, services);

    api.handle('getWallet', ({ caller }) => walletOf(db, caller.id, clock.now()));

    api.handle('listWalletHistory', ({ caller, query }) => walletHistory(db, caller.id, query));

    api.handle('withdraw', ({ caller, body, commit }) =>
      commit((tx) => reserveFromWallet(tx, caller.id, body.amount, clock.now()), pursue)
    );

    api.handle('refundPrepaidCredit', ({ caller, body, commit }) =>
      commit((tx) => reserveFromCredit(tx, caller.id, body.amount, clock.now()), pursue)
    );

    api.handle('listMyWithdrawals', ({ caller, query }) => {
      const mine = eq(withdrawals.memberId, caller.id);
      return newestFirst(db.select().from(withdrawals), withdrawals.serial, query, mine);
    });

    api.handle('listWithdrawals', ({ query: { memberId, status, ...page } }) => {
      const selection = db
        .select({ ...getTableColumns(withdrawals), nickname: users.nickname })
        .from(withdrawals)
        .innerJoin(users, eq(users.id, withdrawals.memberId));
      const which = and(
        memberId ? eq(withdrawals.memberId, memberId) : undefined,
        status && eq(withdrawals.status, status)
      );
      return newestFirst(selection, withdrawals.serial, page, which);
    });

    api.handle('retryWithdrawal', ({ params, commit }) =>
      commit(async (tx) => (await readWithdrawal(tx, params.id)).id, pursue)
    );
  },

  sweeps: { withdrawals: pursueWithdrawals },

  async deletionObstacles(tx, userId, now) {
    const standing = await standingOf(tx, userId, now);
    const amounts: [DeletionObstacle, number][] = [
      ['wallet_balance', standing.walletBalance],
      ['arrears', standing.arrears + standing.repaymentPending],
      ['prepaid_credit', standing.prepaidCredit],
      ['held_payout', standing.heldPayouts],
      ['withdrawal_under_way', standing.withdrawing],
    ];
    return amounts.filter(([, amount]) => amount > 0).map(([obstacle]) => obstacle);
  },

  async eraseAccount(tx, userId) {
    const own = eq(withdrawals.memberId, userId);
    await forgetAnswersAbout(tx, tx.select({ id: withdrawals.id }).from(withdrawals).where(own));
    await tx.update(withdrawals).set({ bankAccount: null }).where(own);
  },
};
