import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: gaps.gutter,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  segment: { flex: 1, alignItems: 'center' },
  line: { width: '100%', height: 1.5 },
});
