import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  row: { backgroundColor: palette.page },
  hint: { justifyContent: 'center', paddingHorizontal: gaps.lg, backgroundColor: palette.rose },
});
