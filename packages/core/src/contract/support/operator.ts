import type { RouteTable } from '../route';

export const supportOperatorRoutes = {} as const satisfies RouteTable;
