import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { QUOTE_POLL_MS, RECENT_MS } from '@/constants/limits';
import { useIsShown } from '@/hooks/useIsShown';
import { useOnline } from '@/hooks/useLive';
import type { Refresh } from '@/hooks/usePolling';
import { useSimulator } from '@/hooks/useSimulator';
import { uniqueBy } from '@/lib/collections';
import { rowKey, type ListedPool } from '@/lib/lists/rows';
import { faultOf, MarketError, type MarketFault } from '@/lib/market/marketData';
import { offlineOr } from '@/lib/offline';
import { listedStatus } from '@/lib/quotes/quoteState';
import type { Fetched } from '@/stores/catalog';
import type { Simulator } from '@/stores/simulator';
import type { ChainId, PoolPage, Segment } from '@/types/market';

type Page = Fetched<PoolPage>;
type Pages = InfiniteData<Page, number>;

export interface PoolList {
  /** Null until there is something to show. */
  rows: ListedPool[] | null;
  /** When the oldest page with prices was fetched. */
  fetchedAtMs: number | null;
  fault: MarketFault | null;
  isLoading: boolean;
  isFetching: boolean;
  hasMore: boolean;
  moreFault: MarketFault | null;
  loadMore: Refresh;
  refresh: Refresh;
}

export const FIRST_LIST = { chain: 'solana', segment: 'trending' } as const;

function rowsOf(pages: Page[]): ListedPool[] {
  const rows = pages.flatMap(({ data, fetchedAtMs }) =>
    data.pools.map((pool) => ({
      pool,
      status: fetchedAtMs === null ? ('NO_QUOTE' as const) : listedStatus(pool, fetchedAtMs),
    }))
  );
  return uniqueBy(rows, rowKey);
}

/** A clock set back makes a page old too. */
const isOld = ({ fetchedAtMs, fault }: Page, nowMs: number): boolean =>
  fault !== null || fetchedAtMs === null || Math.abs(nowMs - fetchedAtMs) > RECENT_MS;

/** A refetch asks for every loaded page again, so that they agree with each other. */
export function poolPages(
  { catalog, clock }: Simulator,
  chain: ChainId,
  segment: Segment
): UseInfiniteQueryOptions<Page, Error, Pages, string[], number> {
  return {
    queryKey: ['pools', chain, segment],
    async queryFn({ pageParam, client, queryKey }) {
      const page = await catalog.poolPage(chain, segment, pageParam);
      // Failing keeps the rows on screen, which are at least as new as a saved copy.
      const isShown = client.getQueryData<Pages>(queryKey)?.pageParams.includes(pageParam);
      if (page.fault && isShown) throw new MarketError(page.fault);
      return page;
    },
    initialPageParam: 1,
    getNextPageParam: ({ data }, _pages, page) => (data.hasMore ? page + 1 : null),
    staleTime: ({ state: { data, error } }) =>
      error || data?.pages.some((page) => isOld(page, clock.now())) ? 0 : Infinity,
    // The user's place in a list outlasts any visit to a token.
    gcTime: Infinity,
  };
}

export function usePoolList(chain: ChainId, segment: Segment): PoolList {
  const simulator = useSimulator();
  const online = useOnline();
  const query = useInfiniteQuery({
    ...poolPages(simulator, chain, segment),
    subscribed: useIsShown(),
    refetchInterval: segment === 'new' && QUOTE_POLL_MS,
    refetchOnReconnect: 'always',
  });

  const { data, error, isFetchNextPageError, isFetching } = query;
  const pages = data?.pages ?? [];
  const fetchTimesMs = pages.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  const requestFault = error && faultOf(error);
  const faults = [isFetchNextPageError ? null : requestFault, ...pages.map(({ fault }) => fault)];
  return {
    rows: useMemo(() => (data ? rowsOf(data.pages) : null), [data]),
    fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
    fault: offlineOr(faults.find((fault) => fault && fault !== 'offline') ?? null, online),
    isLoading: query.isPending,
    isFetching,
    hasMore: query.hasNextPage,
    moreFault: isFetchNextPageError ? requestFault : null,
    refresh: () => query.refetch(),
    async loadMore() {
      // After old pages, a new one would skip the pools that have been listed in them since.
      if (isFetching || pages.some((page) => isOld(page, simulator.clock.now())))
        await query.refetch();
      return query.fetchNextPage();
    },
  };
}
