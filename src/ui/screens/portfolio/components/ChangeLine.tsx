import type { ReactNode } from 'react';

import { countText, NO_FIGURE, percentText, signedUsdText } from '@/lib/money/display';
import type { EquityChange } from '@/lib/review/equityChange';
import { styles } from '@/ui/screens/portfolio/styles/EquityPanel.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { toneOf } from '@/ui/shared/styles/palette';

interface Props {
  change: EquityChange | undefined;
  unpricedCount: number;
}

export function ChangeLine({ change, unpricedCount }: Props): ReactNode {
  const { changeCents = null, percent = null } = change ?? {};
  if (unpricedCount > 0) {
    return (
      <AppText tone="amber" style={styles.change}>
        Leaves out {countText(unpricedCount, 'position')} with no price
      </AppText>
    );
  }
  return (
    <AppText
      testID="portfolio-change"
      variant="lead"
      tone={toneOf(changeCents)}
      style={styles.change}
    >
      {changeCents === null ? NO_FIGURE : `${signedUsdText(changeCents)} (${percentText(percent)})`}
    </AppText>
  );
}
