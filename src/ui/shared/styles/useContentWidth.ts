import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, gaps } from '@/ui/shared/styles/gaps';

/** The width between the gutters, known before layout so that nothing jumps. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * gaps.gutter;
}
