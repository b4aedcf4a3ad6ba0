import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.xl,
  },
  action: { marginTop: gaps.sm, paddingHorizontal: gaps.lg },
});
