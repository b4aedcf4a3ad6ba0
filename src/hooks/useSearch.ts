import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SEARCH_LENGTH } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { sharesSymbol } from '@/lib/market/identity';
import type { Fetched } from '@/stores/catalog';
import type { Listing, PoolRef } from '@/types/market';

export function searchLengthProblem(text: string): 'short' | 'long' | null {
  if (text.length > SEARCH_LENGTH.max) return 'long';
  return Array.from(text).length < SEARCH_LENGTH.min ? 'short' : null;
}

/** Each text is its own query, so a slow earlier reply cannot replace a later one. */
export function useSearch(text: string): UseQueryResult<Fetched<Listing[]>> {
  const { catalog } = useSimulator();
  return useQuery({
    queryKey: ['search', text],
    queryFn: () => catalog.search(text),
    enabled: searchLengthProblem(text) === null,
    subscribed: useIsFocused(),
  });
}

export function useHasNamesake(pool: PoolRef): boolean {
  const isNamesake = (other: PoolRef): boolean => sharesSymbol(pool, other);
  const isHeld = useBook(({ positions }) => Object.values(positions).some(isNamesake));
  return (useSearch(pool.symbol).data?.data.some(isNamesake) ?? false) || isHeld;
}
