import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: gaps.sheet, paddingBottom: gaps.sm, gap: 12 },
});
