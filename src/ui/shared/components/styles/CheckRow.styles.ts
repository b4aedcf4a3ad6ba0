import { StyleSheet } from 'react-native';

import { radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.mint,
    borderRadius: radii.badge,
  },
  checked: { backgroundColor: palette.mint },
});
