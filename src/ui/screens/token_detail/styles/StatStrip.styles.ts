import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  strip: {
    columnGap: gaps.xs,
    marginHorizontal: gaps.gutter,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
