import type { ReactNode } from 'react';

import {
  countText,
  exactPriceText,
  exactQuantityText,
  NO_FIGURE,
  signedUsdText,
  usdText,
} from '@/lib/money/display';
import { STATUS_WORDS } from '@/lib/quotes/wording';
import { exactMomentText } from '@/lib/text/time';
import type { StackProps } from '@/ui/navigation/routes';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { NoteCard } from '@/ui/shared/connected/NoteCard';
import { Page } from '@/ui/shared/components/Page';
import { PoolFacts } from '@/ui/shared/components/PoolFacts';
import { Scroller } from '@/ui/shared/components/Scroller';
import { SideTag } from '@/ui/shared/components/SideTag';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

export function TradeDetailScreen({ route }: StackProps<'Trade'>): ReactNode {
  const { trade, note, pause } = route.params.entry;
  const { realizedPnlCents, quoteAgeSec } = trade;
  const accessory = (
    <>
      <SideTag side={trade.side} />
      <SourceTag />
    </>
  );
  return (
    <Page title={trade.symbol} isPushed accessory={accessory}>
      <Scroller contentContainerStyle={layout.content}>
        <FactCard title="Fill">
          <FactRow label="Time" value={exactMomentText(trade.createdAt)} />
          <FactRow label="Quantity" value={exactQuantityText(trade.qty)} />
          <FactRow label="Effective price" value={exactPriceText(trade.effectivePriceUsd)} />
          <FactRow label="Gross" value={usdText(trade.grossCents)} />
          <FactRow label="Fee" value={usdText(trade.feeCents)} />
          <FactRow label="Net" value={usdText(trade.netCents)} />
          {realizedPnlCents !== null && (
            <FactRow
              label="Realized P&L"
              value={signedUsdText(realizedPnlCents)}
              tone={toneOf(realizedPnlCents)}
            />
          )}
          {pause && <FactRow label="Paused buying until" value={exactMomentText(pause.endsAt)} />}
        </FactCard>
        {note && <NoteCard title="Notes" note={note} />}
        <FactCard title="Quote">
          <FactRow label="Quote price" value={exactPriceText(trade.quotePriceUsd)} />
          <FactRow label="Status" value={STATUS_WORDS[trade.quoteStatus]} />
          <FactRow
            label="Age"
            value={quoteAgeSec === null ? NO_FIGURE : countText(quoteAgeSec, 'second')}
          />
          <FactRow
            label="Used last known price"
            testID="trade-last-known"
            value={trade.usedLastKnown ? 'Yes' : 'No'}
          />
          <FactRow label="Data source" value={trade.source} />
        </FactCard>
        <FactCard title="Token">
          <PoolFacts pool={trade} />
        </FactCard>
      </Scroller>
    </Page>
  );
}
