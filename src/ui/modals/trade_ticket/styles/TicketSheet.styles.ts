import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.tabBar },
  sheet: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: gaps.xs,
    paddingLeft: gaps.sheet,
    paddingRight: gaps.sm,
  },
});
