import type { ReactNode } from 'react';

import { NO_FIGURE, priceText, usdText } from '@/lib/money/display';
import type { Fill } from '@/lib/trading/pricing';
import { FactRow } from '@/ui/shared/components/FactRow';

/** The price, and the costs that every trade pays. */
export function FillFacts({
  priceUsd,
  fill,
}: {
  priceUsd: string | null;
  fill: Fill | null;
}): ReactNode {
  return (
    <>
      <FactRow label="Quote" value={priceText(priceUsd)} />
      <FactRow label="Slippage" term="slippage" value="1%" />
      <FactRow label="Effective price" value={priceText(fill && fill.effectivePriceUsd)} />
      <FactRow label="Fee 0.25%" term="fee" value={fill ? usdText(fill.feeCents) : NO_FIGURE} />
    </>
  );
}
