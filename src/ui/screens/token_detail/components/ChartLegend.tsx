import type { ReactNode } from 'react';
import { View } from 'react-native';

import { momentText } from '@/lib/text/time';
import { styles } from '@/ui/screens/token_detail/styles/ChartLegend.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { layout } from '@/ui/shared/styles/layout';
import type { Tone } from '@/ui/shared/styles/palette';

interface Props {
  fromMs: number;
  hasTrades: boolean;
  hasAverage: boolean;
}

function Key({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactNode {
  return (
    <View style={styles.key}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone="muted">
        {text}
      </AppText>
    </View>
  );
}

export function ChartLegend({ fromMs, hasTrades, hasAverage }: Props): ReactNode {
  return (
    <View style={layout.spread}>
      <AppText variant="detail" tone="muted">
        {momentText(fromMs)}
      </AppText>
      <View style={layout.spread}>
        {hasTrades && <Key icon="triangle-up" tone="mint" text="Buy" />}
        {hasTrades && <Key icon="triangle-down" tone="rose" text="Sell" />}
        {hasAverage && <Key icon="dash" tone="muted" text="Avg" />}
      </View>
    </View>
  );
}
