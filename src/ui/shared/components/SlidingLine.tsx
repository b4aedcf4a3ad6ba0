import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MovingView } from '@/ui/shared/components/Moving';
import { styles } from '@/ui/shared/components/styles/SlidingLine.styles';

interface Props {
  index: number;
  count: number;
  durationMs: number;
  edge: 'top' | 'bottom';
  lineStyle: StyleProp<ViewStyle>;
}

/** The mint line that slides to the chosen one of several equal slots. */
export function SlidingLine({ index, count, durationMs, edge, lineStyle }: Props): ReactNode {
  return (
    <MovingView
      motion={[{ transitionProperty: 'left', transitionDuration: `${durationMs}ms` }]}
      style={[
        styles.slot,
        styles[edge],
        { left: `${(index / count) * 100}%`, width: `${100 / count}%` },
      ]}
    >
      <View style={[styles.line, lineStyle]} />
    </MovingView>
  );
}
