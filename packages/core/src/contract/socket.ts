import type { DepositServerEvents } from './deposits';
import type { InboxServerEvents } from './inbox';
import type { PointServerEvents } from './points';
import type { ErrorBody } from './shapes';
import type { SupportServerEvents } from './support';

export const SOCKET_PATH = '/ws';

/** The token is missing, expired or revoked: refresh it, then reconnect. */
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

/**
 * Every frame is JSON, `{ event, data }`. A client opens with
 * `{ event: 'auth', data: { accessToken } }`, which keeps the token out of addresses, and waits
 * for `ready`.
 */
export interface ServerEvents
  extends DepositServerEvents, InboxServerEvents, PointServerEvents, SupportServerEvents {
  ready: Record<string, never>;
  /** In the sandbox only. */
  'clock:moved': Record<string, never>;
  /** A frame was refused. `clientId` repeats the one in its data, if it had one. */
  error: ErrorBody & { clientId?: string };
}

export type ServerFrame = {
  [Event in keyof ServerEvents]: { event: Event; data: ServerEvents[Event] };
}[keyof ServerEvents];
