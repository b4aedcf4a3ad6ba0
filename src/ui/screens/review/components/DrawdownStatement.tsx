import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LiveCurve } from '@/hooks/useEquityCurve';
import { useMomentText } from '@/hooks/useMomentText';
import type { Work } from '@/hooks/useReviewWork';
import { shareText, usdText } from '@/lib/money/display';
import { drawdownOf, type Drawdown } from '@/lib/review/drawdown';
import { Statement } from '@/ui/screens/review/components/Statement';
import { AppText } from '@/ui/shared/components/AppText';
import { EquityLine } from '@/ui/shared/components/EquityLine';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { layout } from '@/ui/shared/styles/layout';

const HEIGHT = 110;

const fallText = ({ peak, trough, percent }: Drawdown): string =>
  `Equity fell ${shareText(percent)} from a peak of ${usdText(peak.equityCents)} to ${usdText(trough.equityCents)}.`;

export function DrawdownStatement({ curve }: { curve: Work<LiveCurve> }): ReactNode {
  const momentText = useMomentText();
  const { points, isComplete } = curve.result ?? {};
  const fall = useMemo(() => drawdownOf(points ?? []), [points]);
  if (!points) {
    return (
      <Statement lead="Your deepest drawdown">
        <WorkStatus work={curve} subject="the drawdown" />
      </Statement>
    );
  }
  const notes = [
    fall && fallText(fall),
    !isComplete && 'This is incomplete: some prices or trades are missing.',
  ];
  const withoutFall = isComplete ? 'Your equity has not fallen' : 'Your deepest drawdown';
  return (
    <Statement
      lead={fall ? 'Your deepest drawdown was' : withoutFall}
      figure={
        fall
          ? { text: usdText(fall.fallCents), tone: 'rose', testID: 'review-drawdown' }
          : undefined
      }
      note={notes.filter(Boolean).join(' ') || undefined}
    >
      {points[0] && (
        <View style={layout.tight}>
          <EquityLine points={points} height={HEIGHT} fall={fall} />
          <View style={layout.spread}>
            <AppText variant="caption" tone="muted">
              {momentText(points[0].atMs)}
            </AppText>
            <AppText variant="caption" tone="muted">
              Now
            </AppText>
          </View>
        </View>
      )}
    </Statement>
  );
}
