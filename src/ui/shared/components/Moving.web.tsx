import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';
import type { Frames, Motion } from '@/ui/shared/components/Moving';

// A browser runs these styles itself, which keeps Reanimated out of launch and of every trade.
const REDUCED = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = (): boolean => REDUCED.matches;

export const keyframes = (frames: Frames): object =>
  StyleSheet.create({ moving: { animationKeyframes: frames } as ViewStyle }).moving;

export function MovingView({ motion, style, ...rest }: ViewProps & Motion): ReactNode {
  return <View {...rest} style={[style, !useReducedMotion() && motion]} />;
}

export function MovingText({ motion, style, ...rest }: AppTextProps & Motion): ReactNode {
  return <AppText {...rest} style={[style, !useReducedMotion() && motion]} />;
}
