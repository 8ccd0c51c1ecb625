import type { RouteTable } from '../route';

export const pointOperatorRoutes = {} as const satisfies RouteTable;
