import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: gaps.sm,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.xs,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  // Long figures or large text put the columns one above the other.
  column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
