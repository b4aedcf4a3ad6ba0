import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTotals } from '@/hooks/useHolding';
import { useBook } from '@/hooks/useLive';
import { countText, percentText, signedUsdText, usdText } from '@/lib/money/display';
import { styles } from '@/ui/screens/portfolio/styles/EquityPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { FlashText } from '@/ui/shared/components/FlashText';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

export function EquityPanel(): ReactNode {
  const { cash, startingCash, realizedPnl } = useBook((book) => book.portfolio);
  const { equityCents, positionsCents, unrealizedCents, unpricedCount } = useTotals();
  const width = useContentWidth();
  const equity = usdText(equityCents);
  const changeCents = equityCents - BigInt(startingCash);
  // A total that leaves a position out must not pass for a whole one.
  const partial = (label: string): string => (unpricedCount > 0 ? `${label} (incomplete)` : label);

  return (
    <>
      <View style={styles.balance}>
        <AppText tone="muted">{partial('Total equity')}</AppText>
        <FlashText
          testID="portfolio-equity"
          variant="balance"
          level={Number(equityCents)}
          fadeMs={500}
          maxFontSizeMultiplier={1}
          style={[styles.amount, fitted(equity, width, 42)]}
        >
          {equity}
        </FlashText>
        {unpricedCount > 0 ? (
          <AppText tone="amber" style={layout.centred}>
            Leaves out {countText(unpricedCount, 'position')} with no price
          </AppText>
        ) : (
          <AppText variant="lead" tone={toneOf(changeCents)} style={styles.amount}>
            {`${signedUsdText(changeCents)} (${percentText((Number(changeCents) / startingCash) * 100)})`}
          </AppText>
        )}
      </View>
      <FactCard>
        <FactRow label="Cash" testID="portfolio-cash" value={usdText(cash)} />
        <FactRow
          label="Realized P&L"
          term="realized"
          testID="portfolio-realized"
          value={signedUsdText(realizedPnl)}
          tone={toneOf(realizedPnl)}
        />
        <FactRow
          label={partial('Positions value')}
          testID="portfolio-positions"
          value={usdText(positionsCents)}
        />
        <FactRow
          label={partial('Unrealized P&L')}
          term="unrealized"
          testID="portfolio-unrealized"
          value={signedUsdText(unrealizedCents)}
          tone={toneOf(unrealizedCents)}
        />
      </FactCard>
    </>
  );
}
