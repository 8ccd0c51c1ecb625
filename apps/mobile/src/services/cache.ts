import type { RouteName } from '@group-savings/core';
import { DAY_MS } from '@group-savings/core';
import { PAGED, refreshReadsOf } from '@group-savings/core/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { ACCOUNT_PREFIX } from '@/stores/accountStore';
import { onSignOut } from '@/stores/session';

// Android cannot read back a stored value of more than 2 MB.
const STORED_READS = 60;
const STORED_PAGES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A read that could not reach the server runs again when the connection is back.
    queries: { retry: false, gcTime: DAY_MS },
    // A write never waits in a queue to move money at some later time.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Fetches the named reads again, or all of them. */
export function refreshReads(names?: readonly RouteName[]): Promise<void> {
  return refreshReadsOf(queryClient, names);
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

/** Keeps the last good answer of the most recent reads, even if a later try failed. */
function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, STORED_READS)
    .map(({ state, ...query }) => {
      const paged = query.queryKey.includes(PAGED);
      const data = paged ? firstPages(state.data as InfiniteData<unknown>) : state.data;
      return { ...query, state: { ...state, data, status: 'success', error: null } };
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${ACCOUNT_PREFIX}reads`,
    throttleTime: 250,
    serialize,
  }),
  // Many members open the app once a month.
  maxAge: 45 * DAY_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
};

onSignOut(() => queryClient.clear());
