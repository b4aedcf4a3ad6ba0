import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: gaps.xs },
});
