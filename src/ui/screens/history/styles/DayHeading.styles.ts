import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  heading: {
    marginTop: gaps.sm,
    paddingVertical: gaps.sm,
    paddingHorizontal: gaps.gutter,
    backgroundColor: palette.card,
  },
});
