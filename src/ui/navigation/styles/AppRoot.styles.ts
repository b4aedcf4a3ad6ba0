import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.tabBar },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
});
