import { useState } from 'react';

import { useIsAsking } from '@/hooks/usePolling';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import type { PoolRef } from '@/types/market';

/**
 * An old or missing price is not the feed's fault until the provider has had its say. Only the
 * first request counts, or the words would flicker with every poll.
 */
export function useShownCause(pool: PoolRef, cause: QuoteCause): QuoteCause {
  const isAsking = useIsAsking(pool);
  const [stage, setStage] = useState<'before' | 'asking' | 'answered'>('before');
  if (stage === 'before' && isAsking) setStage('asking');
  if (stage === 'asking' && !isAsking) setStage('answered');
  return stage === 'asking' && (cause === 'lagging' || cause === 'no-price') ? 'asking' : cause;
}
