import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';
import { TILE } from '@/ui/shared/styles/tiles';

export const styles = StyleSheet.create({
  card: {
    marginHorizontal: gaps.gutter,
    marginVertical: gaps.sm,
    paddingLeft: 12,
    ...TILE,
  },
  // Three rows and the top of a fourth, which shows that it scrolls.
  rows: { maxHeight: 184 },
  row: {
    marginRight: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
