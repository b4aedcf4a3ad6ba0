import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { usdText } from '@/lib/money/display';
import type { Drawdown } from '@/lib/review/drawdown';
import type { EquityPoint } from '@/types/review';
import { palette, toneOf } from '@/ui/shared/styles/palette';
import { useContentWidth } from '@/ui/shared/styles/sizing';

interface Props {
  points: readonly EquityPoint[];
  height: number;
  /** Drawn in rose on a muted line. Without it the line has the colour of its result. */
  fall?: Drawdown | null;
}

/** Room for the stroke at the edges. */
const INSET = 2;
const STROKE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Equity over time, against a dashed line at where it started. */
export const EquityLine = memo(function EquityLine({ points, height, fall }: Props): ReactNode {
  const width = useContentWidth();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const levels = points.map(({ equityCents }) => equityCents);
  const low = levels.reduce((least, level) => (level < least ? level : least));
  const high = levels.reduce((most, level) => (level > most ? level : most));
  const x = ({ atMs }: EquityPoint): number =>
    INSET + ((width - 2 * INSET) * (atMs - first.atMs)) / (last.atMs - first.atMs || 1);
  const y = ({ equityCents }: EquityPoint): number =>
    INSET +
    (height - 2 * INSET) * (high > low ? Number(high - equityCents) / Number(high - low) : 0.5);
  const line = (part: readonly EquityPoint[]): string =>
    part.map((point) => `${x(point).toFixed(1)},${y(point).toFixed(1)}`).join(' ');

  const tone = fall === undefined ? toneOf(last.equityCents - first.equityCents) : 'muted';
  const fallen = fall && points.slice(points.indexOf(fall.peak), points.indexOf(fall.trough) + 1);
  const shaded = fallen ?? points;
  const level = fall ? fall.peak : first;
  const corner = { ...level, atMs: (fall ? fall.trough : last).atMs };
  const summary = `Equity went from ${usdText(first.equityCents)} to ${usdText(last.equityCents)}. Highest ${usdText(high)}, lowest ${usdText(low)}.`;
  return (
    <View accessible role="img" aria-label={summary} testID="equity-curve">
      <Svg aria-hidden width={width} height={height}>
        <Polygon
          points={line([...shaded, corner])}
          fill={palette[fall ? 'rose' : tone]}
          fillOpacity={fall ? 0.2 : 0.08}
        />
        <Line
          x2={width}
          y1={y(first)}
          y2={y(first)}
          stroke={palette.muted}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        <Polyline {...STROKE} points={line(points)} stroke={palette[tone]} />
        {fallen && <Polyline {...STROKE} points={line(fallen)} stroke={palette.rose} />}
      </Svg>
    </View>
  );
});
