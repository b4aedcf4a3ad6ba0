import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingRight: gaps.xs },
  area: { minHeight: 228, justifyContent: 'center', paddingHorizontal: gaps.gutter },
});
