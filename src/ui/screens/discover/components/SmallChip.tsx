import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/screens/discover/styles/ListBar.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';

interface Props extends Omit<TapProps, 'children'> {
  text: string;
  isLit: boolean;
}

export function SmallChip({ text, isLit, ...rest }: Props): ReactNode {
  return (
    <Tap {...rest}>
      <View style={[styles.chip, isLit && styles.lit]}>
        <AppText variant="tab" tone={isLit ? 'mint' : 'muted'} style={styles.chipText}>
          {text}
        </AppText>
      </View>
    </Tap>
  );
}
