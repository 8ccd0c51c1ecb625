import { accountOperatorRoutes } from './contract/accounts/operator';
import { communityOperatorRoutes } from './contract/community/operator';
import { depositOperatorRoutes } from './contract/deposits/operator';
import { operationOperatorRoutes } from './contract/operations/operator';
import { pointOperatorRoutes } from './contract/points/operator';
import { sandboxOperatorRoutes } from './contract/sandbox/operator';
import { shopOperatorRoutes } from './contract/shop/operator';
import { stageOperatorRoutes } from './contract/stages/operator';
import { supportOperatorRoutes } from './contract/support/operator';

export * from './contract/accounts/operator';
export * from './contract/community/operator';
export * from './contract/deposits/operator';
export * from './contract/operations/operator';
export * from './contract/points/operator';
export * from './contract/sandbox/operator';
export * from './contract/shop/operator';
export * from './contract/stages/operator';
export * from './contract/support/operator';

/** What only the console calls. */
export const operatorRoutes = {
  ...accountOperatorRoutes,
  ...communityOperatorRoutes,
  ...depositOperatorRoutes,
  ...operationOperatorRoutes,
  ...pointOperatorRoutes,
  ...sandboxOperatorRoutes,
  ...shopOperatorRoutes,
  ...stageOperatorRoutes,
  ...supportOperatorRoutes,
};
