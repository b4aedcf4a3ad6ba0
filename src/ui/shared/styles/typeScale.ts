import { Platform, StyleSheet, type TextStyle } from 'react-native';

const FAMILIES = {
  300: 'Newsreader-Light',
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
};

function face(fontSize: number, weight: keyof typeof FAMILIES, leading = 1.3): TextStyle {
  // For scripts that Inter lacks, a phone falls back on its own font, and a browser on a serif.
  const fontFamily = FAMILIES[weight] + (Platform.OS === 'web' ? ', system-ui, sans-serif' : '');
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}

/** Figures keep their width as they tick. */
const figures = (style: TextStyle): TextStyle => ({ ...style, fontVariant: ['tabular-nums'] });

export const typeScale = StyleSheet.create({
  welcome: face(40, 300, 1.1),
  balance: figures(face(42, 700, 1.2)),
  title: face(24, 600),
  dialogTitle: face(20, 700),
  price: figures(face(18, 600)),
  action: face(17, 600),
  lead: figures(face(16, 600)),
  option: face(16, 400),
  strong: figures(face(15, 600)),
  prose: face(15, 400, 1.45),
  chip: face(14, 600),
  value: figures(face(14, 500)),
  body: face(14, 400, 1.4),
  caption: face(12, 400, 1.35),
  detail: figures(face(12, 400, 1.35)),
  tab: face(11, 500),
  badge: figures(face(10, 700, 1.4)),
});

export type TypeVariant = keyof typeof typeScale;
