import type { ServerModule } from '../module';

import { registerEventRoutes } from './events';
import { settleRedemptions } from './redemptions';
import { registerPointRoutes } from './routes';
import { registerVoucherRoutes } from './voucherRoutes';
import { creditWalletPoints } from './walletPoints';

export { checkIn } from './attendance';
export { eventRow } from './events';

export const pointsModule: ServerModule = {
  register(api, services) {
    registerPointRoutes(api, services);
    registerEventRoutes(api, services);
    registerVoucherRoutes(api, services);
  },
  daily: { walletPoints: creditWalletPoints },
  sweeps: { voucherRedemptions: settleRedemptions },
};
