import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { roughUsdText } from '@/lib/money/display';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/QuoteHead.styles';
import { FactRow } from '@/ui/shared/components/FactRow';
import { QuoteLine } from '@/ui/shared/connected/QuoteLine';
import { layout } from '@/ui/shared/styles/layout';

export const QuoteHead = memo(function QuoteHead({ pool }: { pool: PoolRef }): ReactNode {
  const { liquidityUsd = null, fdv = null } = useLastKnownQuote(pool, (held) => held) ?? {};
  return (
    <View style={layout.gutter}>
      <QuoteLine testID="token-badge" pool={pool} />
      <View style={[layout.spread, styles.strip]}>
        <FactRow isStacked label="Chain" value={CHAINS[pool.chainId].name} />
        <FactRow isStacked label="Liquidity" term="liquidity" value={roughUsdText(liquidityUsd)} />
        <FactRow isStacked label="FDV" term="fdv" value={roughUsdText(fdv)} />
      </View>
    </View>
  );
});
