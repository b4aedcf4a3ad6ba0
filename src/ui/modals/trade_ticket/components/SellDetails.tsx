import { memo, type ReactNode } from 'react';

import { useQuoteFault } from '@/hooks/useQuote';
import { NO_FIGURE, quantityText, usdText } from '@/lib/money/display';
import type { Fill } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { TermsLine } from '@/ui/modals/shared/TermsLine';
import { FillFacts } from '@/ui/modals/trade_ticket/components/FillFacts';
import { AppText } from '@/ui/shared/components/AppText';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { LatestNoteCard } from '@/ui/shared/connected/NoteCard';

interface Props {
  holding: Holding;
  priceUsd: string | null;
  fill: Fill | null;
  isTyped: boolean;
}

export const SellDetails = memo(function SellDetails({
  holding,
  priceUsd,
  fill,
  isTyped,
}: Props): ReactNode {
  const areExitsWaiting = useQuoteFault() !== null && holding.exits !== null;
  return (
    <>
      {areExitsWaiting && (
        <AppText variant="caption" tone="amber">
          Your exits cannot be checked now. After this sell, they count only from this moment.
        </AppText>
      )}
      {isTyped ? (
        <FactCard>
          <FactRow label="Quantity" value={fill ? quantityText(fill.qty) : NO_FIGURE} />
          <FactRow label="Gross" value={fill ? usdText(fill.grossCents) : NO_FIGURE} />
          <FillFacts priceUsd={priceUsd} fill={fill} />
        </FactCard>
      ) : (
        <TermsLine priceUsd={priceUsd} />
      )}
      <LatestNoteCard holding={holding} />
    </>
  );
});
