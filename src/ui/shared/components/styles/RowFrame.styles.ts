import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

// The left side is cut with an ellipsis down to this width. Past it, the figure takes its own line.
const left = { flexGrow: 1, flexShrink: 1, flexBasis: '42%' } as const;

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
