import type { ReactNode } from 'react';
import { View } from 'react-native';

import { signedUsdText } from '@/lib/money/display';
import { spreadOf, type Luck } from '@/lib/review/luck';
import { styles } from '@/ui/screens/review/styles/LuckSpread.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';

const COLUMNS = 31;

/** How many pickers ended at each result, with a line at the user's. */
export function LuckSpread({ luck }: { luck: Luck }): ReactNode {
  const { counts, lowCents, highCents, place } = spreadOf(luck, COLUMNS);
  const most = Math.max(...counts);
  const yours = `You ${signedUsdText(luck.resultCents)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`The spread of the pickers’ results. ${yours}.`}
      style={layout.tight}
    >
      <View style={styles.caption}>
        <View style={{ flex: place }} />
        <AppText variant="value" style={layout.shrink}>
          {yours}
        </AppText>
        <View style={{ flex: 1 - place }} />
      </View>
      <View style={styles.columns}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.column,
              count > 0 && styles.seen,
              { height: `${(100 * count) / most}%` },
            ]}
          />
        ))}
        <View style={[styles.marker, { left: `${100 * place}%` }]} />
      </View>
      <View style={layout.spread}>
        <AppText variant="detail" tone="muted">
          {signedUsdText(lowCents)}
        </AppText>
        <AppText variant="detail" tone="muted">
          {signedUsdText(highCents)}
        </AppText>
      </View>
    </View>
  );
}
