import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePriceHistory } from '@/hooks/usePriceHistory';
import { useSimulator } from '@/hooks/useSimulator';
import type { Holding } from '@/types/book';
import type { Listing } from '@/types/market';
import { PriceChart } from '@/ui/screens/token_detail/components/PriceChart';
import { StarButton } from '@/ui/screens/token_detail/components/StarButton';
import { styles } from '@/ui/screens/token_detail/styles/ChartPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { ChipRow } from '@/ui/shared/components/ChipRow';
import { layout } from '@/ui/shared/styles/layout';

const SPANS_MS = {
  '1H': millisecondsInHour,
  '24H': millisecondsInDay,
  '7D': millisecondsInWeek,
  All: null,
};
type Range = keyof typeof SPANS_MS;
const RANGES = (Object.keys(SPANS_MS) as Range[]).map((key) => ({ key, text: key }));

interface Props {
  pool: Listing;
  holding: Holding | undefined;
}

function RangeChart({ pool, holding, range }: Props & { range: Range }): ReactNode {
  const { points, isLoading } = usePriceHistory(pool, SPANS_MS[range]);
  return (
    <View style={styles.area}>
      {points ? (
        <PriceChart pool={pool} points={points} holding={holding} />
      ) : (
        <AppText tone="muted" style={layout.centred}>
          {isLoading
            ? 'Loading the chart…'
            : 'No price history for this range. It appears with the next quote.'}
        </AppText>
      )}
    </View>
  );
}

/** The star, and the chart where the provider has price history. */
export function ChartPanel({ pool, holding }: Props): ReactNode {
  const hasHistory = useSimulator().catalog.prices !== null;
  const [range, setRange] = useState<Range>('24H');
  return (
    <>
      <View style={styles.controls}>
        <View style={layout.fill}>
          {hasHistory && (
            <ChipRow label="Chart range" options={RANGES} chosen={range} onChoose={setRange} />
          )}
        </View>
        <StarButton pool={pool} />
      </View>
      {hasHistory && <RangeChart pool={pool} holding={holding} range={range} />}
    </>
  );
}
