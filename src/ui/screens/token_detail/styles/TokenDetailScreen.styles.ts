import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gaps.gutter,
    paddingRight: gaps.xs,
  },
  session: { flex: 1, minWidth: 52, alignItems: 'flex-end' },
});
