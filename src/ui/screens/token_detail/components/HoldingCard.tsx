import type { ReactNode } from 'react';

import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, priceText, quantityText, usdText } from '@/lib/money/display';
import { markOf, unrealizedText } from '@/lib/trading/marks';
import { averageCost } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { ExitFacts } from '@/ui/shared/components/ExitFacts';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { LatestNoteCard } from '@/ui/shared/connected/NoteCard';
import { toneOf } from '@/ui/shared/styles/palette';

export function HoldingCard({ holding }: { holding: Holding }): ReactNode {
  const priceUsd = useKnownPrice(holding);
  const mark = markOf(holding, priceUsd);
  return (
    <>
      <FactCard title="Your position">
        <FactRow label="Value" value={mark ? usdText(mark.valueCents) : NO_FIGURE} />
        <FactRow label="Quantity" value={quantityText(holding.qty)} />
        <FactRow label="Average cost" value={priceText(averageCost(holding))} />
        <FactRow label="Cost basis" value={usdText(holding.costBasis)} />
        <FactRow
          label="Unrealized P&L"
          term="unrealized"
          value={unrealizedText(mark)}
          tone={toneOf(mark?.unrealizedCents)}
        />
        <ExitFacts size={holding} priceUsd={priceUsd} />
      </FactCard>
      <LatestNoteCard holding={holding} />
    </>
  );
}
