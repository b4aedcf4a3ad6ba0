import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { palette, type Tone } from '@/ui/shared/styles/palette';

/** A browser turns these into classes once, where an inline colour is compiled on every draw. */
function byTone<Style extends TextStyle>(styleOf: (color: string) => Style): Record<Tone, Style> {
  const styles = Object.entries(palette).map(([tone, color]) => [tone, styleOf(color)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Tone, Style>);
}

// A right-to-left symbol must not turn its whole line around.
export const inks = byTone<TextStyle>((color) => ({ color, writingDirection: 'ltr' }));
export const fills = byTone<ViewStyle>((backgroundColor) => ({ backgroundColor }));
