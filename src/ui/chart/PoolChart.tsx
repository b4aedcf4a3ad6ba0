import { memo, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useCandles, useHasCandles } from '@/hooks/useCandles';
import { useChartFills, useChartLevels } from '@/hooks/useChartOverlays';
import { useMomentText } from '@/hooks/useMomentText';
import { useSimulator } from '@/hooks/useSimulator';
import { barsOf, marksOf, type ChartView } from '@/lib/chart/drawing';
import { chartSummary } from '@/lib/chart/summary';
import { poolKey } from '@/lib/market/identity';
import type { ChartRequest } from '@/stores/candles';
import type { Trade } from '@/types/records';
import CandleCanvas from '@/ui/chart/CandleCanvas.dom';
import { ChartMessage, ChartStatus } from '@/ui/chart/ChartStatus';
import { ScaleSwitch } from '@/ui/chart/ScaleSwitch';
import { styles } from '@/ui/chart/styles/PoolChart.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props extends ChartRequest {
  /** Drawn in place of the pool's own trades. */
  fills?: readonly Trade[];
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

function Candlesticks({ fills: given, ...request }: Props): ReactNode {
  const { originMs } = useSimulator().clock;
  const momentText = useMomentText();
  const [view, setView] = useState<ChartView | null>(null);
  const [isLog, setLog] = useState(true);
  const candles = useCandles(request, view);
  const { series } = candles;
  const isFixed = request.untilMs !== undefined;
  const own = useChartFills(request.pool, given ? undefined : series?.fromMs);
  const levels = useChartLevels(request.pool, !isFixed);
  const fills = given ?? own;
  const drawing = useMemo(() => {
    if (!series) return null;
    const { fromMs, stepMs } = series;
    return { fromMs, stepMs, bars: barsOf(series), marks: marksOf(series, fills), levels };
  }, [series, fills, levels]);

  return (
    <>
      <ChartStatus {...candles} isFixed={isFixed} />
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
          showsAll={isFixed}
          onView={setView}
        />
      </View>
      {series && <ScaleSwitch isLog={isLog} onChange={setLog} />}
    </>
  );
}

/** A pool's candles, in the height that it is given. It starts after its screen's first frame. */
export const PoolChart = memo(function PoolChart(props: Props): ReactNode {
  const isStarted = useAfterFrame(true, false);
  if (!useHasCandles()) return null;
  return (
    <View style={layout.fill}>
      <ErrorBoundary
        key={`${poolKey(props.pool)} ${props.untilMs === undefined}`}
        fallbackRender={({ resetErrorBoundary }) => (
          <ChartMessage text="The chart could not be drawn." onRetry={resetErrorBoundary} />
        )}
      >
        {isStarted && <Candlesticks {...props} />}
      </ErrorBoundary>
    </View>
  );
});
