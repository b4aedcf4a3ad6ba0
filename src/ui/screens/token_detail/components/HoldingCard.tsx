import type { ReactNode } from 'react';

import { useKnownPrice } from '@/hooks/useQuote';
import { priceText, quantityText, usdText } from '@/lib/money/display';
import { averageCost } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { ExitFacts } from '@/ui/shared/components/ExitFacts';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { LatestNoteCard } from '@/ui/shared/connected/NoteCard';

export function HoldingCard({ holding }: { holding: Holding }): ReactNode {
  const priceUsd = useKnownPrice(holding);
  return (
    <>
      <FactCard title="Your position">
        <FactRow label="Quantity" value={quantityText(holding.qty)} />
        <FactRow label="Average cost" value={priceText(averageCost(holding))} />
        <FactRow label="Cost basis" value={usdText(holding.costBasis)} />
        <ExitFacts size={holding} priceUsd={priceUsd} />
      </FactCard>
      <LatestNoteCard holding={holding} />
    </>
  );
}
