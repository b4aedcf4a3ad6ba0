import type { ReactNode } from 'react';

import { useIsPaused } from '@/hooks/useHolding';
import { useIsAsking, type Refresh } from '@/hooks/usePolling';
import { useQuoteFault, useQuoteState } from '@/hooks/useQuote';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import type { PoolRef } from '@/types/market';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';
import { PauseNotice } from '@/ui/shared/connected/PauseNotice';
import { Notice } from '@/ui/shared/components/Notice';

interface Props {
  pool: PoolRef;
  onRetry: Refresh;
}

const NOT_RECENT = 'Quote not recent';

function BlockedNotice({ pool, cause, onRetry }: Props & { cause: QuoteCause }): ReactNode {
  // An old price is not the feed's fault until the provider has had its say.
  if (useIsAsking(pool) && (cause === 'lagging' || cause === 'no-price')) {
    return <Notice kind="caution" title={NOT_RECENT} detail="Asking the provider for a price…" />;
  }
  return <CauseNotice title={NOT_RECENT} cause={cause} provider="quotes" onRetry={onRetry} />;
}

/** Why a buy is blocked, or about to be. Draws nothing when all is well. */
export function BuyNotice({ pool, onRetry }: Props): ReactNode {
  const isPaused = useIsPaused();
  const cause = useQuoteState(pool, (state) => state.cause);
  const fault = useQuoteFault();
  if (isPaused) return <PauseNotice />;
  if (cause) return <BlockedNotice pool={pool} cause={cause} onRetry={onRetry} />;
  return fault && <CauseNotice cause={fault} provider="quotes" onRetry={onRetry} />;
}
