import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { rowPriceText, rowQuantityText, signedUsdText, usdText } from '@/lib/money/display';
import { momentText } from '@/lib/text/time';
import type { TradeEntry } from '@/types/book';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { SideTag } from '@/ui/shared/components/SideTag';
import { Tap } from '@/ui/shared/components/Tap';
import { toneOf } from '@/ui/shared/styles/palette';

export const TradeRow = memo(function TradeRow({ entry }: { entry: TradeEntry }): ReactNode {
  const navigation = useNavigation();
  const { trade } = entry;
  const { side, qty, effectivePriceUsd, realizedPnlCents } = trade;
  const time = momentText(trade.createdAt);
  const fee = `Fee ${usdText(trade.feeCents)}`;
  const result =
    realizedPnlCents === null
      ? `Spent ${usdText(trade.grossCents)}`
      : `Realized ${signedUsdText(realizedPnlCents)}`;
  return (
    <Tap testID="trade-row" label={null} onPress={() => navigation.navigate('Trade', { entry })}>
      <RowFrame
        pool={trade}
        tags={<SideTag side={side} />}
        figure={rowPriceText(effectivePriceUsd)}
        lines={[
          { left: `Qty ${rowQuantityText(qty)}`, right: result, tone: toneOf(realizedPnlCents) },
          { left: time, right: fee },
        ]}
      />
    </Tap>
  );
});
