import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  part: { gap: gaps.md, paddingHorizontal: gaps.gutter, paddingVertical: gaps.sm },
  chart: { height: 240 },
});
