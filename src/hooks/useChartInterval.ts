import { useState } from 'react';

import type { Interval } from '@/constants/intervals';
import { useBook } from '@/hooks/useLive';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { useSimulator } from '@/hooks/useSimulator';
import { openingInterval } from '@/lib/chart/intervalChoice';
import { poolKey } from '@/lib/market/identity';
import type { PoolRef } from '@/types/market';
import { done } from '@/types/outcome';

/** The chart's interval, and the way to choose one that is remembered. */
export function useChartInterval(pool: PoolRef): [Interval, (interval: Interval) => void] {
  const { record, clock } = useSimulator();
  const [openedMs] = useState(clock.now);
  const [chosen, setChosen] = useState<Interval | null>(null);
  const remembered = useBook(({ chartChoice }) => chartChoice);
  const createdAt = useLastKnownQuote(pool, (held) => held?.createdAt);
  const ageMs = createdAt ? openedMs - Date.parse(createdAt) : null;

  function choose(interval: Interval): void {
    setChosen(interval);
    const chartChoice = { interval, poolKey: poolKey(pool) };
    // A choice that cannot be saved still holds on this page.
    void record.commit('routine', (book) => done({ book: { ...book, chartChoice } }));
  }
  return [chosen ?? openingInterval(remembered, poolKey(pool), ageMs), choose];
}
