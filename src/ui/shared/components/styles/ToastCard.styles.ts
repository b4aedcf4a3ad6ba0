import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: gaps.gutter,
    right: gaps.gutter,
    // Above the tab bar and the action bar.
    bottom: 88,
    gap: 2,
    padding: 12,
    borderWidth: 1,
    borderColor: palette.mint,
    borderRadius: radii.control,
    backgroundColor: palette.teal,
    pointerEvents: 'none',
  },
  problem: { borderColor: palette.rose, backgroundColor: palette.warningFill },
});
