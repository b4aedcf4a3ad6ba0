import { useIsFocused } from '@react-navigation/native';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useId, useState } from 'react';

import { useBook } from '@/hooks/useLive';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { createPace, type Pace } from '@/lib/review/pace';
import { resetKey } from '@/lib/trading/book';

const PROGRESS_STEP_MS = 200;

export interface Work<Result> {
  result: Result | undefined;
  /** From 0 to 1. Null until the work has taken long enough to mention. */
  progress: number | null;
  fault: MarketFault | null;
  retry(): void;
}

interface Job<Result> {
  /** What is being worked out. */
  name: unknown[];
  /** When only this changes, the old result shows until the new one is ready. */
  version: unknown[];
  /** Undefined while there is nothing to work on. */
  run: ((pace: Pace) => Promise<Result>) | undefined;
}

/** Long work over the record. It reports its progress, and stops when its screen is left. */
export function useReviewWork<Result>({ name, version, run }: Job<Result>): Work<Result> {
  // Each user of a job runs its own, so that it is the one to hear the progress.
  const subject = hashKey([useId(), useBook(resetKey), ...name]);
  const [progress, setProgress] = useState<number | null>(null);

  function paceFor(signal: AbortSignal): Pace {
    let reportedAtMs = performance.now();
    return createPace(signal, (share) => {
      if (performance.now() - reportedAtMs < PROGRESS_STEP_MS) return;
      reportedAtMs = performance.now();
      setProgress(share);
    });
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['review', subject, ...version],
    queryFn: run
      ? ({ signal }) => run(paceFor(signal)).finally(() => setProgress(null))
      : skipToken,
    subscribed: useIsFocused(),
    staleTime: Infinity,
    gcTime: millisecondsInMinute,
    structuralSharing: false,
    placeholderData: (previous, query) => (query?.queryKey[1] === subject ? previous : undefined),
  });
  return { result: data, progress, fault: error && faultOf(error), retry: () => void refetch() };
}
