import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const communityRoutes = {} as const satisfies RouteTable;
export const communityRefusals = {} satisfies RefusalTable;
export const communityHints = {} satisfies HintTable;
