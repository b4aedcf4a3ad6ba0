import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
});
