import { StyleSheet, type TextStyle } from 'react-native';

import { palette, type Tone } from '@/ui/shared/styles/palette';

// A right-to-left symbol must not turn its whole line around.
const entries = Object.entries(palette).map(([tone, color]) => [
  tone,
  { color, writingDirection: 'ltr' },
]);

export const tones = StyleSheet.create(Object.fromEntries(entries) as Record<Tone, TextStyle>);
