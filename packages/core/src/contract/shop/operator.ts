import type { RouteTable } from '../route';

export const shopOperatorRoutes = {} as const satisfies RouteTable;
