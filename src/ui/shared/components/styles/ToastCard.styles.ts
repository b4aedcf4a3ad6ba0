import { StyleSheet } from 'react-native';

import { gaps, MIN_TOUCH, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    // Over the title: clear of the keyboard, the position and any notice.
    top: 2,
    left: gaps.sm,
    right: gaps.sm,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.mint,
    borderRadius: radii.control,
    backgroundColor: palette.teal,
    pointerEvents: 'box-none',
  },
  besideChevron: { left: MIN_TOUCH },
  words: { flex: 1, paddingVertical: 6, pointerEvents: 'none' },
  problem: { borderColor: palette.rose, backgroundColor: palette.warningFill },
});
