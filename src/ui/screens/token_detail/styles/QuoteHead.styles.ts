import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  strip: {
    paddingBottom: gaps.xs,
    marginBottom: gaps.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
