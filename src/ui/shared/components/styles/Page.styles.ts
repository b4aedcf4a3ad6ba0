import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: gaps.gutter,
  },
  back: { marginLeft: -gaps.gutter, marginRight: -gaps.sm },
});
