import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  kind: {
    paddingHorizontal: gaps.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.teal,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.mint, backgroundColor: palette.teal },
});
