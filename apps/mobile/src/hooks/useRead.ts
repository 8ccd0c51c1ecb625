import type { Page, RouteName } from '@group-savings/core';
import { NavigationContext } from '@react-navigation/native';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';

import type { AnyInput, InputThen, Output } from '@/services/api';
import { callRoute } from '@/services/api';
import { pagedKey, readKey } from '@/services/cache';
import type { ApiFailure } from '@/services/failure';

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

type PageOf<Name extends RouteName> = Extract<Output<Name>, Page<unknown>>;

/** Screens stay mounted under others, so coming back to one must fetch as opening it does. */
function useRefetchOnReturn(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  enabled = true
): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (enabled) return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, refetch, enabled]);
}

/** Shows the cached answer at once, and fetches a fresh one. */
export function useRead<Name extends RouteName>(
  name: Name,
  ...[input, options]: InputThen<Name, [options?: ReadOptions<Output<Name>>]>
): Read<Output<Name>> {
  const query = useQuery<Output<Name>, ApiFailure>({
    queryKey: readKey(name, input),
    queryFn: () => callRoute<Output<Name>>(name, input as AnyInput),
    ...options,
  });
  useRefetchOnReturn(query.refetch, options?.enabled);
  return query;
}

export function usePaged<Name extends RouteName>(
  name: Name,
  ...[input, options]: InputThen<Name, [options?: { enabled?: boolean }]>
): Paged<PageOf<Name>> {
  const { params, query: filters }: AnyInput = (input as AnyInput | undefined) ?? {};
  const query = useInfiniteQuery<PageOf<Name>, ApiFailure>({
    queryKey: pagedKey(name, input),
    queryFn: ({ pageParam }) =>
      callRoute<PageOf<Name>>(name, {
        params,
        query: { ...filters, cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  useRefetchOnReturn(query.refetch, options?.enabled);

  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, firstPage: pages?.[0] };
}
