import { StyleSheet } from 'react-native';

import { gaps, radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md, borderRadius: radii.control, backgroundColor: palette.card },
  inputs: { paddingBottom: gaps.md, gap: gaps.sm },
});
