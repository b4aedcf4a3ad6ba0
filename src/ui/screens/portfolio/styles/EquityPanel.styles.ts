import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  balance: { alignItems: 'center', paddingTop: gaps.xs, paddingBottom: gaps.md },
  amount: { maxWidth: '100%', textAlign: 'center' },
});
