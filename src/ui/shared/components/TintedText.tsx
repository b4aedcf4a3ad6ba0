import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';
import { palette } from '@/ui/shared/styles/palette';

export type Tint = 'mint' | 'rose';

export interface TintedTextProps extends Omit<AppTextProps, 'tone'> {
  tint: Tint;
  fadeMs: number;
}

const AnimatedText = Animated.createAnimatedComponent(AppText);

/** Text that appears in a tint, and fades to its own colour. */
export function TintedText({ tint, fadeMs, style, ...rest }: TintedTextProps): ReactNode {
  const fade = {
    animationName: { from: { color: palette[tint] }, to: { color: palette.text } },
    animationDuration: fadeMs,
  };
  return <AnimatedText {...rest} style={[style, !useReducedMotion() && fade]} />;
}
