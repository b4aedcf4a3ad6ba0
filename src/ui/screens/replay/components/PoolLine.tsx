import type { ReactNode } from 'react';

import { useLastKnownQuote } from '@/hooks/useQuote';
import { liquidityAndAge } from '@/lib/text/captions';
import type { PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';

/** One line, because it is redrawn with every candle. */
export function PoolLine({ pool }: { pool: PoolRef }): ReactNode {
  const text = useLastKnownQuote(pool, (held) => held && liquidityAndAge(held, held.fetchedAt));
  return (
    <AppText testID="replay-pool" variant="detail" tone="muted">
      {text}
    </AppText>
  );
}
