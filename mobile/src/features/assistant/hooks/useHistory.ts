import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { AssistantExchange, AssistantHistoryPage } from '@vencejo/core';
import { useMemo } from 'react';
import { fetchHistoryPage } from '../../../api/assistant';
import { useApi } from '../../../session';

const HISTORY_QUERY_KEY = ['assistantHistory'];

export interface History {
  /** Newest first. */
  exchanges: AssistantExchange[];
  isLoading: boolean;
  isError: boolean;
  loadOlder(): void;
  retry(): Promise<unknown>;
}

export function useHistory(): History {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam, signal }) => fetchHistoryPage(api, pageParam, signal),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  return {
    exchanges: useMemo(() => data?.pages.flatMap(page => page.exchanges) ?? [], [data]),
    isLoading: query.isLoading || query.isFetchingNextPage,
    isError,
    loadOlder() {
      if (hasNextPage && !isFetching && !isError) void fetchNextPage();
    },
    retry: () => (query.isFetchNextPageError ? fetchNextPage() : query.refetch()),
  };
}

/** Shows a new answer at once, even if the history itself has not loaded. */
export async function prependExchange(
  client: QueryClient,
  exchange: AssistantExchange,
): Promise<void> {
  // A fetch that began before the answer was stored would overwrite it.
  await client.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
  const data = client.getQueryData<InfiniteData<AssistantHistoryPage>>(HISTORY_QUERY_KEY);
  const [firstPage = { exchanges: [], nextCursor: null }, ...olderPages] = data?.pages ?? [];
  const exchanges = [exchange, ...firstPage.exchanges.filter(({ id }) => id !== exchange.id)];
  client.setQueryData(HISTORY_QUERY_KEY, {
    pages: [{ ...firstPage, exchanges }, ...olderPages],
    pageParams: data?.pageParams ?? [null],
  });
  if (!data) void client.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}
