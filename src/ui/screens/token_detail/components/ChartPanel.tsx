import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INTERVALS } from '@/constants/intervals';
import { useChartInterval } from '@/hooks/useChartInterval';
import type { PoolRef } from '@/types/market';
import { PoolChart } from '@/ui/chart/PoolChart';
import { ChipRow } from '@/ui/shared/components/ChipRow';

const CHIPS = INTERVALS.map((key) => ({ key, text: key }));
/** What else must be in view: all above the chart, the position's result, Buy and Sell. */
const AROUND = 348;
const HEIGHT = { min: 200, max: 360 };

export const ChartPanel = memo(function ChartPanel({ pool }: { pool: PoolRef }): ReactNode {
  const [interval, choose] = useChartInterval(pool);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - AROUND;
  return (
    <>
      <ChipRow isTight label="Chart interval" options={CHIPS} chosen={interval} onChoose={choose} />
      <View style={{ height: Math.min(HEIGHT.max, Math.max(HEIGHT.min, room)) }}>
        <PoolChart pool={pool} interval={interval} />
      </View>
    </>
  );
});
