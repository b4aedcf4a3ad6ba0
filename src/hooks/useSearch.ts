import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsShown } from '@/hooks/useIsShown';
import { useBook, useOnline } from '@/hooks/useLive';
import type { Refresh } from '@/hooks/usePolling';
import { useSimulator } from '@/hooks/useSimulator';
import { useWatchItems } from '@/hooks/useWatching';
import { sharesSymbol } from '@/lib/market/identity';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { offlineOr } from '@/lib/offline';
import type { SearchTerms } from '@/lib/search/query';
import { resultsOf, type Results } from '@/lib/search/results';
import { visibleText } from '@/lib/text/symbol';
import type { Fetched } from '@/stores/catalog';
import type { Listing, PoolRef } from '@/types/market';

export interface Search extends Results {
  /** The provider's reply or its saved copy, once there is one. */
  reply: Fetched<Listing[]> | undefined;
  fault: MarketFault | null;
  isLoading: boolean;
  retry: Refresh;
}

/** Each search is its own query, so a slow earlier reply cannot replace a later one. */
function useProviderSearch(terms: SearchTerms): UseQueryResult<Fetched<Listing[]>> {
  const { catalog } = useSimulator();
  return useQuery({
    queryKey: ['search', ...terms],
    queryFn: () => catalog.search(...terms),
    enabled: terms.every(Boolean),
    subscribed: useIsShown(),
  });
}

/** Newest first. */
export function useOwnTokens(): Record<'held' | 'watched', Listing[]> {
  const positions = useBook((book) => book.positions);
  const held = useMemo(() => Object.values(positions).reverse(), [positions]);
  return { held, watched: useWatchItems() };
}

export function useSearch(terms: SearchTerms): Search {
  const { data: reply, error, isLoading, refetch } = useProviderSearch(terms);
  const { held, watched } = useOwnTokens();
  const results = useMemo(
    () => resultsOf(terms, [...held, ...watched], reply?.data ?? []),
    [terms, held, watched, reply]
  );
  const fault = offlineOr(error ? faultOf(error) : (reply?.fault ?? null), useOnline());
  return { ...results, reply, fault, isLoading, retry: refetch };
}

export function useHasNamesake(pool: PoolRef): boolean {
  const { held, watched } = useOwnTokens();
  const listed = useProviderSearch([visibleText(pool.symbol).toLowerCase()]).data?.data;
  return useMemo(
    () => [...(listed ?? []), ...held, ...watched].some((other) => sharesSymbol(pool, other)),
    [pool, listed, held, watched]
  );
}
