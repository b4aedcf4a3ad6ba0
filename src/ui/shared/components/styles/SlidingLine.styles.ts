import { StyleSheet } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  top: { top: -1 },
  bottom: { bottom: -1 },
  line: { borderRadius: 2, backgroundColor: palette.mint },
});
