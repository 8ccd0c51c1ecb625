import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const stageRoutes = {} as const satisfies RouteTable;
export const stageRefusals = {} satisfies RefusalTable;
export const stageHints = {} satisfies HintTable;
