import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';
import { LIT_TILE, TILE } from '@/ui/shared/styles/tiles';

export const styles = StyleSheet.create({
  bar: { gap: gaps.xs, paddingHorizontal: gaps.gutter, paddingBottom: gaps.sm },
  track: { flex: 1, height: 3, backgroundColor: palette.hairline },
  played: { flex: 1, transformOrigin: 'left', backgroundColor: palette.mint },
  time: { minWidth: 96, textAlign: 'right' },
  control: {
    flex: 1,
    alignItems: 'center',
    ...TILE,
  },
  main: { flex: 1.5, ...LIT_TILE },
});
