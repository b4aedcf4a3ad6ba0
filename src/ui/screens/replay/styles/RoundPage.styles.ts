import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  chart: { flex: 1, minHeight: 96 },
  position: { paddingHorizontal: gaps.gutter, paddingTop: gaps.xs },
});
