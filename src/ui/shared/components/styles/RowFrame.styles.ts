import { PixelRatio, StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

/** Large text takes the chart's room. */
export const HAS_LARGE_TEXT = PixelRatio.getFontScale() > 1.2;

// The left side is cut with an ellipsis down to this width. Past it, the figure takes its own line.
// It grows with the system's text size, so that the badges never squeeze the symbol out.
const LEFT_PERCENT = Math.min(100, 42 * PixelRatio.getFontScale());

export const styles = StyleSheet.create({
  frame: {
    gap: gaps.xs,
    marginHorizontal: gaps.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6, overflow: 'hidden' },
  left: { flexGrow: 1, flexShrink: 1, flexBasis: `${LEFT_PERCENT}%` },
  right: { marginLeft: 'auto', maxWidth: '100%' },
  columns: { flexDirection: 'row', alignItems: 'center' },
  // With these least widths, the charts of most rows line up.
  names: { flexShrink: 1, minWidth: '46%', gap: gaps.xs },
  figures: { minWidth: '30%', paddingLeft: gaps.xs, gap: gaps.xs },
  chart: { flex: 1, minWidth: gaps.lg, height: 26 },
});
