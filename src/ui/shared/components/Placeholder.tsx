import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { styles } from '@/ui/shared/components/styles/Placeholder.styles';

/** Pulsing rows, in the shape of those that are loading. */
export function Placeholder({ rows = 6 }: { rows?: number }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      testID="placeholder"
      style={pulse}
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
