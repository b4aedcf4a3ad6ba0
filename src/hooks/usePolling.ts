import { useIsFetching, useQuery } from '@tanstack/react-query';

import { QUOTE_POLL_MS } from '@/constants/limits';
import { useIsShown } from '@/hooks/useIsShown';
import { useSimulator } from '@/hooks/useSimulator';
import { afterFrame } from '@/lib/delay';
import { busyWaitMs } from '@/lib/market/guardMarket';
import { poolKey } from '@/lib/market/identity';
import type { PoolRef } from '@/types/market';

export type Refresh = () => Promise<unknown>;

const LONG_LIST = 25;

const quotesKey = (name: string): string[] => ['quotes', name];

/** Keeps quotes fresh while the screen shows. Replies land in the store, so this redraws nothing. */
export function usePolling(
  name: string,
  pools: readonly PoolRef[],
  everyMs = QUOTE_POLL_MS
): Refresh {
  const { quotes, connection, clock } = useSimulator();
  const { refetch } = useQuery({
    queryKey: quotesKey(name),
    async queryFn({ signal }) {
      // A long list first lets its screen draw with the prices that it has.
      if (pools.length > LONG_LIST) await afterFrame();
      return quotes.refresh(pools, signal);
    },
    subscribed: useIsShown(),
    refetchInterval: () =>
      busyWaitMs(connection.store.getState().busySinceMs.quotes, clock.now()) || everyMs,
    // A clock set back would otherwise make the last poll look fresh.
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
  return refetch;
}

export const usePoolPolling = (pool: PoolRef, everyMs?: number): Refresh =>
  usePolling(poolKey(pool), [pool], everyMs);

export const useIsAsking = (pool: PoolRef): boolean =>
  useIsFetching({ queryKey: quotesKey(poolKey(pool)) }) > 0;
