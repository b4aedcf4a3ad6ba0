import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { PricePoint } from '@/types/market';
import { palette } from '@/ui/shared/styles/palette';

export function PriceLine({ points, path }: { points: PricePoint[]; path: string }): ReactNode {
  const hasFallen = Number(points.at(-1)?.priceUsd) < Number(points[0]?.priceUsd);
  return (
    <Path
      d={path}
      fill="none"
      stroke={hasFallen ? palette.rose : palette.mint}
      strokeWidth={points.length > 1 ? 1.5 : 5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
