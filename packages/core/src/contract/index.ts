import { accountHints, accountRefusals, accountRoutes } from './accounts';
import { communityHints, communityRefusals, communityRoutes } from './community';
import { depositHints, depositRefusals, depositRoutes } from './deposits';
import { generalHints, generalRefusals } from './generalWording';
import { homeRoutes } from './home';
import { inboxRoutes } from './inbox';
import { pointHints, pointRefusals, pointRoutes } from './points';
import { shopHints, shopRefusals, shopRoutes } from './shop';
import { stageHints, stageRefusals, stageRoutes } from './stages';
import { supportRoutes } from './support';

export * from './accounts';
export * from './community';
export * from './deposits';
export * from './home';
export * from './inbox';
export * from './points';
export * from './route';
export * from './shapes';
export * from './shop';
export * from './socket';
export * from './stages';
export * from './support';
export * from './wording';

/** What the phone app calls. The console's routes are apart, to keep them out of its bundle. */
export const routes = {
  ...accountRoutes,
  ...stageRoutes,
  ...depositRoutes,
  ...inboxRoutes,
  ...homeRoutes,
  ...shopRoutes,
  ...pointRoutes,
  ...communityRoutes,
  ...supportRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const refusals = {
  ...generalRefusals,
  ...accountRefusals,
  ...communityRefusals,
  ...depositRefusals,
  ...pointRefusals,
  ...shopRefusals,
  ...stageRefusals,
};
export type ErrorCode = keyof typeof refusals;

export const hints = {
  ...generalHints,
  ...accountHints,
  ...communityHints,
  ...depositHints,
  ...pointHints,
  ...shopHints,
  ...stageHints,
};
export type HintCode = keyof typeof hints;
