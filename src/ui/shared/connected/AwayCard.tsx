import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { useMomentText } from '@/hooks/useMomentText';
import { useSimulator } from '@/hooks/useSimulator';
import { poolRefOf } from '@/lib/market/identity';
import { countText, signedUsdText } from '@/lib/money/display';
import { shortSymbolText } from '@/lib/text/symbol';
import { exitFillText } from '@/lib/trading/exitWords';
import { NOT_SAVED } from '@/lib/trading/refusals';
import type { Trade } from '@/types/records';
import { AppText } from '@/ui/shared/components/AppText';
import { IconButton } from '@/ui/shared/components/IconButton';
import { Scroller } from '@/ui/shared/components/Scroller';
import { Tap } from '@/ui/shared/components/Tap';
import { styles } from '@/ui/shared/connected/styles/AwayCard.styles';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

const FIRST_ROWS = 3;

function FillRow({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const momentText = useMomentText();
  return (
    <Tap
      testID="away-row"
      label={null}
      onPress={() => navigation.navigate('Trip', { token: poolRefOf(trade), tradeId: trade.id })}
      style={styles.row}
    >
      <View style={layout.spread}>
        <AppText variant="chip" style={layout.shrink}>
          {shortSymbolText(trade)}{' '}
          <AppText variant="caption" tone="muted">
            {momentText(trade.createdAt)}
          </AppText>
        </AppText>
        <AppText variant="strong" tone={toneOf(trade.realizedPnlCents)}>
          {signedUsdText(trade.realizedPnlCents ?? 0)}
        </AppText>
      </View>
      <AppText variant="detail" tone="muted">
        {exitFillText(trade)}
      </AppText>
    </Tap>
  );
}

/** The exits that filled unseen, newest first, until it is dismissed. */
export function AwayCard(): ReactNode {
  const { exits, toasts } = useSimulator();
  const navigation = useNavigation();
  const away = useBook((book) => book.away);
  const [isWhole, setWhole] = useState(false);
  if (!away) return null;
  const trades = away.trades.slice(isWhole ? 0 : -FIRST_ROWS).reverse();
  const moreText = `${away.count - trades.length} more${isWhole ? ' in History' : ''}`;

  async function dismiss(): Promise<void> {
    if (!(await exits.dismissAway()).ok) toasts.show({ ...NOT_SAVED, isProblem: true });
  }

  return (
    <View testID="away-card" style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" aria-level={2} variant="strong">
            While you were away
          </AppText>
          {away.count > 1 && (
            <AppText variant="detail" tone="muted">
              {`${countText(away.count, 'exit')} realized ${signedUsdText(away.realizedPnlCents)}`}
            </AppText>
          )}
        </View>
        <IconButton testID="away-dismiss" icon="x" label="Dismiss" onPress={() => void dismiss()} />
      </View>
      <Scroller nestedScrollEnabled style={styles.rows}>
        {trades.map((trade) => (
          <FillRow key={trade.id} trade={trade} />
        ))}
        {away.count > trades.length && (
          <Tap
            label={moreText}
            onPress={() => (isWhole ? navigation.navigate('History') : setWhole(true))}
            style={styles.row}
          >
            <AppText variant="chip" tone="mint">
              {moreText}
            </AppText>
          </Tap>
        )}
      </Scroller>
    </View>
  );
}
