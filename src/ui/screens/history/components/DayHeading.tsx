import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTicking } from '@/hooks/useLive';
import { signedUsdText } from '@/lib/money/display';
import type { Day } from '@/lib/review/days';
import { dayText } from '@/lib/text/time';
import { styles } from '@/ui/screens/history/styles/DayHeading.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

export function DayHeading({ day: { startMs, realizedCents } }: { day: Day }): ReactNode {
  const name = useTicking((nowMs) => dayText(startMs, nowMs));
  return (
    <View testID="history-day" style={[layout.spread, styles.heading]}>
      <SectionHeading text={name} />
      {realizedCents !== null && (
        <AppText variant="value" tone={toneOf(realizedCents)} style={layout.shrink}>
          {`Realized ${signedUsdText(realizedCents)}`}
        </AppText>
      )}
    </View>
  );
}
