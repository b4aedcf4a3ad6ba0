import { memo, type ReactNode } from 'react';

import type { ListedPool } from '@/lib/lists/rows';
import { NO_FIGURE, percentText, roughUsdText, rowPriceText } from '@/lib/money/display';
import { pairSuffix } from '@/lib/text/captions';
import { ageText } from '@/lib/text/time';
import type { Pool } from '@/types/market';
import { PoolSparkline } from '@/ui/screens/discover/components/PoolSparkline';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { StatusTag } from '@/ui/shared/connected/QuoteBadge';
import { changeTone } from '@/ui/shared/styles/palette';

function factsOf({ createdAt, pricedAt, liquidityUsd }: Pool): string {
  const age =
    createdAt === null ? NO_FIGURE : ageText(Date.parse(pricedAt) - Date.parse(createdAt));
  return `Liq ${roughUsdText(liquidityUsd)} · Age ${age}`;
}

export const PoolRow = memo(function PoolRow({ pool, status }: ListedPool): ReactNode {
  const { priceUsd, change24h } = pool;
  const facts = status === 'gone' ? 'No longer in this list' : factsOf(pool);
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
