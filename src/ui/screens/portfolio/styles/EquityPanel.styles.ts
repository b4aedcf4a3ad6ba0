import { StyleSheet } from 'react-native';

import { MIN_TOUCH, gaps } from '@/ui/shared/styles/gaps';

export const CURVE_HEIGHT = 72;

export const styles = StyleSheet.create({
  balance: { alignItems: 'center', paddingHorizontal: gaps.gutter },
  change: { paddingHorizontal: gaps.gutter, paddingBottom: gaps.sm, textAlign: 'center' },
  curve: { minHeight: CURVE_HEIGHT, justifyContent: 'center', paddingHorizontal: gaps.gutter },
  // The curve, and the range bar with its hairline.
  kept: { height: CURVE_HEIGHT + MIN_TOUCH + 1 },
});
