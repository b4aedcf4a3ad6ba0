import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  bar: { gap: gaps.xs, paddingHorizontal: gaps.gutter, paddingBottom: gaps.sm },
  track: { flex: 1, height: 3, backgroundColor: palette.hairline },
  played: { flex: 1, transformOrigin: 'left', backgroundColor: palette.mint },
  time: { minWidth: 96, textAlign: 'right' },
  control: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.teal,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  main: { flex: 1.5, borderColor: palette.mint, backgroundColor: palette.teal },
});
