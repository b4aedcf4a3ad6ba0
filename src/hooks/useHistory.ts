import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { SUMMARY_HOURS } from '@/constants/limits';
import { useRoot, useTicking } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { afterFrame } from '@/lib/delay';
import { summaryOf, type ProcessSummary } from '@/lib/discipline/summary';
import { tokenKey } from '@/lib/market/identity';
import { PAGE_SIZE, type Root } from '@/lib/storage/format';
import { resetKey } from '@/lib/trading/book';
import { isTradeEntry, type Holding, type TradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import type { DecisionNote, Trade } from '@/types/records';

const MAX_CHART_TRADES = 100;

/** History only grows, so its era and length name its contents. */
const historyKey = ({ book }: Root, ...rest: unknown[]): unknown[] => [
  'history',
  resetKey(book),
  book.counts.entries,
  ...rest,
];
const UNCHANGING = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

export interface TradeList {
  /** Null until the first pages are read. */
  entries: TradeEntry[] | null;
  damagedPages: number;
  hasMore: boolean;
  loadMore(): void;
}

export function useTradeList(token: PoolRef | undefined): TradeList {
  const { history } = useSimulator();
  const root = useRoot();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...UNCHANGING,
    queryKey: historyKey(root, 'list', token && tokenKey(token)),
    queryFn: ({ pageParam, signal }) =>
      history.slice(root, {
        token,
        tradesOnly: true,
        atLeast: PAGE_SIZE / 2,
        from: pageParam,
        signal,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }) => next,
  });
  return {
    entries: useMemo(
      () => data?.pages.flatMap(({ entries }) => entries.filter(isTradeEntry)) ?? null,
      [data]
    ),
    damagedPages: data?.pages.reduce((sum, { damagedPages }) => sum + damagedPages, 0) ?? 0,
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

/** The latest trades in a token since about `fromMs`, for the chart. */
export function useChartTrades(token: PoolRef, fromMs: number): Trade[] {
  const { history } = useSimulator();
  const root = useRoot();
  const sinceMs = Math.floor(fromMs / millisecondsInHour) * millisecondsInHour;
  const { data } = useQuery({
    ...UNCHANGING,
    queryKey: historyKey(root, 'chart', tokenKey(token), sinceMs),
    async queryFn({ signal }) {
      // The marks can wait for the page, or for a trade's toast, to be drawn.
      await afterFrame();
      return history.slice(root, { token, sinceMs, atLeast: MAX_CHART_TRADES, signal });
    },
    placeholderData: keepPreviousData,
  });
  return useMemo(() => data?.entries.filter(isTradeEntry).map(({ trade }) => trade) ?? [], [data]);
}

export function useLatestNote({ noteAt }: Holding): DecisionNote | undefined {
  const { history } = useSimulator();
  const root = useRoot();
  const { data } = useQuery({
    ...UNCHANGING,
    queryKey: ['entry', resetKey(root.book), noteAt],
    queryFn: noteAt === undefined ? skipToken : () => history.entry(root, noteAt),
  });
  return data && isTradeEntry(data) ? data.note : undefined;
}

export function useProcessSummary(): (ProcessSummary & { damagedPages: number }) | undefined {
  const { history, clock } = useSimulator();
  const root = useRoot();
  const minute = useTicking((nowMs) => Math.floor(nowMs / millisecondsInMinute));
  return useQuery({
    ...UNCHANGING,
    queryKey: historyKey(root, 'summary', minute),
    queryFn: async ({ signal }) => {
      const sinceMs = clock.now() - SUMMARY_HOURS * millisecondsInHour;
      const { entries, damagedPages } = await history.slice(root, { sinceMs, signal });
      return { ...summaryOf(entries), damagedPages };
    },
    placeholderData: keepPreviousData,
  }).data;
}
