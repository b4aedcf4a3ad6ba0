import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { usdText } from '@/lib/money/display';
import { equityChange } from '@/lib/review/equityChange';
import type { Totals } from '@/lib/trading/marks';
import { ChangeLine } from '@/ui/screens/portfolio/components/ChangeLine';
import { CurvePanel } from '@/ui/screens/portfolio/components/CurvePanel';
import { styles } from '@/ui/screens/portfolio/styles/EquityPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FlashText } from '@/ui/shared/components/FlashText';
import { layout } from '@/ui/shared/styles/layout';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

/** Equity shows at once. Its curve follows a frame later, in room that is kept for it. */
export function EquityPanel({ totals }: { totals: Totals }): ReactNode {
  const { pricesAt } = useSimulator().connection.market;
  const startingCash = useBook(({ portfolio }) => portfolio.startingCash);
  const hasCurve = useBook(({ counts }) => counts.trades > 0) && pricesAt !== undefined;
  const isCurveDue = useAfterFrame(hasCurve, false);
  const width = useContentWidth();
  const { equityCents, unpricedCount } = totals;
  const equity = usdText(equityCents);
  return (
    <>
      <View style={styles.balance}>
        <AppText tone="muted">{`Total equity${unpricedCount > 0 ? ' (incomplete)' : ''}`}</AppText>
        <FlashText
          testID="portfolio-equity"
          variant="balance"
          level={Number(equityCents)}
          fadeMs={500}
          maxFontSizeMultiplier={1}
          style={[layout.centred, fitted(equity, width, 42)]}
        >
          {equity}
        </FlashText>
      </View>
      {hasCurve && isCurveDue ? (
        <CurvePanel totals={totals} />
      ) : (
        <>
          <ChangeLine
            change={equityChange(totals, BigInt(startingCash))}
            unpricedCount={unpricedCount}
          />
          {hasCurve && <View style={styles.kept} />}
        </>
      )}
    </>
  );
}
