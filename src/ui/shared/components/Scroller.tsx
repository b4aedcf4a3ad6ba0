import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Taps reach buttons while the keyboard is open, and a browser's keyboard can scroll it. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" focusable={Platform.OS === 'web'} {...props} />
  );
}
