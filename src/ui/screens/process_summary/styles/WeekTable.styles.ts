import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.xs, paddingVertical: 6 },
  label: { flex: 1 },
  value: { minWidth: 68, maxWidth: '36%', textAlign: 'right' },
});
