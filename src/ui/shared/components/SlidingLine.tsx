import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { styles } from '@/ui/shared/components/styles/SlidingLine.styles';

interface Props {
  index: number;
  count: number;
  durationMs: number;
  edge: 'top' | 'bottom';
  lineStyle: StyleProp<ViewStyle>;
}

// A browser runs the transition itself, which keeps Reanimated's components out of launch.
const Slot = Platform.OS === 'web' ? View : Animated.View;

/** The mint line that slides to the chosen one of several equal slots. */
export function SlidingLine({ index, count, durationMs, edge, lineStyle }: Props): ReactNode {
  const slot = {
    left: `${(index / count) * 100}%`,
    width: `${100 / count}%`,
    transitionProperty: 'left',
    transitionDuration: `${useReducedMotion() ? 0 : durationMs}ms`,
  } as const;
  return (
    <Slot style={[styles.slot, styles[edge], slot]}>
      <View style={[styles.line, lineStyle]} />
    </Slot>
  );
}
