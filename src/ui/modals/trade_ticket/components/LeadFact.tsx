import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/modals/trade_ticket/styles/LeadFact.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';

/** The figure that the user came for. */
export function LeadFact(props: Record<'label' | 'value' | 'testID', string>): ReactNode {
  return (
    <View style={layout.spread}>
      <AppText tone="muted">{props.label}</AppText>
      <AppText testID={props.testID} variant="price" tone="mint" style={styles.value}>
        {props.value}
      </AppText>
    </View>
  );
}
