import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { useChartTrades } from '@/hooks/useHistory';
import { leastBy, plotOf } from '@/lib/chart/plot';
import { priceText } from '@/lib/money/display';
import { momentText } from '@/lib/text/time';
import { averageCost } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import type { PoolRef, PricePoint } from '@/types/market';
import { ChartLegend } from '@/ui/screens/token_detail/components/ChartLegend';
import { PriceLine } from '@/ui/screens/token_detail/components/PriceLine';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';
import { palette, SIDE_TONES } from '@/ui/shared/styles/palette';
import { useContentWidth } from '@/ui/shared/styles/sizing';

const HEIGHT = 180;
/** A triangle under the price for a buy, and one over it for a sell. */
const MARKS = { buy: 'l5 9h-10z', sell: 'l5 -9h-10z' };

interface Props {
  pool: PoolRef;
  points: PricePoint[];
  holding: Holding | undefined;
}

export function PriceChart({ pool, points, holding }: Props): ReactNode {
  const width = useContentWidth();
  const [dragX, setDragX] = useState<number | null>(null);
  const fromMs = points[0]?.atMs ?? 0;
  const recent = useChartTrades(pool, fromMs);
  const { plot, trades, average } = useMemo(() => {
    const shown = recent.filter(({ createdAt }) => Date.parse(createdAt) >= fromMs);
    const cost = holding ? averageCost(holding) : null;
    const prices = [
      ...shown.map(({ quotePriceUsd }) => quotePriceUsd),
      ...(cost === null ? [] : [cost]),
    ];
    return {
      plot: plotOf(points, { width, height: HEIGHT, inset: 10 }, prices),
      trades: shown,
      average: cost,
    };
  }, [points, recent, fromMs, holding, width]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Sideways only, so that the page still scrolls.
        .activeOffsetX([-6, 6])
        .failOffsetY([-14, 14])
        .onBegin(({ x }) => setDragX(x))
        .onUpdate(({ x }) => setDragX(x))
        .onFinalize(() => setDragX(null)),
    []
  );

  const picked = dragX === null ? undefined : plot.nearest(dragX);
  const extreme = (sign: number): string =>
    priceText(leastBy(points, ({ priceUsd }) => sign * Number(priceUsd))?.priceUsd ?? null, 4);
  const [left, right] = picked
    ? [priceText(picked.priceUsd), momentText(picked.atMs)]
    : [`Low ${extreme(1)}`, `High ${extreme(-1)}`];

  return (
    <View style={layout.tight}>
      <View testID="chart-readout" style={layout.spread}>
        {[left, right].map((text) => (
          <AppText key={text} variant="detail" tone={picked ? 'text' : 'muted'}>
            {text}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          testID="price-chart"
          accessible
          role="img"
          aria-label={`Price chart from ${momentText(fromMs)}. ${left}, ${right}`}
          collapsable={false}
        >
          <Svg width={width} height={HEIGHT}>
            {average !== null && (
              <Path
                testID="chart-average"
                d={`M0 ${plot.y(average)}H${width}`}
                stroke={palette.muted}
                strokeDasharray="4 4"
              />
            )}
            <PriceLine points={points} path={plot.path} />
            {trades.map(({ id, side, createdAt, quotePriceUsd }) => (
              <Path
                key={id}
                testID={`chart-${side}`}
                d={`M${plot.x(Date.parse(createdAt))} ${plot.y(quotePriceUsd)}${MARKS[side]}`}
                fill={palette[SIDE_TONES[side]]}
                stroke={palette.text}
              />
            ))}
            {picked && (
              <>
                <Path d={`M${plot.x(picked.atMs)} 0V${HEIGHT}`} stroke={palette.muted} />
                <Circle
                  cx={plot.x(picked.atMs)}
                  cy={plot.y(picked.priceUsd)}
                  r={4}
                  fill={palette.text}
                />
              </>
            )}
          </Svg>
        </View>
      </GestureDetector>
      <ChartLegend fromMs={fromMs} hasTrades={trades.length > 0} hasAverage={average !== null} />
    </View>
  );
}
