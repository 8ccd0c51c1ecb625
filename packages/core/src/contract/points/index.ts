import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const pointRoutes = {} as const satisfies RouteTable;
export const pointRefusals = {} satisfies RefusalTable;
export const pointHints = {} satisfies HintTable;

export interface PointServerEvents {
  'box:opened': { boxId: string };
}
