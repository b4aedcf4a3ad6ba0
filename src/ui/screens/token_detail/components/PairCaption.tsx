import { memo, type ReactNode } from 'react';

import { CHAINS } from '@/constants/chains';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { safeText } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';

/** The pair is what tells a token's pools apart. */
export const PairCaption = memo(function PairCaption({ pool }: { pool: PoolRef }): ReactNode {
  const pairedWith = useLastKnownQuote(pool, (held) => held?.pairedWith);
  const chain = CHAINS[pool.chainId].name;
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.25}>
      {pairedWith ? `${safeText(pairedWith)} pair · ${chain}` : chain}
    </AppText>
  );
});
