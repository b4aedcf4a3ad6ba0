import type { ReactNode } from 'react';

import { useLastKnownQuote } from '@/hooks/useQuote';
import { usdText } from '@/lib/money/display';
import { thinPoolCents } from '@/lib/trading/thinPool';
import type { PoolRef } from '@/types/market';
import type { Side } from '@/types/records';
import { AppText } from '@/ui/shared/components/AppText';

interface Props {
  pool: PoolRef;
  side: Side;
  grossCents: number;
}

export function ThinPoolLine({ pool, side, grossCents }: Props): ReactNode {
  const liquidityUsd = useLastKnownQuote(pool, (held) => held?.liquidityUsd);
  const realCents = thinPoolCents(grossCents, liquidityUsd);
  if (realCents === null) return null;
  const [real, gross] = [usdText(realCents), usdText(grossCents)];
  return (
    <AppText testID="ticket-thin" variant="detail" tone="amber">
      {side === 'buy'
        ? `Thin pool: a real one would give about ${real} of tokens for ${gross}.`
        : `Thin pool: a real one would pay about ${real}, not ${gross}.`}
    </AppText>
  );
}
