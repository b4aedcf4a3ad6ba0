import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { LARGE_ORDER_PERCENT } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import { useLastKnownQuote } from '@/hooks/useQuote';
import type { BuyForm } from '@/hooks/useTicket';
import { isPositive } from '@/lib/money/decimal';
import { NO_FIGURE, quantityText, shareText, usdText } from '@/lib/money/display';
import { parseUsd } from '@/lib/money/typedAmount';
import { buyFill, sizeAfterBuy } from '@/lib/trading/pricing';
import type { PoolRef } from '@/types/market';
import { FillFacts } from '@/ui/modals/trade_ticket/components/FillFacts';
import { ExitFacts } from '@/ui/shared/components/ExitFacts';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { Notice } from '@/ui/shared/components/Notice';

function poolShareText(percent: number | null): string {
  if (percent === null) return NO_FIGURE;
  if (percent === Infinity) return 'No liquidity';
  return percent < 0.01 ? '<0.01%' : shareText(percent);
}

export const BuyPreview = memo(function BuyPreview({
  pool,
  form,
}: {
  pool: PoolRef;
  form: BuyForm;
}): ReactNode {
  const spend = parseUsd(useWatch({ control: form.control, name: 'amount' }));
  const cash = useBook(({ portfolio }) => portfolio.cash);
  const { priceUsd, liquidityUsd } = useLastKnownQuote(pool, (held) => ({
    priceUsd: held?.priceUsd ?? null,
    liquidityUsd: held?.liquidityUsd ?? null,
  }));
  const fill =
    spend.ok && spend.value > 0 && priceUsd !== null ? buyFill(spend.value, priceUsd) : null;
  const remaining = fill && cash - fill.grossCents;
  // Cents over dollars is already a percentage.
  const poolPercent = fill && liquidityUsd !== null ? fill.grossCents / liquidityUsd : null;

  return (
    <>
      <FactCard>
        <FactRow
          label="Estimated quantity"
          testID="ticket-estimate"
          value={fill ? quantityText(fill.qty) : NO_FIGURE}
          tone="mint"
        />
        <FactRow
          label="Remaining cash"
          value={remaining === null ? NO_FIGURE : usdText(remaining)}
          tone={remaining !== null && remaining < 0 ? 'rose' : 'text'}
        />
        <FillFacts priceUsd={priceUsd} fill={fill} />
        <ExitFacts
          size={fill && isPositive(fill.qty) ? sizeAfterBuy(undefined, fill) : null}
          priceUsd={priceUsd}
        />
        <FactRow label="Share of liquidity" value={poolShareText(poolPercent)} />
      </FactCard>
      {poolPercent !== null && poolPercent >= LARGE_ORDER_PERCENT && (
        <Notice detail="This order is large for the pool. A real one would move the price against you, and that price impact is not modelled." />
      )}
    </>
  );
});
