import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

import { pictureHints, pictureRefusals, pictureRoutes } from './pictures';

export * from './pictures';

export const communityRoutes = { ...pictureRoutes } as const satisfies RouteTable;
export const communityRefusals = { ...pictureRefusals } satisfies RefusalTable;
export const communityHints = { ...pictureHints } satisfies HintTable;
