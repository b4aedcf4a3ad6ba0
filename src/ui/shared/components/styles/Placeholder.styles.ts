import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  row: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: gaps.gutter,
  },
  bar: { width: '22%', height: 32, borderRadius: radii.badge, backgroundColor: palette.hairline },
  wide: { width: '45%' },
});
