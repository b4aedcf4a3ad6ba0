import { StyleSheet } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  statement: {
    gap: 12,
    paddingVertical: 20,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  words: { fontVariant: ['proportional-nums'] },
});
