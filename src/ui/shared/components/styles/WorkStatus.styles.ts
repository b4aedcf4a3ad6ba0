import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  progress: { gap: gaps.xs, paddingVertical: gaps.sm },
  track: { height: 3, backgroundColor: palette.hairline },
  done: { height: '100%', backgroundColor: palette.mint },
});
