import { PixelRatio, StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

// The left side is cut with an ellipsis down to this width. Past it, the figure takes its own line.
// It grows with the system's text size, so that the badges never squeeze the symbol out.
const LEFT_PERCENT = Math.min(100, 42 * PixelRatio.getFontScale());
const left = { flexGrow: 1, flexShrink: 1, flexBasis: `${LEFT_PERCENT}%` } as const;

export const styles = StyleSheet.create({
  frame: {
    gap: gaps.xs,
    marginHorizontal: gaps.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  name: { ...left, flexDirection: 'row', alignItems: 'center', gap: 6, overflow: 'hidden' },
  left,
  right: { marginLeft: 'auto', maxWidth: '100%' },
});
