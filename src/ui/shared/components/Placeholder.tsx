import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

import { styles } from '@/ui/shared/components/styles/Placeholder.styles';

const PULSE: CSSStyle<ViewStyle> = {
  animationName: { to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulsing rows, in the shape of those that are loading. */
export function Placeholder({ rows = 6 }: { rows?: number }): ReactNode {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      testID="placeholder"
      style={useReducedMotion() ? undefined : PULSE}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bar, styles.wide]} />
          <View style={styles.bar} />
        </View>
      ))}
    </Animated.View>
  );
}
