import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useQuoteFault, useQuoteState } from '@/hooks/useQuote';
import { useShownCause } from '@/hooks/useShownCause';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import { refusalWords, type Refusal } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';
import { RefusalNotice } from '@/ui/shared/components/RefusalNotice';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';

export interface QuoteNoticeProps {
  pool: PoolRef;
  onRetry: Refresh;
  /** Why the last Confirm did nothing. */
  refusal?: Refusal;
  /** Shown while all is well. */
  children?: ReactNode;
}

function BlockedNotice({
  pool,
  cause,
  onRetry,
}: QuoteNoticeProps & { cause: QuoteCause }): ReactNode {
  const shown = useShownCause(pool, cause);
  return <CauseNotice title="Quote not recent" cause={shown} provider="quotes" onRetry={onRetry} />;
}

/** The one notice that matters most to an action that needs a RECENT quote. */
export function QuoteNotice({ pool, onRetry, refusal, children }: QuoteNoticeProps): ReactNode {
  const cause = useQuoteState(pool, (state) => state.cause);
  const fault = useQuoteFault();
  const retry = { provider: 'quotes', onRetry } as const;
  if (refusal?.reason === 'quote-not-recent') {
    const { title } = refusalWords(refusal);
    return <CauseNotice {...retry} title={title} cause={cause ?? fault ?? refusal.cause} />;
  }
  if (cause) return <BlockedNotice pool={pool} cause={cause} onRetry={onRetry} />;
  if (refusal) return <RefusalNotice refusal={refusal} />;
  return fault ? <CauseNotice {...retry} cause={fault} /> : children;
}
