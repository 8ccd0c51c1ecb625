import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const supportRoutes = {} as const satisfies RouteTable;
export const supportRefusals = {} satisfies RefusalTable;
export const supportHints = {} satisfies HintTable;

export interface SupportServerEvents {
  'message:new': { id: string };
}
