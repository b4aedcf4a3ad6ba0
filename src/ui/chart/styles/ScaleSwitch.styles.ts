import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    zIndex: 1,
    right: gaps.sm,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: gaps.xs,
  },
});
