import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/TextFact.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  label: string;
  text: string;
  accessory?: ReactNode;
}

/** A fact that is shown whole, however long: an address or a note. */
export function TextFact({ label, text, accessory }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.fact]}>
      <View style={layout.fill}>
        <AppText tone="muted">{label}</AppText>
        <AppText selectable variant="value" style={styles.text}>
          {text}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}
