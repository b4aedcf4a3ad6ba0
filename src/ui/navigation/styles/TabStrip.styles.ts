import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.tabBar,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: gaps.xs },
  line: { width: '66.7%', height: 3 },
});
