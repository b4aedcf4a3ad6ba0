import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useHasCandles } from '@/hooks/useCandles';
import { useHolding } from '@/hooks/useHolding';
import { poolKey } from '@/lib/market/identity';
import type { Holding } from '@/types/book';
import type { Listing } from '@/types/market';
import { ChartPanel } from '@/ui/screens/token_detail/components/ChartPanel';
import { HoldingCard } from '@/ui/screens/token_detail/components/HoldingCard';
import { CollapseNotice, OtherPoolNotice } from '@/ui/screens/token_detail/components/PoolNotices';
import { PositionResult } from '@/ui/screens/token_detail/components/PositionResult';
import { StatStrip } from '@/ui/screens/token_detail/components/StatStrip';
import { TokenFacts } from '@/ui/screens/token_detail/components/TokenFacts';
import { Scroller } from '@/ui/shared/components/Scroller';
import { PositionExits } from '@/ui/shared/connected/PositionExits';
import { TripLink } from '@/ui/shared/connected/TripLink';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  pool: Listing;
  holding: Holding | undefined;
}

/** Each slice comes under the one before it, so nothing jumps. */
const Slices = memo(function Slices({ pool, holding }: Props): ReactNode {
  const hasCandles = useHasCandles();
  const hasTripLink = useAfterFrame(true, false);
  const hasDetails = useAfterFrame(hasTripLink);
  return (
    <Scroller>
      <StatStrip pool={pool} />
      <CollapseNotice pool={pool} />
      {holding && poolKey(holding) !== poolKey(pool) && <OtherPoolNotice holding={holding} />}
      {hasCandles && <ChartPanel pool={pool} />}
      <View style={layout.content}>
        <View>
          {holding && <PositionResult holding={holding} />}
          {holding && <PositionExits holding={holding} />}
          {hasTripLink && <TripLink token={pool} />}
        </View>
        {hasDetails && (
          <>
            {holding && <HoldingCard holding={holding} />}
            <TokenFacts pool={pool} />
          </>
        )}
      </View>
    </Scroller>
  );
});

/** All that scrolls. A trade's toast is drawn before the position that the trade changed. */
export function TokenBody({ pool }: { pool: Listing }): ReactNode {
  return <Slices pool={pool} holding={useAfterFrame(useHolding(pool))} />;
}
