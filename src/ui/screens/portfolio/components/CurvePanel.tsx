import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEquityChange, useEquityCurve } from '@/hooks/useEquityCurve';
import { useAllTrips } from '@/hooks/useReview';
import type { Range } from '@/lib/review/ranges';
import type { Totals } from '@/lib/trading/marks';
import { ChangeLine } from '@/ui/screens/portfolio/components/ChangeLine';
import { CURVE_HEIGHT, styles } from '@/ui/screens/portfolio/styles/EquityPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { EquityLine } from '@/ui/shared/components/EquityLine';
import { RangeBar } from '@/ui/shared/components/RangeBar';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';

/** Equity's change and its curve, over the chosen range. */
export function CurvePanel({ totals }: { totals: Totals }): ReactNode {
  const [range, setRange] = useState<Range>('All');
  const curve = useEquityCurve(useAllTrips(), range, totals);
  const change = useEquityChange(curve, range, totals);
  return (
    <>
      <ChangeLine change={change} unpricedCount={totals.unpricedCount} />
      <View style={styles.curve}>
        <WorkStatus work={curve} subject="the curve" />
        {curve.result && <EquityLine points={curve.result.points} height={CURVE_HEIGHT} />}
        {curve.result?.isComplete === false && (
          <AppText variant="caption" tone="amber">
            The curve is incomplete: some prices or trades are missing.
          </AppText>
        )}
      </View>
      <RangeBar chosen={range} onChoose={setRange} />
    </>
  );
}
