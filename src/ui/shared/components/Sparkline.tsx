import { memo, type ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { palette, type Tone } from '@/ui/shared/styles/palette';

interface Props {
  /** Oldest first, and evenly spaced. */
  values: readonly number[];
  tone: Tone;
  testID?: string;
}

const SIZE = 100;
/** Leaves room for the stroke at the edges. */
const VIEW_BOX = `-2 -4 ${SIZE + 4} ${SIZE + 8}`;

function pointsOf(values: readonly number[]): string {
  const high = Math.max(...values);
  const range = high - Math.min(...values);
  const point = (value: number, index: number): string => {
    const depth = range > 0 ? (high - value) / range : 0.5;
    return `${((SIZE * index) / (values.length - 1)).toFixed(1)},${(SIZE * depth).toFixed(1)}`;
  };
  return values.map(point).join(' ');
}

/** A line with no axes, which fills the view that holds it. Under two values it draws nothing. */
export const Sparkline = memo(function Sparkline({ values, tone, testID }: Props): ReactNode {
  if (values.length < 2) return null;
  return (
    <Svg
      aria-hidden
      testID={testID}
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="none"
    >
      <Polyline
        points={pointsOf(values)}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
});
