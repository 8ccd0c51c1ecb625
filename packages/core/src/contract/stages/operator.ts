import type { RouteTable } from '../route';

export const stageOperatorRoutes = {} as const satisfies RouteTable;
