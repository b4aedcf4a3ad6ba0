import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState, type ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { intervalFor } from '@/lib/chart/intervalChoice';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { ChartMessage } from '@/ui/chart/ChartStatus';
import { PoolChart } from '@/ui/chart/PoolChart';

const MIN_MARGIN_MS = 15 * millisecondsInMinute;
const MARGIN_SHARE = 0.25;
const MAX_FILLS = 500;

/** From before the entry to after the exit. Nothing after the present is drawn. */
export function TripChart({ found: { trip, entries } }: { found: TripWithEntries }): ReactNode {
  const [shownAtMs] = useState(useSimulator().clock.now);
  const fills = useMemo(() => entries.slice(-MAX_FILLS).map(({ trade }) => trade), [entries]);
  const { first, last, isOpen } = trip;
  const endMs = isOpen ? shownAtMs : last.atMs;
  const marginMs = Math.max(MIN_MARGIN_MS, Math.round((endMs - first.atMs) * MARGIN_SHARE));
  const earliestMs = first.atMs - marginMs;
  const untilMs = Math.min(endMs + marginMs, shownAtMs);
  if (untilMs <= earliestMs)
    return <ChartMessage text="This device’s clock is behind this trip, so it has no chart yet." />;
  return (
    <PoolChart
      pool={first.pool}
      interval={intervalFor(untilMs - earliestMs)}
      earliestMs={earliestMs}
      untilMs={untilMs}
      fills={fills}
    />
  );
}
