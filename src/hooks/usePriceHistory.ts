import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { useLastKnownQuote } from '@/hooks/useQuote';
import { useSimulator } from '@/hooks/useSimulator';
import { poolKey } from '@/lib/market/identity';
import { endingAt } from '@/lib/quotes/samples';
import type { PoolRef, PricePoint } from '@/types/market';

export interface PriceHistory {
  /** Ends at the quote. Null while there is nothing to draw. */
  points: PricePoint[] | null;
  isLoading: boolean;
}

/** Follows the quote: the history is fetched again when the quote enters a new minute. */
export function usePriceHistory(pool: PoolRef, spanMs: number | null): PriceHistory {
  const { prices } = useSimulator().catalog;
  const held = useLastKnownQuote(pool, (quote) => quote);
  const toMs = held ? Date.parse(held.fetchedAt) : null;
  const { data, isLoading } = useQuery({
    queryKey: ['prices', poolKey(pool), spanMs, toMs && Math.floor(toMs / millisecondsInMinute)],
    queryFn: prices && toMs !== null ? () => prices(pool, spanMs, toMs) : skipToken,
    placeholderData: (previous, query) => (query?.queryKey[2] === spanMs ? previous : undefined),
    refetchOnWindowFocus: false,
    gcTime: millisecondsInMinute,
  });
  const points = useMemo(() => (data && held ? endingAt(data.data, held) : null), [data, held]);
  return { points, isLoading };
}
