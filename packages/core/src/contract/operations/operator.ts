import type { RouteTable } from '../route';

export const operationOperatorRoutes = {} as const satisfies RouteTable;
