import { useWindowDimensions, type TextStyle } from 'react-native';

import { COLUMN_WIDTH, gaps } from '@/ui/shared/styles/gaps';

/** The width between the gutters, known before layout so that nothing jumps. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * gaps.gutter;
}

const FIGURE_WIDTH_EM = 0.64;
const MIN_FONT_SIZE = 12;

/** Shrinks a long figure towards one line. Browsers have no `adjustsFontSizeToFit`. */
export function fitted(figure: string, room: number, fullSize: number): TextStyle {
  const fontSize = Math.floor(room / (figure.length * FIGURE_WIDTH_EM));
  return { maxWidth: room, fontSize: Math.max(MIN_FONT_SIZE, Math.min(fullSize, fontSize)) };
}
