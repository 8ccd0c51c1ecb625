import type { RouteTable } from '../route';
import type { HintTable, RefusalTable } from '../wording';

export const depositRoutes = {} as const satisfies RouteTable;
export const depositRefusals = {} satisfies RefusalTable;
export const depositHints = {} satisfies HintTable;

export interface DepositServerEvents {
  'deposit:update': { stageId: string | null };
}
