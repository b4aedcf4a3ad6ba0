import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  // Under large text the figures drop to their own line, where they have room.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 6 },
  label: { flexGrow: 1, flexBasis: 80 },
  pair: { flexDirection: 'row', gap: gaps.sm, marginLeft: 'auto', maxWidth: '100%' },
  value: { minWidth: 66, flexShrink: 1, textAlign: 'right' },
});
