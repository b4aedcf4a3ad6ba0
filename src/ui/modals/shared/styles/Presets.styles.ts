import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { LIT_TILE, TILE } from '@/ui/shared/styles/tiles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gaps.sm },
  preset: {
    flex: 1,
    alignItems: 'center',
    ...TILE,
  },
  chosen: LIT_TILE,
});
