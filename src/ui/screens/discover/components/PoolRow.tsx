import { memo, type ReactNode } from 'react';

import type { ListedPool } from '@/lib/lists/rows';
import { percentText, rowPriceText } from '@/lib/money/display';
import { liquidityAndAge, pairSuffix } from '@/lib/text/captions';
import { PoolSparkline } from '@/ui/screens/discover/components/PoolSparkline';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { StatusTag } from '@/ui/shared/connected/QuoteBadge';
import { changeTone } from '@/ui/shared/styles/palette';

export const PoolRow = memo(function PoolRow({ pool, status }: ListedPool): ReactNode {
  const { priceUsd, change24h } = pool;
  const facts = status === 'gone' ? 'No longer in this list' : liquidityAndAge(pool, pool.pricedAt);
  return (
    <TokenTap testID="pool-row" listing={pool}>
      <RowFrame
        pool={pool}
        suffix={pairSuffix(pool)}
        tags={status !== 'RECENT' && status !== 'gone' && <StatusTag status={status} />}
        figure={rowPriceText(priceUsd)}
        lines={[{ left: facts, right: percentText(change24h), tone: changeTone(change24h) }]}
        chart={status === 'RECENT' ? <PoolSparkline pool={pool} /> : undefined}
      />
    </TokenTap>
  );
});
