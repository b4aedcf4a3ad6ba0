import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const CURVE_HEIGHT = 72;

export const styles = StyleSheet.create({
  balance: { alignItems: 'center', paddingBottom: gaps.sm },
  amount: { maxWidth: '100%', textAlign: 'center' },
  curve: { minHeight: CURVE_HEIGHT, justifyContent: 'center' },
});
