import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  bar: { paddingHorizontal: gaps.sheet, paddingTop: gaps.xs, gap: gaps.xs },
});
