import type { ReactNode } from 'react';
import type { TextStyle, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';

export { useReducedMotion };

export interface Motion {
  /** Styles of a CSS animation or transition. Reduced motion leaves them out. */
  motion: object[];
}
export type Frames = Partial<Record<'from' | 'to', TextStyle>>;

export const keyframes = (frames: Frames): object => ({ animationName: frames });

const AnimatedText = Animated.createAnimatedComponent(AppText);

export function MovingView({ motion, style, ...rest }: ViewProps & Motion): ReactNode {
  return <Animated.View {...rest} style={[style, !useReducedMotion() && motion]} />;
}

export function MovingText({ motion, style, ...rest }: AppTextProps & Motion): ReactNode {
  return <AnimatedText {...rest} style={[style, !useReducedMotion() && motion]} />;
}
