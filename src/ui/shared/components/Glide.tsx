import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export interface GlideProps extends Pick<ViewProps, 'style' | 'children'> {
  left: `${number}%`;
  durationMs: number;
}

/** A view that moves to each new `left`. */
export function Glide({ left, durationMs, style, children }: GlideProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : durationMs;
  return (
    <Animated.View style={[style, { left, transitionProperty: 'left', transitionDuration }]}>
      {children}
    </Animated.View>
  );
}
