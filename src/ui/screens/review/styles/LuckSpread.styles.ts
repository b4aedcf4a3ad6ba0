import { StyleSheet } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  caption: { flexDirection: 'row' },
  columns: { height: 72, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  column: { flex: 1, backgroundColor: palette.muted, opacity: 0.45 },
  seen: { minHeight: 1 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.text,
  },
});
