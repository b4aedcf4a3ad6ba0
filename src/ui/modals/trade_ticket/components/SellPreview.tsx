import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useKnownPrice } from '@/hooks/useQuote';
import type { SellForm } from '@/hooks/useTicket';
import { NO_FIGURE, signedUsdText, usdText } from '@/lib/money/display';
import { parseQuantity } from '@/lib/money/typedAmount';
import { plannedSell } from '@/lib/trading/ledger';
import type { Holding } from '@/types/book';
import { FillFacts } from '@/ui/modals/trade_ticket/components/FillFacts';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { Notice } from '@/ui/shared/components/Notice';
import { toneOf } from '@/ui/shared/styles/palette';

export const SellPreview = memo(function SellPreview({
  holding,
  form,
}: {
  holding: Holding;
  form: SellForm;
}): ReactNode {
  const qty = parseQuantity(useWatch({ control: form.control, name: 'quantity' }));
  const priceUsd = useKnownPrice(holding);
  const plan = qty.ok ? plannedSell(holding, qty.value, priceUsd) : null;
  const fill = plan?.ok ? plan.value : null;
  return (
    <>
      <FactCard>
        <FactRow
          label="Net proceeds"
          testID="ticket-net"
          value={fill ? usdText(fill.netCents) : NO_FIGURE}
          tone="mint"
        />
        <FactRow
          label="Realized P&L"
          term="realized"
          value={fill ? signedUsdText(fill.realizedPnlCents) : NO_FIGURE}
          tone={toneOf(fill?.realizedPnlCents)}
        />
        <FactRow label="Gross" value={fill ? usdText(fill.grossCents) : NO_FIGURE} />
        <FillFacts priceUsd={priceUsd} fill={fill} />
      </FactCard>
      {fill?.netCents === 0 && (
        <Notice detail="These tokens are worth less than a cent, so this sell brings in $0.00. It still goes through." />
      )}
    </>
  );
});
