import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';
import { TILE } from '@/ui/shared/styles/tiles';

export const INPUT_DEFAULTS: TextInputProps = {
  autoComplete: 'off',
  keyboardAppearance: 'dark',
  placeholderTextColor: palette.muted,
  cursorColor: palette.mint,
  selectionHandleColor: palette.mint,
  // Android paints this colour as it is, over the text. iOS thins it, and takes it for the cursor.
  selectionColor: Platform.OS === 'android' ? palette.selection : palette.mint,
};

export const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    ...TILE,
    color: palette.text,
  },
  tall: { minHeight: 76, textAlignVertical: 'top' },
  wrong: { borderColor: palette.rose },
});
