import type { ServerModule } from '../module';

import { announceConfirmations, announceOverdue, spendPrepaidCredit } from './daily';
import { registerDepositRoutes } from './routes';

export * from './confirming';
export * from './ids';
export * from './repayment';
export * from './schedule';
export * from './settle';
export * from './standing';
export * from './views';

export const depositsModule: ServerModule = {
  register: registerDepositRoutes,
  daily: {
    confirmations: announceConfirmations,
    overdueDeposits: announceOverdue,
    prepaidCredit: spendPrepaidCredit,
  },
};
