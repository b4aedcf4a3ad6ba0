import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSamples } from '@/hooks/useQuote';
import { countText } from '@/lib/money/display';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/SessionLine.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Sparkline } from '@/ui/shared/components/Sparkline';
import { toneOf } from '@/ui/shared/styles/palette';

/** The sparkline of the quotes seen since launch. The first alone is a level line. */
export const SessionLine = memo(function SessionLine({ pool }: { pool: PoolRef }): ReactNode {
  const prices = useSamples(pool).map(({ priceUsd }) => Number(priceUsd));
  const [first, last] = [prices[0], prices.at(-1)];
  if (first === undefined || last === undefined) return null;
  return (
    <View
      testID="session-line"
      accessible
      role="img"
      aria-label={`This session: ${countText(prices.length, 'quote')}`}
      style={styles.block}
    >
      <View style={styles.line}>
        <Sparkline
          values={prices.length > 1 ? prices : [first, last]}
          tone={toneOf(last - first)}
        />
      </View>
      <AppText variant="tab" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
        Session
      </AppText>
    </View>
  );
});
