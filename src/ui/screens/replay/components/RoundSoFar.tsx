import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { signedUsdText, usdText } from '@/lib/money/display';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

/** Stands where the position would. */
export function RoundSoFar(): ReactNode {
  const { cash, realizedPnl } = useBook(({ portfolio }) => portfolio);
  return (
    <View testID="replay-so-far">
      <View style={layout.spread}>
        <AppText variant="caption" tone="muted">
          This round so far
        </AppText>
        <AppText variant="detail" tone="muted">{`Cash ${usdText(cash)}`}</AppText>
      </View>
      <AppText variant="title" tone={toneOf(realizedPnl)}>
        {signedUsdText(realizedPnl)}
      </AppText>
    </View>
  );
}
