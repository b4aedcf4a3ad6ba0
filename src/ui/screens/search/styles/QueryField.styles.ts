import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginHorizontal: gaps.gutter, marginBottom: gaps.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: 44,
    borderWidth: 1,
    borderColor: palette.mint,
    borderRadius: radii.control,
    backgroundColor: palette.card,
    color: palette.text,
  },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: gaps.xs },
});
