import type { ReactNode } from 'react';

import { useMomentText } from '@/hooks/useMomentText';
import { poolRefOf } from '@/lib/market/identity';
import {
  exactPriceText,
  exactQuantityText,
  NO_FIGURE,
  roughUsdText,
  signedUsdText,
  usdText,
} from '@/lib/money/display';
import { ageSecText, STATUS_WORDS } from '@/lib/quotes/wording';
import { cashChangeOf } from '@/lib/trading/ledger';
import { symbolText } from '@/lib/text/symbol';
import { EXIT_NAMES } from '@/lib/trading/exitWords';
import type { StackProps } from '@/ui/navigation/routes';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { NoteCard } from '@/ui/shared/connected/NoteCard';
import { Headline } from '@/ui/shared/components/Headline';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { Page } from '@/ui/shared/components/Page';
import { PoolFacts } from '@/ui/shared/components/PoolFacts';
import { Scroller } from '@/ui/shared/components/Scroller';
import { SideTag } from '@/ui/shared/components/SideTag';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

export function TradeDetailScreen({ route, navigation }: StackProps<'Trade'>): ReactNode {
  const { trade, note, pause } = route.params.entry;
  const { realizedPnlCents, quoteAgeSec, trigger, levelUsd, liquidityUsd } = trade;
  const momentText = useMomentText('second');
  const openTrip = (): void =>
    navigation.navigate('Trip', { token: poolRefOf(trade), tradeId: trade.id }, { pop: true });
  const accessory = (
    <>
      <SideTag side={trade.side} />
      <SourceTag />
    </>
  );
  return (
    <Page title={symbolText(trade)} isPushed accessory={accessory}>
      <Scroller contentContainerStyle={layout.content}>
        <Headline
          label={trade.side === 'buy' ? 'Spent' : 'Received'}
          figure={usdText(Math.abs(cashChangeOf(trade)))}
          detail={
            realizedPnlCents === null
              ? undefined
              : {
                  text: `Realized P&L ${signedUsdText(realizedPnlCents)}`,
                  tone: toneOf(realizedPnlCents),
                }
          }
        />
        <OptionRow testID="trade-trip" label="See the whole round trip" onPress={openTrip} />
        <FactCard title="Fill">
          <FactRow label="Time" value={momentText(trade.createdAt)} />
          {trigger !== 'manual' && (
            <FactRow
              label={`${EXIT_NAMES[trigger]} set at`}
              value={levelUsd ? exactPriceText(levelUsd) : NO_FIGURE}
            />
          )}
          <FactRow label="Quantity" value={exactQuantityText(trade.qty)} />
          <FactRow label="Effective price" value={exactPriceText(trade.effectivePriceUsd)} />
          <FactRow label="Gross" value={usdText(trade.grossCents)} />
          <FactRow label="Fee" value={usdText(trade.feeCents)} />
          <FactRow label="Net" value={usdText(trade.netCents)} />
          {pause && (
            <FactRow
              label="Paused buying until"
              value={momentText(pause.resumesAt ?? pause.endsAt)}
            />
          )}
        </FactCard>
        {note && <NoteCard title="Notes" note={note} />}
        <FactCard title="Quote">
          <FactRow label="Quote price" value={exactPriceText(trade.quotePriceUsd)} />
          <FactRow label="Status" value={STATUS_WORDS[trade.quoteStatus]} />
          <FactRow label="Age" value={quoteAgeSec === null ? NO_FIGURE : ageSecText(quoteAgeSec)} />
          <FactRow
            label="Used last known price"
            testID="trade-last-known"
            value={trade.usedLastKnown ? 'Yes' : 'No'}
          />
          {liquidityUsd !== undefined && (
            <FactRow label="Liquidity" value={roughUsdText(liquidityUsd)} />
          )}
          <FactRow label="Data source" value={trade.source} />
        </FactCard>
        <FactCard title="Token">
          <PoolFacts pool={trade} />
        </FactCard>
      </Scroller>
    </Page>
  );
}
