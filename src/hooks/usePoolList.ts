import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { RECENT_MS } from '@/constants/limits';
import { useOnline } from '@/hooks/useLive';
import type { Refresh } from '@/hooks/usePolling';
import { useSimulator } from '@/hooks/useSimulator';
import { uniqueBy } from '@/lib/collections';
import { poolKey } from '@/lib/market/identity';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { listedStatus } from '@/lib/quotes/quoteState';
import type { Fetched, Catalog } from '@/stores/catalog';
import type { ChainId, Pool, PoolPage, QuoteStatus, Segment } from '@/types/market';

type Pages = InfiniteData<Fetched<PoolPage>>;

interface PagesQuery {
  queryKey: string[];
  queryFn(context: { pageParam: number }): Promise<Fetched<PoolPage>>;
  initialPageParam: number;
  getNextPageParam(last: Fetched<PoolPage>, all: unknown, page: number): number | null;
  staleTime: number;
}

export interface ListedPool {
  pool: Pool;
  status: QuoteStatus;
}

export interface PoolList {
  /** Null until there is something to show. */
  rows: ListedPool[] | null;
  /** When the oldest page on screen was fetched. */
  fetchedAtMs: number | null;
  fault: MarketFault | null;
  isLoading: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  moreFault: MarketFault | null;
  loadMore: Refresh;
  refresh: Refresh;
}

function rowsOf({ pages }: Pages): ListedPool[] {
  const rows = pages.flatMap(({ data, fetchedAtMs }) =>
    data.pools.map((pool) => ({ pool, status: listedStatus(pool, fetchedAtMs) }))
  );
  return uniqueBy(rows, ({ pool }) => poolKey(pool));
}

export const FIRST_LIST = { chain: 'solana', segment: 'trending' } as const;

export function poolPages(catalog: Catalog, chain: ChainId, segment: Segment): PagesQuery {
  return {
    queryKey: ['pools', chain, segment],
    queryFn: ({ pageParam }) => catalog.poolPage(chain, segment, pageParam),
    initialPageParam: 1,
    getNextPageParam: ({ data }, _pages, page) => (data.hasMore ? page + 1 : null),
    staleTime: RECENT_MS,
  };
}

export function usePoolList(chain: ChainId, segment: Segment): PoolList {
  const { catalog } = useSimulator();
  const client = useQueryClient();
  const online = useOnline();
  const options = poolPages(catalog, chain, segment);
  const { queryKey } = options;
  // A refetch asks for every loaded page again, so only a list of one page does so by itself.
  const isOnePage = (): boolean => (client.getQueryData<Pages>(queryKey)?.pages.length ?? 1) === 1;
  const query = useInfiniteQuery({
    ...options,
    subscribed: useIsFocused(),
    refetchOnMount: isOnePage,
    refetchOnWindowFocus: isOnePage,
    refetchOnReconnect: () => isOnePage() && 'always',
  });

  const { data, error, isFetchNextPageError } = query;
  const requestFault = error && faultOf(error);
  const copyFault = data?.pages.find(({ fault }) => fault && fault !== 'offline')?.fault ?? null;
  return {
    rows: useMemo(() => (data ? rowsOf(data) : null), [data]),
    fetchedAtMs: data ? Math.min(...data.pages.map(({ fetchedAtMs }) => fetchedAtMs)) : null,
    fault: online ? (isFetchNextPageError ? copyFault : (requestFault ?? copyFault)) : 'offline',
    isLoading: query.isPending,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    moreFault: isFetchNextPageError ? requestFault : null,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
    refresh() {
      client.setQueryData<Pages>(
        queryKey,
        (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) }
      );
      return query.refetch();
    },
  };
}
