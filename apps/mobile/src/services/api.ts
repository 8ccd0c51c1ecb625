import type {
  Route,
  RouteInput,
  RouteName,
  RouteOutput,
  Routes,
  Tokens,
} from '@group-savings/core';
import { errorShape, fillPath, routes } from '@group-savings/core';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { i18n } from '@/locales';
import { endSession, keepTokens, storedTokens, useSession } from '@/stores/session';

import { serverAddress } from './address';
import { ApiFailure } from './failure';
import { toast } from './toast';

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Output<Name extends RouteName> = RouteOutput<Routes[Name]>;

/** The input may be left out when every part of it may be empty. */
export type InputThen<Name extends RouteName, Rest extends unknown[] = []> =
  Record<keyof Input<Name>, object> extends Input<Name>
    ? [input?: Input<Name>, ...Rest]
    : [input: Input<Name>, ...Rest];

export interface AnyInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
}

export const http = axios.create({ baseURL: serverAddress(''), timeout: 30_000 });

const currentTokens = (): Tokens | null => useSession.getState().tokens;

async function request(
  route: Route,
  input: AnyInput,
  { idempotencyKey, accessToken }: CallOptions & { accessToken?: string } = {}
): Promise<unknown> {
  try {
    const { data } = await http.request<unknown>({
      method: route.method,
      url: fillPath(route, input.params),
      params: input.query,
      data: input.body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Content-Type': input.body === undefined ? false : 'application/json',
        'Idempotency-Key': route.idempotent ? idempotencyKey : undefined,
      },
    });
    onlineManager.setOnline(true);
    return data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    // An answer in any other shape came from a proxy, not from our server.
    const { data: refusal } = errorShape.safeParse(error.response?.data);
    onlineManager.setOnline(refusal !== undefined);
    throw refusal && error.response
      ? new ApiFailure(error.response.status, refusal)
      : new ApiFailure(0, { code: 'unreachable', message: error.message });
  }
}

async function rotate(expired: Tokens): Promise<void> {
  // Another browser tab may have rotated them already, and an old token ends the sign-in.
  const { refreshToken } = (await storedTokens()) ?? expired;
  try {
    const fresh = (await request(routes.refreshTokens, { body: { refreshToken } })) as Tokens;
    if (currentTokens() === expired) await keepTokens(fresh);
  } catch (error) {
    if (error instanceof ApiFailure && !error.temporary && currentTokens() === expired) {
      await endSession();
      toast.error(i18n.t('common.signedOut'));
    }
    throw error;
  }
}

let rotation: Promise<void> | undefined;

/** Replaces tokens that the server turned down. Any number of callers share one refresh. */
export async function renewTokens(expired: Tokens): Promise<void> {
  if (currentTokens() !== expired) return;
  rotation ??= rotate(expired).finally(() => (rotation = undefined));
  await rotation;
}

/** `call` for code that handles every route alike. */
export async function callRoute<Result>(
  name: RouteName,
  input: AnyInput = {},
  options: CallOptions = {}
): Promise<Result> {
  const route: Route = routes[name];
  const attempt = (tokens: Tokens | null): Promise<Result> =>
    request(route, input, { ...options, accessToken: tokens?.accessToken }) as Promise<Result>;
  const tokens = route.access === 'public' ? null : currentTokens();
  try {
    return await attempt(tokens);
  } catch (error) {
    const turnedAway =
      error instanceof ApiFailure && (error.status === 401 || error.code === 'account_suspended');
    if (!tokens || !turnedAway) throw error;
    await renewTokens(tokens);
    return attempt(currentTokens());
  }
}

/** Calls a route of the contract. Throws an `ApiFailure`. */
export function call<Name extends RouteName>(
  name: Name,
  ...[input, options]: InputThen<Name, [options?: CallOptions]>
): Promise<Output<Name>> {
  return callRoute(name, input as AnyInput, options);
}
