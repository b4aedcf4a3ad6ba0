import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: 12,
    paddingVertical: gaps.sm,
    borderRadius: radii.control,
  },
  mint: { backgroundColor: palette.mint },
  rose: { backgroundColor: palette.rose },
  outlined: { borderWidth: 1, borderColor: palette.mint },
});
