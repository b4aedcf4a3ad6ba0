import type { ReactNode } from 'react';
import { View } from 'react-native';

import { signedUsdText } from '@/lib/money/display';
import type { RoundFigures } from '@/lib/replay/results';
import { styles } from '@/ui/screens/replay/styles/ResultCard.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Headline } from '@/ui/shared/components/Headline';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

interface Props extends RoundFigures {
  title: string;
  testID: string;
}

/** A result beside the two things that take no skill. */
export function ResultCard({ title, testID, resultCents, holdingCents }: Props): ReactNode {
  const others = [
    ['Holding the first buy', holdingCents],
    ['Not trading', 0],
  ] as const;
  return (
    <View style={layout.close}>
      <Headline
        testID={testID}
        label={title}
        figure={signedUsdText(resultCents)}
        tone={toneOf(resultCents)}
      />
      <View style={layout.row}>
        {others.map(([label, amountCents]) => (
          <View key={label} style={styles.other}>
            <AppText variant="caption" tone="muted" style={layout.centred}>
              {label}
            </AppText>
            <AppText variant="lead" tone={toneOf(amountCents)}>
              {signedUsdText(amountCents)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
