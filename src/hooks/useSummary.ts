import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { useRoot, useTicking } from '@/hooks/useLive';
import { useAllTrips } from '@/hooks/useReview';
import { useReviewWork, type Work } from '@/hooks/useReviewWork';
import { useSimulator } from '@/hooks/useSimulator';
import {
  byWeek,
  sellAveragesOf,
  summaryOf,
  tripHabitsOf,
  WEEK_MS,
  type ProcessSummary,
  type SellAverages,
  type TripHabits,
  type Weeks,
} from '@/lib/discipline/summary';
import { timeOf } from '@/lib/storage/format';
import type { Entry } from '@/types/book';

export type TradeFigures = ProcessSummary & SellAverages;

const ENTRIES_AT_ONCE = 256;

const useMinute = (): number => useTicking((nowMs) => Math.floor(nowMs / millisecondsInMinute));

/** Reads only the last two weeks of history. */
export function useTradeWeeks(): Work<Weeks<TradeFigures> & { damagedPages: number }> {
  const { history, clock } = useSimulator();
  const root = useRoot();
  const entryCount = root.book.counts.entries;
  return useReviewWork({
    name: ['summary'],
    version: [entryCount, useMinute()],
    async run(pace) {
      const nowMs = clock.now();
      const query = { sinceMs: nowMs - 2 * WEEK_MS, atLeast: ENTRIES_AT_ONCE };
      const entries: Entry[] = [];
      let damagedPages = 0;
      for (let from: number | null | undefined; from !== null;) {
        const slice = await history.slice(root, { ...query, from });
        entries.push(...slice.entries);
        damagedPages += slice.damagedPages;
        from = slice.next;
        await pace(entries.length / entryCount);
      }
      const figuresOf = (week: Entry[]): TradeFigures => ({
        ...summaryOf(week),
        ...sellAveragesOf(week),
      });
      return { ...byWeek(entries, timeOf, nowMs, figuresOf), damagedPages };
    },
  });
}

/** A trip counts in the week that it closed, however long before it opened. */
export function useTripWeeks(): Work<Weeks<TripHabits> & { damagedPages: number }> {
  const all = useAllTrips();
  const nowMs = useMinute() * millisecondsInMinute;
  const result = useMemo(() => {
    if (!all.result) return undefined;
    const { trips, damagedPages } = all.result;
    const closed = trips.filter(({ isOpen }) => !isOpen);
    return { ...byWeek(closed, ({ last }) => last.atMs, nowMs, tripHabitsOf), damagedPages };
  }, [all.result, nowMs]);
  return { ...all, result };
}
