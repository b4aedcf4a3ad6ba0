import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEquityChange, useEquityCurve, type EquityChange } from '@/hooks/useEquityCurve';
import { useBook } from '@/hooks/useLive';
import { useAllTrips } from '@/hooks/useReview';
import { useSimulator } from '@/hooks/useSimulator';
import { countText, NO_FIGURE, percentText, signedUsdText, usdText } from '@/lib/money/display';
import type { Range } from '@/lib/review/ranges';
import type { Totals } from '@/lib/trading/marks';
import { CURVE_HEIGHT, styles } from '@/ui/screens/portfolio/styles/EquityPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { EquityLine } from '@/ui/shared/components/EquityLine';
import { FlashText } from '@/ui/shared/components/FlashText';
import { RangeBar } from '@/ui/shared/components/RangeBar';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

interface Props {
  totals: Totals;
}

function Balance({ totals, change }: Props & { change: EquityChange | undefined }): ReactNode {
  const { equityCents, unpricedCount } = totals;
  const width = useContentWidth();
  const equity = usdText(equityCents);
  const { changeCents = null, percent = null } = change ?? {};
  return (
    <View style={[layout.gutter, styles.balance]}>
      <AppText tone="muted">{`Total equity${unpricedCount > 0 ? ' (incomplete)' : ''}`}</AppText>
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
        <AppText
          testID="portfolio-change"
          variant="lead"
          tone={toneOf(changeCents)}
          style={styles.amount}
        >
          {changeCents === null
            ? NO_FIGURE
            : `${signedUsdText(changeCents)} (${percentText(percent)})`}
        </AppText>
      )}
    </View>
  );
}

/** Equity, with its change and its curve over the chosen range. */
export function EquityPanel({ totals }: Props): ReactNode {
  const { pricesAt } = useSimulator().connection.market;
  const hasTraded = useBook(({ counts }) => counts.trades > 0);
  const [chosen, setChosen] = useState<Range>('All');
  const range = hasTraded ? chosen : 'All';
  const curve = useEquityCurve(useAllTrips(), range, totals);
  const change = useEquityChange(curve, range, totals);
  return (
    <>
      <Balance totals={totals} change={change} />
      {hasTraded && pricesAt && (
        <>
          <View style={[layout.gutter, styles.curve]}>
            <WorkStatus work={curve} subject="the curve" />
            {curve.result && <EquityLine points={curve.result.points} height={CURVE_HEIGHT} />}
            {curve.result?.isComplete === false && (
              <AppText variant="caption" tone="amber">
                The curve is incomplete: some prices or trades are missing.
              </AppText>
            )}
          </View>
          <RangeBar chosen={range} onChoose={setChosen} />
        </>
      )}
    </>
  );
}
