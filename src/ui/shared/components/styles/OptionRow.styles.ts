import { StyleSheet } from 'react-native';

import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  row: { minHeight: 48, borderBottomWidth: 1, borderBottomColor: palette.hairline },
});
