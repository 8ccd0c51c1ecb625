import axios from 'axios';
import type { AxiosInstance } from 'axios';

import type { Route, RouteInput, RouteOutput, RouteTable, Tokens } from '../src';
import { accountRoutes, errorShape, fillPath } from '../src';

import { ApiFailure } from './failure';

/** The input may be left out when every part of it may be empty. */
export type InputThen<R extends Route, Rest extends unknown[] = []> =
  Record<keyof RouteInput<R>, object> extends RouteInput<R>
    ? [input?: RouteInput<R>, ...Rest]
    : [input: RouteInput<R>, ...Rest];

export interface AnyInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
  /** Gives the answer as a Blob, however long it takes. */
  download?: boolean;
}

export interface TokenKeeper {
  current: () => Tokens | null;
  stored: () => Promise<Tokens | null> | Tokens | null;
  keep: (tokens: Tokens) => unknown;
  /** The server has ended this sign-in. */
  expire: () => unknown;
}

export interface Calls<Table extends RouteTable> {
  http: AxiosInstance;
  /** Calls a route of the contract. Throws an `ApiFailure`. */
  call: <Name extends keyof Table>(
    name: Name,
    ...rest: InputThen<Table[Name], [options?: CallOptions]>
  ) => Promise<RouteOutput<Table[Name]>>;
  /** `call` for code that handles every route alike. */
  callRoute: <Result>(
    name: keyof Table,
    input?: AnyInput,
    options?: CallOptions
  ) => Promise<Result>;
  /** Replaces tokens that the server turned down. Any number of callers share one refresh. */
  renewTokens: (expired: Tokens) => Promise<void>;
}

interface CallSetup<Table> {
  routes: Table;
  baseURL: string;
  tokens: TokenKeeper;
  /** Hears after each call whether our server answered. */
  onContact?: (answered: boolean) => void;
}

async function jsonOf(blob: Blob): Promise<unknown> {
  return blob.type.includes('json') ? JSON.parse(await blob.text()) : undefined;
}

export function createCalls<Table extends RouteTable>({
  routes,
  baseURL,
  tokens,
  onContact,
}: CallSetup<Table>): Calls<Table> {
  const http = axios.create({ baseURL, timeout: 30_000 });
  let rotation: Promise<void> | undefined;
  let sent = 0;
  let newestAnswered = 0;

  /** A call that times out long after a later one was answered says nothing about the present. */
  function noteContact(turn: number, answered: boolean): void {
    if (answered) newestAnswered = Math.max(newestAnswered, turn);
    if (answered || turn > newestAnswered) onContact?.(answered);
  }

  async function request<Result>(
    route: Route,
    input: AnyInput,
    { idempotencyKey, download, accessToken }: CallOptions & { accessToken?: string } = {}
  ): Promise<Result> {
    const turn = ++sent;
    try {
      const { data } = await http.request<Result>({
        method: route.method,
        url: fillPath(route, input.params),
        params: input.query,
        data: input.body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Content-Type': input.body === undefined ? false : 'application/json',
          'Idempotency-Key': route.idempotent ? idempotencyKey : undefined,
        },
        ...(download && { responseType: 'blob', timeout: 0 }),
      });
      noteContact(turn, true);
      return data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      const { response } = error;
      const body: unknown = download && response ? await jsonOf(response.data) : response?.data;
      // An answer in any other shape came from a proxy, not from our server.
      const { data: refusal } = errorShape.safeParse(body);
      noteContact(turn, refusal !== undefined);
      throw refusal && response
        ? new ApiFailure(response.status, refusal)
        : new ApiFailure(0, { code: 'unreachable', message: error.message });
    }
  }

  async function rotate(expired: Tokens): Promise<void> {
    // Another browser tab may have rotated them already, and an old token ends the sign-in.
    const { refreshToken } = (await tokens.stored()) ?? expired;
    try {
      const fresh = await request<Tokens>(accountRoutes.refreshTokens, { body: { refreshToken } });
      if (tokens.current() === expired) await tokens.keep(fresh);
    } catch (error) {
      const refused = error instanceof ApiFailure && !error.temporary;
      if (refused && tokens.current() === expired) await tokens.expire();
      throw error;
    }
  }

  async function renewTokens(expired: Tokens): Promise<void> {
    if (tokens.current() !== expired) return;
    rotation ??= rotate(expired).finally(() => (rotation = undefined));
    await rotation;
  }

  async function callRoute<Result>(
    name: keyof Table,
    input: AnyInput = {},
    options: CallOptions = {}
  ): Promise<Result> {
    const route = routes[name] as Route;
    const attempt = (shown: Tokens | null): Promise<Result> =>
      request(route, input, { ...options, accessToken: shown?.accessToken });
    const held = route.access === 'public' ? null : tokens.current();
    try {
      return await attempt(held);
    } catch (error) {
      const turnedAway =
        error instanceof ApiFailure && (error.status === 401 || error.code === 'account_suspended');
      if (!held || !turnedAway) throw error;
      await renewTokens(held);
      return attempt(tokens.current());
    }
  }

  return { http, callRoute, renewTokens, call: callRoute as Calls<Table>['call'] };
}
