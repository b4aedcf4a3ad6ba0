import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  fade: { animationKeyframes: { from: { opacity: 0 } }, animationDuration: '150ms' } as ViewStyle,
});

/** Plain CSS, which keeps Reanimated out of a trade. index.html stops it under reduced motion. */
export function FadeIn({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[style, styles.fade]} />;
}
