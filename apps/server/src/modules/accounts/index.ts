import type { ServerModule } from '../module';

import { dropExpiredAttempts } from './attempts';
import { lastOperatorObstacle } from './erase';
import { registerOperatorRoutes } from './operatorRoutes';
import { registerAccountRoutes } from './routes';
import { dropExpiredTokens } from './tokens';

export { createAuthenticator } from './authenticate';
export { eraseUser } from './erase';
export * from './firstOperator';
export { verifyIdentity } from './identity';
export { beginSignIn, changingAccess } from './tokens';
export { createUser, lockCaller, lockMembers, userColumns } from './users';
export type { UserRow } from './users';

export const accountsModule: ServerModule = {
  register(api, services) {
    registerAccountRoutes(api, services);
    registerOperatorRoutes(api, services);
  },
  daily: {
    async afterwards({ db }) {
      await dropExpiredTokens(db);
      await dropExpiredAttempts(db);
    },
  },
  deletionObstacles: lastOperatorObstacle,
};
