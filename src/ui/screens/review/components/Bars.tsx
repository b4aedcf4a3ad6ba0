import type { ReactNode } from 'react';
import { View } from 'react-native';

import { signedUsdText, usdText } from '@/lib/money/display';
import { styles } from '@/ui/screens/review/styles/Bars.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';
import { fills } from '@/ui/shared/styles/tones';

export interface Bar {
  label: string;
  amountCents: bigint;
  testID?: string;
}

interface Props {
  bars: Bar[];
  /** Amounts that are neither gains nor losses, so they take no sign or colour. */
  isPlain?: boolean;
}

/** Amounts on one scale. Losses run left of zero, and gains right. */
export function Bars({ bars, isPlain = false }: Props): ReactNode {
  const amounts = bars.map(({ amountCents }) => Number(amountCents));
  const low = Math.min(0, ...amounts);
  const span = Math.max(0, ...amounts) - low || 1;
  const share = (size: number): `${number}%` => `${(100 * size) / span}%`;
  return bars.map(({ label, amountCents, testID }) => {
    const amount = Number(amountCents);
    const tone = isPlain ? 'muted' : toneOf(amount);
    const place = { marginLeft: share(Math.min(0, amount) - low), width: share(Math.abs(amount)) };
    return (
      <View key={label} style={layout.tight}>
        <View style={layout.spread}>
          <AppText tone="muted" style={layout.shrink}>
            {label}
          </AppText>
          <AppText
            variant="value"
            tone={isPlain ? 'text' : tone}
            testID={testID}
            style={styles.amount}
          >
            {isPlain ? usdText(amountCents) : signedUsdText(amountCents)}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, fills[tone], place]} />
        </View>
      </View>
    );
  });
}
