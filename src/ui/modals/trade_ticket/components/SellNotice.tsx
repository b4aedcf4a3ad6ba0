import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useQuoteState } from '@/hooks/useQuote';
import { CAUSE_WORDS, lastKnownText } from '@/lib/quotes/wording';
import { refusalWords } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';
import { Notice } from '@/ui/shared/components/Notice';

/** Says when a sell would use the last known price, or has none to use. */
export function SellNotice({ pool, onRetry }: { pool: PoolRef; onRetry: Refresh }): ReactNode {
  const { cause, label } = useQuoteState(pool, (state) => ({
    cause: state.cause,
    label: state.cause && state.priceUsd !== null ? lastKnownText(state) : null,
  }));
  if (!cause) return null;
  if (label)
    return (
      <Notice kind="caution" title={CAUSE_WORDS[cause].name} detail={`Selling at the ${label}`} />
    );
  return (
    <CauseNotice
      title={refusalWords({ reason: 'no-price' }).title}
      cause={cause}
      provider="quotes"
      onRetry={onRetry}
    />
  );
}
