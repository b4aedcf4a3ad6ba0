import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Taps reach buttons while the keyboard is open, and a browser's keyboard can scroll it. */
export function Scroller(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" focusable={Platform.OS === 'web'} {...props} />
  );
}
