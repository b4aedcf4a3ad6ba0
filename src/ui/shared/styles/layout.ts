import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.sm },
  /** Wraps when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gaps.sm,
  },
  tight: { gap: gaps.xs },
  close: { gap: gaps.sm },
  stack: { gap: gaps.md },
  sections: { gap: gaps.lg },
  banner: { paddingHorizontal: gaps.gutter, paddingTop: gaps.sm, paddingBottom: gaps.xs },
  gutter: { paddingHorizontal: gaps.gutter },
  content: { padding: gaps.gutter, gap: gaps.md },
  centred: { textAlign: 'center' },
  /** Pinned under a hairline. */
  footer: {
    paddingVertical: 12,
    gap: gaps.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
