import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

const FADE_IN: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
};

export function FadeIn({ style, ...rest }: ViewProps): ReactNode {
  return <Animated.View {...rest} style={[style, !useReducedMotion() && FADE_IN]} />;
}
