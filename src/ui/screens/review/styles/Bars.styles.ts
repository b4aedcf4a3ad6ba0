import { StyleSheet } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  amount: { marginLeft: 'auto', maxWidth: '100%' },
  track: { height: 8, borderRadius: 2, backgroundColor: palette.hairline },
  bar: { height: '100%', borderRadius: 2 },
});
