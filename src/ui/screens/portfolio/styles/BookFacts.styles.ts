import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    gap: gaps.sm,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.xs,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
});
