import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEquityChange, useEquityCurve } from '@/hooks/useEquityCurve';
import { useTotals } from '@/hooks/useHolding';
import { useBook } from '@/hooks/useLive';
import type { Work } from '@/hooks/useReviewWork';
import { useSimulator } from '@/hooks/useSimulator';
import type { Range, RangeTotals } from '@/lib/review/ranges';
import type { AllTrips } from '@/stores/review';
import { AgeStatement, StopStatement } from '@/ui/screens/review/components/Breakdowns';
import { CostsStatement } from '@/ui/screens/review/components/CostsStatement';
import { DrawdownStatement } from '@/ui/screens/review/components/DrawdownStatement';
import { LuckStatement } from '@/ui/screens/review/components/LuckStatement';
import { ResultStatement } from '@/ui/screens/review/components/ResultStatement';
import { Statement } from '@/ui/screens/review/components/Statement';
import { styles } from '@/ui/screens/review/styles/Statements.styles';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { Notice } from '@/ui/shared/components/Notice';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { layout } from '@/ui/shared/styles/layout';

const PERIODS: Record<Range, string> = {
  '24h': 'Over 24 hours',
  '7d': 'Over 7 days',
  '30d': 'Over 30 days',
  All: 'Since you started',
};

interface Props {
  range: Range;
  all: Work<AllTrips>;
  totals: RangeTotals | undefined;
}

export function Statements({ range, all, totals }: Props): ReactNode {
  const { pricesAt } = useSimulator().connection.market;
  const { realizedPnl } = useBook(({ portfolio }) => portfolio);
  const isClockChanged = useBook(({ clockChanges }) => clockChanges > 0);
  const marked = useTotals();
  const curve = useEquityCurve(all, range, marked, { withSwings: true });
  const changeCents = useEquityChange(curve, range, marked)?.changeCents;
  const damagedPages = all.result?.damagedPages ?? 0;
  // The book has the whole record's result, so that needs no history.
  const realizedCents = range === 'All' ? BigInt(realizedPnl) : totals?.realizedCents;
  return (
    <View style={layout.gutter}>
      {(isClockChanged || damagedPages > 0) && (
        <View style={styles.notices}>
          <DamageNotice pages={damagedPages} />
          {isClockChanged && (
            <Notice
              kind="caution"
              title="The clock was changed"
              detail="This device’s time was set back during this record, so some trades may have been made knowing later prices."
            />
          )}
        </View>
      )}
      {realizedCents !== undefined && (
        <ResultStatement
          period={PERIODS[range]}
          realizedCents={realizedCents}
          changeCents={changeCents}
          isWholeRecord={range === 'All'}
        />
      )}
      <WorkStatus work={all} subject="your trips" />
      {totals && (
        <>
          <CostsStatement
            totals={totals}
            changeCents={changeCents}
            isIncomplete={damagedPages > 0}
          />
          {pricesAt && <DrawdownStatement curve={curve} />}
          {totals.closed.length > 0 && (
            <>
              <AgeStatement closed={totals.closed} />
              <StopStatement closed={totals.closed} />
            </>
          )}
          <LuckStatement closed={totals.closed} />
          <Statement
            lead="Sample prices have no pattern to find"
            note="Size, costs and exits are what you control."
          />
          <View style={styles.heading}>
            <SectionHeading text="Closed round trips" />
          </View>
        </>
      )}
    </View>
  );
}
