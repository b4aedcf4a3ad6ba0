import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flex: 1, padding: gaps.md, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    padding: gaps.sheet,
    gap: gaps.md,
    borderRadius: radii.dialog,
    backgroundColor: palette.hairline,
  },
});
