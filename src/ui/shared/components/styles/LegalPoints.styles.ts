import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  section: { gap: gaps.sm },
  point: { flexDirection: 'row', gap: 12 },
  icon: { paddingTop: 3 },
});
