import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { usePolling } from '@/hooks/usePolling';
import { uniqueBy } from '@/lib/collections';
import { listingOf, poolKey, poolRefOf } from '@/lib/market/identity';
import type { StackProps } from '@/ui/navigation/routes';
import { ActionBar } from '@/ui/screens/token_detail/components/ActionBar';
import { ChartPanel } from '@/ui/screens/token_detail/components/ChartPanel';
import { HeadPrice } from '@/ui/screens/token_detail/components/HeadPrice';
import { HoldingCard } from '@/ui/screens/token_detail/components/HoldingCard';
import { QuoteHead } from '@/ui/screens/token_detail/components/QuoteHead';
import { SessionLine } from '@/ui/screens/token_detail/components/SessionLine';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { Notice } from '@/ui/shared/components/Notice';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { Page } from '@/ui/shared/components/Page';
import { PoolFacts } from '@/ui/shared/components/PoolFacts';
import { Scroller } from '@/ui/shared/components/Scroller';
import { layout } from '@/ui/shared/styles/layout';

export function TokenDetailScreen({ route, navigation }: StackProps<'Token'>): ReactNode {
  const { pool } = route.params;
  const holding = useHolding(pool);
  // A position trades only in the pool that opened it.
  const otherPool = holding && poolKey(holding) !== poolKey(pool) ? listingOf(holding) : null;
  const tradePool = otherPool ?? pool;
  const refresh = usePolling(poolKey(pool), uniqueBy([pool, tradePool], poolKey));

  return (
    <Page title={pool.symbol} isPushed accessory={<HeadPrice pool={pool} />}>
      <Scroller>
        <QuoteHead pool={pool} />
        <ChartPanel pool={pool} holding={holding} />
        <View style={layout.content}>
          <SessionLine pool={pool} />
          {otherPool && (
            <Notice
              title="You hold this token through another pool"
              detail="Its buys, sells and marks use that pool’s price, not this one’s."
              action={{
                label: 'Open',
                onPress: () => navigation.replace('Token', { pool: otherPool }),
              }}
            />
          )}
          {holding && <HoldingCard holding={holding} />}
          <FactCard title="Token">
            <FactRow label="Symbol" value={pool.symbol} />
            <FactRow label="Name" value={pool.name} />
            <PoolFacts pool={pool} />
          </FactCard>
          <OptionRow
            label="Your trades in this token"
            onPress={() => navigation.navigate('History', { token: poolRefOf(pool) })}
          />
        </View>
      </Scroller>
      <ActionBar pool={tradePool} canSell={holding !== undefined} onRetry={refresh} />
    </Page>
  );
}
