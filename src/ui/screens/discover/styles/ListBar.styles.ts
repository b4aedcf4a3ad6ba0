import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  bar: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: gaps.xs,
    paddingHorizontal: gaps.gutter,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: gaps.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: palette.hairline,
  },
  lit: { backgroundColor: palette.teal },
  chipText: { fontSize: 12, lineHeight: 16 },
  age: { flexGrow: 1, flexBasis: 60, textAlign: 'right' },
  end: { marginLeft: 'auto' },
});
