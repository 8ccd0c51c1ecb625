import type { RouteTable } from '../route';

export const communityOperatorRoutes = {} as const satisfies RouteTable;
