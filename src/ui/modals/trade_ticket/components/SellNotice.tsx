import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useQuoteState } from '@/hooks/useQuote';
import { CAUSE_WORDS, lastKnownText } from '@/lib/quotes/wording';
import { refusalWords } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';
import { Notice } from '@/ui/shared/components/Notice';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';

/** Says when a sell would use the last known price, or has none to use. */
export function SellNotice({ pool, onRetry }: { pool: PoolRef; onRetry: Refresh }): ReactNode {
  const { cause, label } = useQuoteState(pool, (state) => ({
    cause: state.cause,
    label:
      state.cause && state.priceUsd !== null ? `Selling at the ${lastKnownText(state)}.` : null,
  }));
  if (!cause) return null;
  const trouble = { cause, provider: 'quotes', onRetry } as const;
  if (label === null) {
    return <CauseNotice {...trouble} title={refusalWords({ reason: 'no-price' }).title} />;
  }
  // Only the clock is the user's to put right.
  if (cause === 'clock-back') return <CauseNotice {...trouble} effect={label} />;
  return <Notice kind="caution" title={CAUSE_WORDS[cause].name} detail={label} />;
}
