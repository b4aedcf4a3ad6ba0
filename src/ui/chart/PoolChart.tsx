import { memo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useCandles, useHasCandles } from '@/hooks/useCandles';
import { useChartFills, useChartLevels } from '@/hooks/useChartOverlays';
import type { ChartView } from '@/lib/chart/drawing';
import { poolKey } from '@/lib/market/identity';
import type { ChartRequest } from '@/stores/candles';
import type { Trade } from '@/types/records';
import { ChartPicture } from '@/ui/chart/ChartPicture';
import { ChartMessage, ChartStatus } from '@/ui/chart/ChartStatus';
import { layout } from '@/ui/shared/styles/layout';

interface Props extends ChartRequest {
  /** Drawn in place of the pool's own trades. */
  fills?: readonly Trade[];
}

function Candlesticks({ fills, ...request }: Props): ReactNode {
  const [view, setView] = useState<ChartView | null>(null);
  const candles = useCandles(request, view);
  const isFixed = request.untilMs !== undefined;
  const ownFills = useChartFills(request.pool, fills ? undefined : candles.series?.fromMs);
  const levels = useChartLevels(request.pool, !isFixed);
  return (
    <>
      <ChartStatus {...candles} isFixed={isFixed} />
      <ChartPicture
        series={candles.series}
        fills={fills ?? ownFills}
        levels={levels}
        showsAll={isFixed}
        view={view}
        onView={setView}
      />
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
