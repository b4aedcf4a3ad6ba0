import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { Icon } from '@/ui/shared/components/Icon';
import { styles } from '@/ui/shared/components/styles/CheckRow.styles';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props extends Pick<TapProps, 'label' | 'testID' | 'disabled'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ checked, onChange, ...rest }: Props): ReactNode {
  return (
    <Tap
      {...rest}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} tone="page" />}
      </View>
      <AppText variant="option" style={layout.fill}>
        {rest.label}
      </AppText>
    </Tap>
  );
}
