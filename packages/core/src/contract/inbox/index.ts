import type { RouteTable } from '../route';

export const inboxRoutes = {} as const satisfies RouteTable;

export interface InboxServerEvents {
  'inbox:new': Record<string, never>;
}
