import { memo, type ReactNode } from 'react';

import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, rowPriceText, rowQuantityText, usdText } from '@/lib/money/display';
import { exitsText } from '@/lib/trading/exitWords';
import { markOf, unrealizedText } from '@/lib/trading/marks';
import { averageCost } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { RowBadge } from '@/ui/shared/connected/QuoteBadge';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { toneOf } from '@/ui/shared/styles/palette';

export const HoldingRow = memo(function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const priceUsd = useKnownPrice(holding);
  const mark = markOf(holding, priceUsd);
  const value = mark ? usdText(mark.valueCents) : NO_FIGURE;
  const result = unrealizedText(mark);
  const average = averageCost(holding);
  const exits = exitsText(holding.exits);
  return (
    <TokenTap testID="position-row" listing={holding}>
      <RowFrame
        pool={holding}
        tags={<RowBadge pool={holding} />}
        figure={value}
        lines={[
          {
            left: `Qty ${rowQuantityText(holding.qty)}`,
            right: result,
            tone: toneOf(mark?.unrealizedCents),
          },
          {
            left: `Avg ${rowPriceText(average, 6)}`,
            right: `Mark ${rowPriceText(priceUsd, 6)}`,
          },
          ...(exits ? [{ left: exits, right: '' }] : []),
        ]}
      />
    </TokenTap>
  );
});
