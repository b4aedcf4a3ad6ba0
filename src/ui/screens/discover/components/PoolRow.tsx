import { memo, type ReactNode } from 'react';

import type { ListedPool } from '@/hooks/usePoolList';
import { NO_FIGURE, percentText, roughUsdText, rowPriceText } from '@/lib/money/display';
import { ageText } from '@/lib/text/time';
import { StatusTag } from '@/ui/shared/connected/QuoteBadge';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { toneOf } from '@/ui/shared/styles/palette';

export const PoolRow = memo(function PoolRow({ pool, status }: ListedPool): ReactNode {
  const { priceUsd, change24h, createdAt, pricedAt } = pool;
  const age =
    createdAt === null ? NO_FIGURE : ageText(Date.parse(pricedAt) - Date.parse(createdAt));
  const liquidity = roughUsdText(pool.liquidityUsd);
  const change = percentText(change24h);
  return (
    <TokenTap testID="pool-row" listing={pool}>
      <RowFrame
        pool={pool}
        suffix={` / ${pool.pairedWith}`}
        tags={status !== 'RECENT' && <StatusTag status={status} />}
        figure={rowPriceText(priceUsd)}
        lines={[{ left: `Liq ${liquidity} · Age ${age}`, right: change, tone: toneOf(change24h) }]}
      />
    </TokenTap>
  );
});
