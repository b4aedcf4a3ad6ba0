import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasCandles } from '@/hooks/useCandles';
import { useSimulator } from '@/hooks/useSimulator';
import { intervalFor } from '@/lib/chart/intervalChoice';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { PoolChart } from '@/ui/chart/PoolChart';
import { styles } from '@/ui/screens/trip/styles/TripChart.styles';

const MIN_MARGIN_MS = 15 * millisecondsInMinute;
const MARGIN_SHARE = 0.25;
const MAX_FILLS = 500;

/** From before the entry to after the exit. An open trip's follows the quote. */
export function TripChart({ found: { trip, entries } }: { found: TripWithEntries }): ReactNode {
  const [openedAtMs] = useState(useSimulator().clock.now);
  const fills = useMemo(() => entries.slice(-MAX_FILLS).map(({ trade }) => trade), [entries]);
  const { first, last, isOpen } = trip;
  const endMs = isOpen ? openedAtMs : last.atMs;
  const marginMs = Math.max(MIN_MARGIN_MS, Math.round((endMs - first.atMs) * MARGIN_SHARE));
  const earliestMs = first.atMs - marginMs;
  const untilMs = Math.min(endMs + marginMs, openedAtMs);
  // A trip is dated after the present only where the clock was set back.
  if (!useHasCandles() || untilMs <= earliestMs) return null;
  return (
    <View style={styles.chart}>
      <PoolChart
        pool={first.pool}
        interval={intervalFor(untilMs - earliestMs)}
        earliestMs={earliestMs}
        untilMs={isOpen ? undefined : untilMs}
        fills={fills}
      />
    </View>
  );
}
