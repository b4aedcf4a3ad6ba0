import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, percentText, signedUsdText, usdText } from '@/lib/money/display';
import { markOf } from '@/lib/trading/marks';
import type { Holding } from '@/types/book';
import { styles } from '@/ui/screens/token_detail/styles/PositionResult.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

/** What the position has made or lost, large, opposite its value. */
export function PositionResult({ holding }: { holding: Holding }): ReactNode {
  const mark = markOf(holding, useKnownPrice(holding));
  const tone = toneOf(mark?.unrealizedCents);
  return (
    <View testID="position-result">
      <View style={layout.spread}>
        <AppText variant="caption" tone="muted">
          Unrealized P&L
        </AppText>
        <AppText variant="detail" tone="muted">
          {`Value ${mark ? usdText(mark.valueCents) : NO_FIGURE}`}
        </AppText>
      </View>
      <AppText variant="title" tone={tone} style={styles.result}>
        {mark ? signedUsdText(mark.unrealizedCents) : NO_FIGURE}
        {mark && (
          <AppText
            variant="lead"
            tone={tone}
          >{` (${percentText(mark.unrealizedPercent)})`}</AppText>
        )}
      </AppText>
    </View>
  );
}
