import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMomentText } from '@/hooks/useMomentText';
import { useSimulator } from '@/hooks/useSimulator';
import { barsOf, marksOf, type ChartLevels, type ChartView } from '@/lib/chart/drawing';
import type { Series } from '@/lib/chart/series';
import { chartSummary } from '@/lib/chart/summary';
import type { Trade } from '@/types/records';
import CandleCanvas from '@/ui/chart/CandleCanvas.dom';
import { ScaleSwitch } from '@/ui/chart/ScaleSwitch';
import { styles } from '@/ui/chart/styles/ChartPicture.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  series: Series | null;
  fills: readonly Trade[];
  levels: ChartLevels;
  showsAll: boolean;
  view: ChartView | null;
  onView(view: ChartView): void;
}

/** The WebView never scrolls, and on Android leaves an upright drag to the page. */
const WEB_VIEW = {
  scrollEnabled: false,
  bounces: false,
  nestedScrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

/** Memoised, because on a phone each render sends every prop to the WebView. */
const Canvas = memo(CandleCanvas);

/** The canvas, with its scale switch and what a screen reader says of it. */
export const ChartPicture = memo(function ChartPicture(props: Props): ReactNode {
  const { series, fills, levels, showsAll, view, onView } = props;
  const { originMs } = useSimulator().clock;
  const momentText = useMomentText();
  const [isLog, setLog] = useState(true);
  const drawing = useMemo(() => {
    if (!series) return null;
    const { fromMs, stepMs } = series;
    return { fromMs, stepMs, bars: barsOf(series), marks: marksOf(series, fills), levels };
  }, [series, fills, levels]);

  return (
    <>
      <View
        testID={series ? 'price-chart' : undefined}
        accessible={series !== null}
        role={series ? 'img' : undefined}
        aria-label={series ? chartSummary(series, view, momentText) : undefined}
        style={[layout.fill, !series && styles.untouchable]}
      >
        <Canvas
          dom={WEB_VIEW}
          drawing={drawing}
          originMs={originMs}
          isLog={isLog}
          showsAll={showsAll}
          onView={onView}
        />
      </View>
      {series && <ScaleSwitch isLog={isLog} onChange={setLog} />}
    </>
  );
});
