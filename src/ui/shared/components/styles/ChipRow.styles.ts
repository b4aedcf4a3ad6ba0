import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  row: { gap: gaps.sm, paddingHorizontal: gaps.gutter },
  chip: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: palette.hairline,
  },
  // Six short chips then fit the narrowest phone.
  tightRow: { gap: gaps.xs },
  tightChip: { paddingHorizontal: 6 },
  chosen: { backgroundColor: palette.mint },
});
