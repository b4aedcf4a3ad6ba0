import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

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
  const slot: CSSStyle<ViewStyle> = {
    left: `${(index / count) * 100}%`,
    width: `${100 / count}%`,
    transitionProperty: 'left',
    transitionDuration: useReducedMotion() ? 0 : durationMs,
  };
  return (
    <Animated.View style={[styles.slot, styles[edge], slot]}>
      <View style={[styles.line, lineStyle]} />
    </Animated.View>
  );
}
