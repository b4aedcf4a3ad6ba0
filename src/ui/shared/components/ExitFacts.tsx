import type { ReactNode } from 'react';

import { NO_FIGURE, priceText, usdText } from '@/lib/money/display';
import { breakEvenPrice, sellFill, type Stake } from '@/lib/trading/pricing';
import { FactRow } from '@/ui/shared/components/FactRow';

interface Props {
  stake: Stake | null;
  priceUsd: string | null;
}

/** What getting out would take, after slippage and fee. */
export function ExitFacts({ stake, priceUsd }: Props): ReactNode {
  const exit = stake && priceUsd !== null ? sellFill(stake, stake.qty, priceUsd) : null;
  return (
    <>
      <FactRow label="If sold now" value={exit ? usdText(exit.netCents) : NO_FIGURE} />
      <FactRow
        label="Break-even price"
        term="breakEven"
        value={priceText(stake && breakEvenPrice(stake), 4)}
      />
    </>
  );
}
