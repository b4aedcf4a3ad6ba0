import type { ReactNode } from 'react';

import { NO_FIGURE, priceText, usdText } from '@/lib/money/display';
import { breakEvenPrice, sellFill, type PositionSize } from '@/lib/trading/pricing';
import { FactRow } from '@/ui/shared/components/FactRow';

interface Props {
  size: PositionSize | null;
  priceUsd: string | null;
}

/** What getting out would take, after slippage and fee. */
export function ExitFacts({ size, priceUsd }: Props): ReactNode {
  const exit = size && priceUsd !== null ? sellFill(size, size.qty, priceUsd) : null;
  return (
    <>
      <FactRow label="If sold now" value={exit ? usdText(exit.netCents) : NO_FIGURE} />
      <FactRow
        label="Break-even price"
        term="breakEven"
        value={priceText(size && breakEvenPrice(size))}
      />
    </>
  );
}
