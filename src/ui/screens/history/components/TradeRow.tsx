import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { rowPriceText, rowQuantityText, signedUsdText, usdText } from '@/lib/money/display';
import { timeOfDayText } from '@/lib/text/time';
import { cashChangeOf } from '@/lib/trading/ledger';
import type { TradeEntry } from '@/types/book';
import { RowFrame, type RowLine } from '@/ui/shared/components/RowFrame';
import { SideTag } from '@/ui/shared/components/SideTag';
import { Tap } from '@/ui/shared/components/Tap';
import { TriggerTag } from '@/ui/shared/components/TriggerTag';
import { toneOf } from '@/ui/shared/styles/palette';

interface Props {
  entry: TradeEntry;
  /** For a list with no day headings. */
  when?: string;
}

const LAST_KNOWN: RowLine = { left: '', right: 'At the last known price', tone: 'amber' };

export const TradeRow = memo(function TradeRow({ entry, when }: Props): ReactNode {
  const navigation = useNavigation();
  const { trade } = entry;
  const { side, qty, effectivePriceUsd, realizedPnlCents } = trade;
  const open = (): void => navigation.navigate('Trade', { entry });
  return (
    <Tap testID="trade-row" label={null} onPress={open}>
      <RowFrame
        pool={trade}
        tags={
          <>
            <SideTag side={side} />
            <TriggerTag trigger={trade.trigger} />
          </>
        }
        figure={usdText(Math.abs(cashChangeOf(trade)))}
        lines={[
          {
            left: when ?? timeOfDayText(trade.createdAt),
            right: realizedPnlCents === null ? '' : `Realized ${signedUsdText(realizedPnlCents)}`,
            tone: toneOf(realizedPnlCents),
          },
          {
            left: `${rowQuantityText(qty)} at ${rowPriceText(effectivePriceUsd)}`,
            right: `Fee ${usdText(trade.feeCents)}`,
          },
          ...(trade.usedLastKnown ? [LAST_KNOWN] : []),
        ]}
      />
    </Tap>
  );
});
