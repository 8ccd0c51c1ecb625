import type { ServerModule } from '../module';

import { arrearsByAge, debtorPage } from './debtors';
import { repayArrears, waiveInterest } from './repaying';
import { arrearsStatement } from './statement';

export const arrearsModule: ServerModule = {
  register(api, { db, clock }) {
    api.handle('getArrears', ({ caller }) => arrearsStatement(db, caller.id, clock.now()));

    api.handle('repayArrears', ({ caller, body, commit }) =>
      commit((tx) => repayArrears(tx, caller.id, body, clock.now()))
    );

    api.handle('waiveInterest', ({ params, commit }) =>
      commit((tx) => waiveInterest(tx, params.id, clock.now()))
    );

    api.handle('listDebtors', ({ query }) => debtorPage(db, query, clock.today()));

    api.handle('getArrearsByAge', async () => ({ bands: await arrearsByAge(db, clock.today()) }));
  },
};
