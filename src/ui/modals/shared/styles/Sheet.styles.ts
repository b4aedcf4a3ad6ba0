import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.tabBar },
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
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
    gap: gaps.xs,
  },
  content: { paddingHorizontal: gaps.sheet, paddingBottom: gaps.sm, gap: gaps.sm },
});
