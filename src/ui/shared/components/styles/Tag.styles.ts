import { StyleSheet } from 'react-native';

import { radii } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
});
