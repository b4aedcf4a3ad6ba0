import { StyleSheet } from 'react-native';

import { MIN_TOUCH } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  // The touch area reaches over the rows around it, so two that can be tapped are never adjacent.
  tap: { marginVertical: -6, zIndex: 1 },
  stacked: { minHeight: MIN_TOUCH, justifyContent: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
