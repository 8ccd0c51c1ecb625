import type { RouteTable } from '../route';

export const depositOperatorRoutes = {} as const satisfies RouteTable;
