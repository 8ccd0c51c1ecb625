import type {
  InfiniteData,
  QueryClient,
  QueryFilters,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page, RouteOutput, RouteTable } from '../src';

import type { AnyInput, Calls, InputThen } from './calls';
import type { ApiFailure } from './failure';

export const PAGED = 'paged';

export type Read<Data> = UseQueryResult<Data, ApiFailure>;

type ReadOptions<Data> = { enabled?: boolean } & Pick<
  UseQueryOptions<Data, ApiFailure>,
  'refetchInterval' | 'placeholderData' | 'staleTime'
>;

export type Paged<Answer extends Page<unknown>> = UseInfiniteQueryResult<
  InfiniteData<Answer>,
  ApiFailure
> & {
  items: Answer['items'];
  firstPage: Answer | undefined;
};

export interface Reads<Table extends RouteTable> {
  /** Shows the cached answer at once, and fetches a fresh one. */
  useRead: <Name extends keyof Table>(
    name: Name,
    ...rest: InputThen<Table[Name], [options?: ReadOptions<RouteOutput<Table[Name]>>]>
  ) => Read<RouteOutput<Table[Name]>>;
  usePaged: <Name extends keyof Table>(
    name: Name,
    ...rest: InputThen<Table[Name], [options?: { enabled?: boolean }]>
  ) => Paged<Extract<RouteOutput<Table[Name]>, Page<unknown>>>;
}

export function readKey(name: PropertyKey, input: object = {}): QueryKey {
  return [name, input];
}

export function pagedKey(name: PropertyKey, input?: object): QueryKey {
  return [...readKey(name, input), PAGED];
}

/** Fetches the named reads again, or all of them. */
export async function refreshReadsOf(
  cache: QueryClient,
  names?: readonly unknown[]
): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ queryKey }) => names?.includes(queryKey[0]) ?? true,
  };
  // An answer already on its way may be older than the change.
  await cache.cancelQueries(filters);
  await cache.invalidateQueries(filters);
}

/** `useExtraRefetch` lets a client add its own occasions for fetching a read again. */
export function createReads<Table extends RouteTable>(
  callRoute: Calls<Table>['callRoute'],
  useExtraRefetch: (refetch: Read<unknown>['refetch'], enabled?: boolean) => void = () => {}
): Reads<Table> {
  function useRead(
    name: keyof Table,
    input?: AnyInput,
    options?: ReadOptions<unknown>
  ): Read<unknown> {
    const query = useQuery<unknown, ApiFailure>({
      queryKey: readKey(name, input),
      queryFn: () => callRoute(name, input),
      ...options,
    });
    useExtraRefetch(query.refetch, options?.enabled);
    return query;
  }

  function usePaged(
    name: keyof Table,
    input?: AnyInput,
    options?: { enabled?: boolean }
  ): Paged<Page<unknown>> {
    const query = useInfiniteQuery<Page<unknown>, ApiFailure>({
      queryKey: pagedKey(name, input),
      queryFn: ({ pageParam }) =>
        callRoute<Page<unknown>>(name, {
          ...input,
          query: { ...input?.query, cursor: pageParam ?? undefined },
        }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      ...options,
    });
    useExtraRefetch(query.refetch, options?.enabled);

    const pages = query.data?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
    return { ...query, items, firstPage: pages?.[0] };
  }

  return { useRead, usePaged } as unknown as Reads<Table>;
}
