import type { ReactNode } from 'react';
import { View } from 'react-native';

import { keyframes, MovingView } from '@/ui/shared/components/Moving';
import { styles } from '@/ui/shared/components/styles/Placeholder.styles';

const PULSE = [
  keyframes({ to: { opacity: 0.4 } }),
  {
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
];

/** Pulsing rows, in the shape of those that are loading. */
export function Placeholder({ rows = 6 }: { rows?: number }): ReactNode {
  return (
    <MovingView
      accessible
      role="progressbar"
      aria-label="Loading"
      testID="placeholder"
      motion={PULSE}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bar, styles.wide]} />
          <View style={styles.bar} />
        </View>
      ))}
    </MovingView>
  );
}
