import { routes } from '@group-savings/core';
import type { Page, RouteInput, RouteOutput } from '@group-savings/core';
import {
  createCalls,
  createReads,
  createSocket,
  createUseWrite,
  failureWording,
  refreshReadsOf,
} from '@group-savings/core/client';
import { operatorRoutes } from '@group-savings/core/operator';
import { QueryClient } from '@tanstack/react-query';

import { i18n } from './language';
import { currentTokens, keepTokens, storedTokens, useSession } from './session';
import { toast } from './toast';

export const consoleRoutes = { ...routes, ...operatorRoutes };
type Table = typeof consoleRoutes;

export type Name = keyof Table;
export type Input<N extends Name> = RouteInput<Table[N]>;
export type Output<N extends Name> = RouteOutput<Table[N]>;
export type Item<N extends Name> = Output<N> extends Page<infer Row> ? Row : never;

export const { call, callRoute, renewTokens } = createCalls({
  routes: consoleRoutes,
  baseURL: location.origin,
  tokens: {
    current: currentTokens,
    stored: storedTokens,
    keep: keepTokens,
    expire() {
      keepTokens(null);
      toast.error(i18n.t('frame.signedOut'));
    },
  },
});

export const { failureText, hintText } = failureWording((key, replace) => i18n.t(key, { replace }));

export const queryClient = new QueryClient({
  defaultOptions: {
    // An operator acts on what is shown, so a page never opens on an earlier answer.
    queries: { retry: false, gcTime: 0, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

useSession.subscribe(({ tokens }) => {
  if (!tokens) queryClient.clear();
});

export function refreshReads(names?: readonly Name[]): Promise<void> {
  return refreshReadsOf(queryClient, names);
}

export const { useRead, usePaged } = createReads<Table>(callRoute);
export const useWrite = createUseWrite<Table>({ callRoute, refreshReads, failureText, toast });

export const { keepSocketOpen, useSocketEvent } = createSocket({
  baseURL: location.origin,
  currentTokens,
  renewTokens,
});
