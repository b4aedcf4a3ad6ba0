import { memo, type ReactNode } from 'react';

import { NO_FIGURE, usdText } from '@/lib/money/display';
import type { Fill, PositionSize } from '@/lib/trading/pricing';
import { FillFacts } from '@/ui/modals/trade_ticket/components/FillFacts';
import { ExitFacts } from '@/ui/shared/components/ExitFacts';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';

interface Props {
  priceUsd: string | null;
  fill: Fill | null;
  sizeAfter: PositionSize | null;
  cash: number;
  isHeld: boolean;
}

export const BuyDetails = memo(function BuyDetails(props: Props): ReactNode {
  const { priceUsd, fill, sizeAfter, cash, isHeld } = props;
  const remaining = fill && cash - fill.grossCents;
  const exitFacts = <ExitFacts size={sizeAfter} priceUsd={priceUsd} />;
  return (
    <>
      <FactCard>
        <FactRow
          label="Remaining cash"
          value={remaining === null ? NO_FIGURE : usdText(remaining)}
          tone={remaining !== null && remaining < 0 ? 'rose' : 'text'}
        />
        <FillFacts priceUsd={priceUsd} fill={fill} />
        {!isHeld && exitFacts}
      </FactCard>
      {isHeld && <FactCard title="Your position after this buy">{exitFacts}</FactCard>}
    </>
  );
});
