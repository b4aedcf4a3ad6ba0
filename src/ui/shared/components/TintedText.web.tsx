import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import type { TintedTextProps } from '@/ui/shared/components/TintedText';
import { palette } from '@/ui/shared/styles/palette';

const from = (color: string): TextStyle =>
  ({ animationKeyframes: { from: { color } } }) as TextStyle;
const fades = StyleSheet.create({ mint: from(palette.mint), rose: from(palette.rose) });

/** Plain CSS, which keeps Reanimated out of a trade. index.html stops it under reduced motion. */
export function TintedText({ tint, fadeMs, style, ...rest }: TintedTextProps): ReactNode {
  const length = { animationDuration: `${fadeMs}ms` } as TextStyle;
  return <AppText {...rest} style={[style, fades[tint], length]} />;
}
