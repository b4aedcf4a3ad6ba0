import type { ReactNode } from 'react';

import { AppText } from '@/ui/shared/components/AppText';
import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { styles } from '@/ui/shared/components/styles/OptionRow.styles';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

export function OptionRow({
  icon = 'chevron-right',
  ...rest
}: Omit<TapProps, 'children'> & { icon?: IconName }): ReactNode {
  return (
    <Tap {...rest} style={[layout.row, styles.row]}>
      <AppText variant="option" style={layout.fill}>
        {rest.label}
      </AppText>
      <Icon name={icon} size={18} tone="mint" />
    </Tap>
  );
}
