import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const shopRoutes = {} as const satisfies RouteTable;
export const shopRefusals = {} satisfies RefusalTable;
export const shopHints = {} satisfies HintTable;
