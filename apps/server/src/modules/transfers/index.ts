import { eq } from 'drizzle-orm';

import { BANK_NOTICE_PATH, bankNotice } from '../../partners/bank';
import { confirmByHand, lockDeposit, readDeposit } from '../deposits';
import type { ServerModule } from '../module';
import { releasePayouts } from '../payouts';

import { readBooks } from './books';
import { receiveTransfer, reverseTransfer } from './notices';
import { transfers } from './tables';
import { assignTransfer, beginReturn, pursueReturns } from './unmatched';
import { readTransfer, transferPage } from './views';

export { readBooks } from './books';

export const transfersModule: ServerModule = {
  register(api, services) {
    const { db, clock, transaction } = services;

    api.onWebhook(BANK_NOTICE_PATH, bankNotice, (notice) => {
      const take = notice.kind === 'transfer' ? receiveTransfer : reverseTransfer;
      return transaction((tx) => take(tx, notice, clock.now()));
    });

    api.handle('getBooks', () => readBooks(services));

    api.handle('listTransfers', ({ query }) => transferPage(db, query, clock.now()));

    api.handle('assignTransfer', ({ params, body, commit }) =>
      commit(async (tx) => {
        await assignTransfer(tx, params.id, body.memberId, clock.now());
        return readTransfer(tx, params.id, clock.now());
      })
    );

    api.handle('returnTransfer', ({ params, commit }) =>
      commit(
        (tx) => beginReturn(tx, params.id),
        async (id) => {
          await pursueReturns(services, id);
          return readTransfer(db, id, clock.now());
        }
      )
    );

    api.handle('confirmDeposit', ({ params, commit }) =>
      commit(async (tx) => {
        const now = clock.now();
        const deposit = await lockDeposit(tx, params.id, now);
        await confirmByHand(tx, deposit, now);
        await releasePayouts(tx, [deposit.memberId], now);
        return readDeposit(tx, deposit.id, now);
      })
    );
  },

  sweeps: { returnedTransfers: (services) => pursueReturns(services) },

  async eraseAccount(tx, userId) {
    const theirs = eq(transfers.memberId, userId);
    await tx.update(transfers).set({ virtualAccountNo: null }).where(theirs);
  },
};
