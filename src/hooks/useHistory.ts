import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRoot } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { afterFrame } from '@/lib/delay';
import { tokenKey } from '@/lib/market/identity';
import { PAGE_SIZE, type Root } from '@/lib/storage/format';
import { resetKey } from '@/lib/trading/book';
import { isTradeEntry, type Holding, type TradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import type { DecisionNote } from '@/types/records';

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

/** Every token ever traded, the latest first. */
export function useTradedTokens(): PoolRef[] | undefined {
  const { history } = useSimulator();
  const root = useRoot();
  return useQuery<PoolRef[]>({
    ...UNCHANGING,
    queryKey: historyKey(root, 'tokens'),
    queryFn: ({ signal }) => afterFrame().then(() => history.tokens(root, signal)),
    placeholderData: keepPreviousData,
  }).data;
}

export function useHasTraded(token: PoolRef): boolean {
  const { history } = useSimulator();
  const root = useRoot();
  const key = tokenKey(token);
  const isInRoot =
    key in root.book.positions ||
    Object.values(root.recent).some(
      (entry) => isTradeEntry(entry) && tokenKey(entry.trade) === key
    );
  const { data } = useQuery({
    ...UNCHANGING,
    queryKey: ['traded', resetKey(root.book), root.pageCount, key],
    enabled: !isInRoot && root.pageCount > 0,
    async queryFn({ signal }) {
      await afterFrame();
      const { entries } = await history.slice(root, {
        token,
        tradesOnly: true,
        atLeast: 1,
        signal,
      });
      return entries.length > 0;
    },
  });
  return isInRoot || data === true;
}
