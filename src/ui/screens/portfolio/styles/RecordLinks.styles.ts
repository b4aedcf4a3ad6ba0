import { StyleSheet } from 'react-native';

import { gaps, MIN_TOUCH } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  links: {
    minHeight: MIN_TOUCH + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: gaps.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
