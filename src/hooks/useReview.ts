import { useMemo } from 'react';

import { useRoot, useTicking } from '@/hooks/useLive';
import { useReviewWork, type Work } from '@/hooks/useReviewWork';
import { useSimulator } from '@/hooks/useSimulator';
import { afterFrame } from '@/lib/delay';
import { byPoolAge, type TripGroup } from '@/lib/review/breakdowns';
import { LUCK_TRIPS, luckOf, type Luck } from '@/lib/review/luck';
import { rangeStartMs, totalsSince, type Range, type RangeTotals } from '@/lib/review/ranges';
import type { AllTrips } from '@/stores/review';
import type { Trip } from '@/types/review';

export function useAllTrips(): Work<AllTrips> {
  const { review } = useSimulator();
  const root = useRoot();
  return useReviewWork({
    name: ['trips'],
    version: [root.book.counts.entries],
    // The figures that the book already has are drawn first.
    run: (pace) => afterFrame().then(() => review.trips(root, pace)),
  });
}

export function useRangeTotals(all: AllTrips | undefined, range: Range): RangeTotals | undefined {
  const sinceMs = useTicking((nowMs) => rangeStartMs(range, nowMs));
  return useMemo(() => all && totalsSince(all.trips, sinceMs), [all, sinceMs]);
}

const namesOf = (closed: readonly Trip[]): unknown[] => [
  closed.length,
  closed[0]?.last.id,
  closed.at(-1)?.last.id,
];

export function useAgeGroups(closed: readonly Trip[]): Work<TripGroup[]> {
  const { pastQuote } = useSimulator().connection.market;
  return useReviewWork({
    name: ['ages', ...namesOf(closed)],
    version: [],
    run: pastQuote && ((pace) => byPoolAge(closed, pastQuote, pace)),
  });
}

export function useLuck(closed: readonly Trip[]): Work<Luck> {
  const { peerPrices } = useSimulator().connection.market;
  const canCompare = peerPrices && closed.length >= LUCK_TRIPS.min;
  return useReviewWork({
    name: ['luck', ...namesOf(closed)],
    version: [],
    run: canCompare ? (pace) => luckOf(closed, peerPrices, pace) : undefined,
  });
}
