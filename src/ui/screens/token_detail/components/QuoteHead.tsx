import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import { useHeldQuote } from '@/hooks/useQuote';
import { percentText, priceText, roughUsdText } from '@/lib/money/display';
import type { Listing } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/QuoteHead.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FactRow } from '@/ui/shared/components/FactRow';
import { FlashText } from '@/ui/shared/components/FlashText';
import { QuoteBadgeButton } from '@/ui/shared/components/QuoteBadgeButton';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

export function QuoteHead({ pool }: { pool: Listing }): ReactNode {
  const held = useHeldQuote(pool, (quote) => quote);
  const { priceUsd = null, change24h = null, liquidityUsd = null, fdv = null } = held ?? {};
  return (
    <View style={layout.gutter}>
      <AppText
        tone="muted"
        numberOfLines={1}
      >{`${CHAINS[pool.chainId].name} · ${pool.name}`}</AppText>
      <View style={layout.spread}>
        <FlashText
          testID="token-price"
          level={held ? Number(priceUsd) : null}
          fadeMs={600}
          style={styles.price}
        >
          {priceText(priceUsd)}
        </FlashText>
        <QuoteBadgeButton testID="token-badge" pool={pool} />
      </View>
      <View style={[layout.spread, styles.strip]}>
        <FactRow
          isStacked
          label="24h change"
          value={percentText(change24h)}
          tone={toneOf(change24h)}
        />
        <FactRow isStacked label="Liquidity" term="liquidity" value={roughUsdText(liquidityUsd)} />
        <FactRow isStacked label="FDV" term="fdv" value={roughUsdText(fdv)} />
      </View>
    </View>
  );
}
