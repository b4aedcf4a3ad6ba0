import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTicking } from '@/hooks/useLive';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { percentText, roughUsdText } from '@/lib/money/display';
import { poolAgeText } from '@/lib/text/captions';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/StatStrip.styles';
import { FactRow } from '@/ui/shared/components/FactRow';
import { layout } from '@/ui/shared/styles/layout';
import { changeTone } from '@/ui/shared/styles/palette';

function Age({ createdAt }: { createdAt: string | null | undefined }): ReactNode {
  const age = useTicking((nowMs) => poolAgeText(createdAt, nowMs));
  return <FactRow isStacked testID="token-age" label="Age" value={age} />;
}

function Change({ label, percent = null }: { label: string; percent?: number | null }): ReactNode {
  return (
    <FactRow isStacked label={label} value={percentText(percent)} tone={changeTone(percent)} />
  );
}

export const StatStrip = memo(function StatStrip({ pool }: { pool: PoolRef }): ReactNode {
  const quote = useLastKnownQuote(pool, (held) => held);
  const { liquidityUsd = null, fdv = null } = quote ?? {};
  // With no price now, there is no change up to now.
  const priced = quote?.priceMissing ? undefined : quote;
  return (
    <View style={[layout.spread, styles.strip]}>
      <Age createdAt={quote?.createdAt} />
      <Change label="5m" percent={priced?.change5m} />
      <Change label="1h" percent={priced?.change1h} />
      <FactRow isStacked label="Liquidity" term="liquidity" value={roughUsdText(liquidityUsd)} />
      <FactRow isStacked label="FDV" term="fdv" value={roughUsdText(fdv)} />
    </View>
  );
});
