import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  card: {
    paddingHorizontal: gaps.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
});
