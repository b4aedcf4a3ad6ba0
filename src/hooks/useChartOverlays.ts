import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useHolding } from '@/hooks/useHolding';
import { useIsShown } from '@/hooks/useIsShown';
import { rootOf, useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import type { ChartLevels } from '@/lib/chart/drawing';
import { afterFrame } from '@/lib/delay';
import { poolKey } from '@/lib/market/identity';
import { resetKey } from '@/lib/trading/book';
import { averageCost } from '@/lib/trading/pricing';
import { isTradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import type { Trade } from '@/types/records';

interface ReadFills {
  trades: Trade[];
  /** How long the history was. */
  entryCount: number;
}

const NO_FILLS: Trade[] = [];

/** The pool's trades since a moment. A new trade reads only the entries added since the last. */
export function useChartFills(pool: PoolRef, sinceMs: number | undefined): Trade[] {
  const simulator = useSimulator();
  const client = useQueryClient();
  const entryCount = useBook(({ counts }) => counts.entries);
  const queryKey = ['fills', useBook(resetKey), poolKey(pool), sinceMs];

  async function read({ signal }: { signal: AbortSignal }): Promise<ReadFills> {
    await afterFrame();
    const root = rootOf(simulator);
    const held = client.getQueryData<ReadFills>(queryKey);
    const added = held && root.book.counts.entries - held.entryCount;
    const query = added === undefined ? { token: pool, sinceMs } : { atLeast: added };
    const { entries } = await simulator.history.slice(root, { ...query, signal });
    const trades = entries
      .slice(0, added)
      .filter(isTradeEntry)
      .flatMap(({ trade }) => (poolKey(trade) === poolKey(pool) ? trade : []));
    return { trades: trades.concat(held?.trades ?? []), entryCount: root.book.counts.entries };
  }

  const { data, isPlaceholderData, refetch } = useQuery({
    queryKey,
    queryFn: sinceMs === undefined ? skipToken : read,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: millisecondsInMinute,
    // A long read is dropped while a ticket covers the chart.
    subscribed: useIsShown(),
    structuralSharing: false,
  });
  const isBehind = data !== undefined && !isPlaceholderData && data.entryCount < entryCount;
  useEffect(() => {
    if (isBehind) void refetch();
  }, [isBehind, entryCount, refetch]);
  return data?.trades ?? NO_FILLS;
}

/** The average cost, stop and target of a position that was opened in this pool. */
export function useChartLevels(pool: PoolRef, isWanted: boolean): ChartLevels {
  const position = useAfterFrame(useHolding(pool));
  const holding = isWanted && position && poolKey(position) === poolKey(pool) ? position : null;
  return useMemo(() => {
    const prices = {
      average: holding && averageCost(holding),
      stop: holding?.exits?.stopPriceUsd,
      target: holding?.exits?.targetPriceUsd,
    };
    const levels = Object.entries(prices).map(([kind, price]) => [kind, Number(price)] as const);
    return Object.fromEntries(levels.filter(([, price]) => price > 0));
  }, [holding]);
}
