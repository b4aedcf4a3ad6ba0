import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NO_FIGURE, percentText, signedUsdText } from '@/lib/money/display';
import { percentOfCents } from '@/lib/review/costs';
import { styles } from '@/ui/screens/trip/styles/TripResult.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { toneOf } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

interface Props {
  label: string;
  /** Null where it is not known. */
  resultCents: bigint | null;
  spentCents: bigint;
  children?: ReactNode;
}

export function TripResult({ label, resultCents, spentCents, children }: Props): ReactNode {
  const width = useContentWidth();
  const result = resultCents === null ? NO_FIGURE : signedUsdText(resultCents);
  const tone = toneOf(resultCents);
  return (
    <View style={styles.result}>
      <AppText tone="muted">{label}</AppText>
      <AppText
        testID="trip-result"
        variant="balance"
        tone={tone}
        maxFontSizeMultiplier={1}
        style={fitted(result, width, 42)}
      >
        {result}
      </AppText>
      {resultCents !== null && (
        <AppText variant="lead" tone={tone}>
          {percentText(percentOfCents(resultCents, spentCents))}
        </AppText>
      )}
      {children}
    </View>
  );
}
