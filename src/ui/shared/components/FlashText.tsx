import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { AppTextProps } from '@/ui/shared/components/AppText';
import { palette } from '@/ui/shared/styles/palette';
import { typeScale } from '@/ui/shared/styles/typeScale';

interface Props extends Omit<AppTextProps, 'tone'> {
  /** Only its direction of change matters. */
  level: number | null;
  fadeMs: number;
}

const TINTS = [palette.rose, palette.text, palette.mint];

/** A figure that tints mint or rose as it rises or falls. */
export function FlashText({ level, fadeMs, variant = 'price', style, ...rest }: Props): ReactNode {
  const tint = useSharedValue(0);
  const last = useRef(level);
  useEffect(() => {
    const direction = level === null || last.current === null ? 0 : Math.sign(level - last.current);
    last.current = level;
    if (direction)
      tint.set(
        withSequence(withTiming(direction, { duration: 0 }), withTiming(0, { duration: fadeMs }))
      );
  }, [level, fadeMs, tint]);
  const flash = useAnimatedStyle(() => ({
    color: interpolateColor(tint.get(), [-1, 0, 1], TINTS),
  }));
  return <Animated.Text {...rest} style={[typeScale[variant], style, flash]} />;
}
