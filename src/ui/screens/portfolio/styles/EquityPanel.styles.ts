import { StyleSheet, type TextStyle } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  balance: { alignItems: 'center', paddingTop: gaps.xs, paddingBottom: gaps.md },
  amount: { maxWidth: '100%', textAlign: 'center' },
});

const FIGURE_WIDTH_EM = 0.64;

/** Shrinks a long balance to one line. Browsers have no `adjustsFontSizeToFit`. */
export function balanceFit(length: number, room: number): TextStyle {
  return { fontSize: Math.max(16, Math.min(42, Math.floor(room / (length * FIGURE_WIDTH_EM)))) };
}
