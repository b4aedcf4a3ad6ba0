import { memo, type ReactNode } from 'react';

import { useStanding } from '@/hooks/useQuote';
import {
  NO_FIGURE,
  priceText,
  quantityText,
  rowPriceText,
  rowQuantityText,
  usdText,
} from '@/lib/money/display';
import { STATUS_WORDS } from '@/lib/quotes/wording';
import { markOf, unrealizedText } from '@/lib/trading/marks';
import { averageCost } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { QuoteBadge } from '@/ui/shared/components/QuoteBadge';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { toneOf } from '@/ui/shared/styles/palette';

export const HoldingRow = memo(function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const quote = useStanding(holding, ({ status, priceUsd }) => ({ status, priceUsd }));
  const mark = markOf(holding, quote.priceUsd);
  const value = mark ? usdText(mark.valueCents) : NO_FIGURE;
  const result = unrealizedText(mark);
  const average = averageCost(holding);
  return (
    <TokenTap
      testID="position-row"
      listing={holding}
      facts={`worth ${value}, unrealized ${result}, quantity ${quantityText(holding.qty)}, average cost ${priceText(average)}, mark ${priceText(quote.priceUsd)}, ${STATUS_WORDS[quote.status]}`}
    >
      <RowFrame
        pool={holding}
        tags={<QuoteBadge pool={holding} />}
        figure={value}
        lines={[
          {
            left: `Qty ${rowQuantityText(holding.qty)}`,
            right: result,
            tone: toneOf(mark?.unrealizedCents),
          },
          {
            left: `Avg ${rowPriceText(average, 6)}`,
            right: `Mark ${rowPriceText(quote.priceUsd, 6)}`,
          },
        ]}
      />
    </TokenTap>
  );
});
