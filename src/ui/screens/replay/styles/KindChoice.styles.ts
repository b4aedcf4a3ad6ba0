import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { LIT_TILE, TILE } from '@/ui/shared/styles/tiles';

export const styles = StyleSheet.create({
  kind: {
    paddingHorizontal: gaps.md,
    paddingVertical: 10,
    ...TILE,
  },
  chosen: LIT_TILE,
});
