import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { signedUsdText, usdText } from '@/lib/money/display';
import type { Totals } from '@/lib/trading/marks';
import { styles } from '@/ui/screens/portfolio/styles/BookFacts.styles';
import { FactRow } from '@/ui/shared/components/FactRow';
import { toneOf } from '@/ui/shared/styles/palette';

export function BookFacts({ totals }: { totals: Totals }): ReactNode {
  const { cash, realizedPnl } = useBook((book) => book.portfolio);
  const { positionsCents, unrealizedCents, unpricedCount } = totals;
  // A total that leaves a position out must not pass for a whole one.
  const partial = (label: string): string => (unpricedCount > 0 ? `${label} (incomplete)` : label);
  return (
    <View style={styles.facts}>
      <View style={styles.column}>
        <FactRow isStacked label="Cash" testID="portfolio-cash" value={usdText(cash)} />
        <FactRow
          isStacked
          label="Realized P&L"
          term="realized"
          testID="portfolio-realized"
          value={signedUsdText(realizedPnl)}
          tone={toneOf(realizedPnl)}
        />
      </View>
      <View style={styles.column}>
        <FactRow
          isStacked
          label={partial('Positions value')}
          testID="portfolio-positions"
          value={usdText(positionsCents)}
        />
        <FactRow
          isStacked
          label={partial('Unrealized P&L')}
          term="unrealized"
          testID="portfolio-unrealized"
          value={signedUsdText(unrealizedCents)}
          tone={toneOf(unrealizedCents)}
        />
      </View>
    </View>
  );
}
