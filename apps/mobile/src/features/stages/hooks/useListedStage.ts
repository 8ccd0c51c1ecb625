import type { ListedStage, Page } from '@group-savings/core';
import { readKey } from '@group-savings/core/client';
import type { InfiniteData } from '@tanstack/react-query';
import { useQueryClient } from '@tanstack/react-query';

/** What a cached list knows of a stage, for while its own page is loading or out of reach. */
export function useListedStage(id: string): ListedStage | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<ListedStage>>>({ queryKey: readKey('listStages') })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((stage) => stage.id === id);
}
