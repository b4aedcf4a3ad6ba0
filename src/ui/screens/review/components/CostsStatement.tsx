import type { ReactNode } from 'react';

import { countText, signedUsdText, usdText } from '@/lib/money/display';
import type { RangeTotals } from '@/lib/review/ranges';
import { Bars } from '@/ui/screens/review/components/Bars';
import { Statement } from '@/ui/screens/review/components/Statement';

interface Props {
  totals: RangeTotals;
  changeCents: bigint | null | undefined;
  isIncomplete: boolean;
}

export function CostsStatement({ totals, changeCents, isIncomplete }: Props): ReactNode {
  const { feeCents, slippageCents, totalCents } = totals.costs;
  const canCompare = typeof changeCents === 'bigint' && totalCents > 0 && !isIncomplete;
  const before = canCompare
    ? `Before these costs, your result was ${signedUsdText(changeCents + totalCents)}.`
    : undefined;
  return (
    <Statement
      lead={`${countText(totals.tradeCount, 'trade')} cost you`}
      figure={{ text: usdText(totalCents), testID: 'review-costs' }}
      note={isIncomplete ? 'This is incomplete: some trades could not be read.' : before}
    >
      <Bars
        isPlain
        bars={[
          { label: 'Slippage', amountCents: slippageCents },
          { label: 'Fees', amountCents: feeCents },
        ]}
      />
    </Statement>
  );
}
