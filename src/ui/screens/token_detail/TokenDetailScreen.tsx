import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useHolding } from '@/hooks/useHolding';
import { usePolling } from '@/hooks/usePolling';
import { uniqueBy } from '@/lib/collections';
import { listingOf, poolKey } from '@/lib/market/identity';
import { symbolText } from '@/lib/text/symbol';
import type { Listing } from '@/types/market';
import type { StackProps } from '@/ui/navigation/routes';
import { ActionBar } from '@/ui/screens/token_detail/components/ActionBar';
import { HeadPrice } from '@/ui/screens/token_detail/components/HeadPrice';
import { PairCaption } from '@/ui/screens/token_detail/components/PairCaption';
import { SessionLine } from '@/ui/screens/token_detail/components/SessionLine';
import { StarButton } from '@/ui/screens/token_detail/components/StarButton';
import { TokenBody } from '@/ui/screens/token_detail/components/TokenBody';
import { styles } from '@/ui/screens/token_detail/styles/TokenDetailScreen.styles';
import { Page } from '@/ui/shared/components/Page';
import { QuoteLine } from '@/ui/shared/connected/QuoteLine';
import { layout } from '@/ui/shared/styles/layout';

/** Polls from here, so that a ticket opening or closing redraws nothing else on the page. */
function PolledActionBar({ pool }: { pool: Listing }): ReactNode {
  const holding = useHolding(pool);
  // A position trades only in the pool that opened it.
  const tradePool = holding && poolKey(holding) !== poolKey(pool) ? listingOf(holding) : pool;
  const refresh = usePolling(poolKey(pool), uniqueBy([pool, tradePool], poolKey));
  return <ActionBar pool={tradePool} canSell={holding !== undefined} onRetry={refresh} />;
}

/** The first frame holds only the price, its status, Buy and Sell. The rest follows in slices. */
export function TokenDetailScreen({ route }: StackProps<'Token'>): ReactNode {
  const { pool } = route.params;
  const isDrawn = useAfterFrame(true, false);

  return (
    <Page
      title={symbolText(pool)}
      subtitle={<PairCaption pool={pool} />}
      isPushed
      accessory={<HeadPrice pool={pool} />}
    >
      <View style={styles.status}>
        <View style={layout.shrink}>
          <QuoteLine testID="token-badge" pool={pool} />
        </View>
        <View style={styles.session}>{isDrawn && <SessionLine pool={pool} />}</View>
        <StarButton pool={pool} />
      </View>
      <View style={layout.fill}>{isDrawn && <TokenBody pool={pool} />}</View>
      <PolledActionBar pool={pool} />
    </Page>
  );
}
