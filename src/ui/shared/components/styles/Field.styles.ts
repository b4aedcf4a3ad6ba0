import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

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
    borderWidth: 1,
    borderColor: palette.teal,
    borderRadius: radii.control,
    backgroundColor: palette.card,
    color: palette.text,
  },
  tall: { minHeight: 76, textAlignVertical: 'top' },
  wrong: { borderColor: palette.rose },
});
