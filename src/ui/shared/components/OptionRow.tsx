import type { ReactNode } from 'react';

import { AppText } from '@/ui/shared/components/AppText';
import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { styles } from '@/ui/shared/components/styles/OptionRow.styles';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

export function OptionRow({
  icon = 'chevron-right',
  isDestructive = false,
  ...rest
}: Omit<TapProps, 'children'> & { icon?: IconName; isDestructive?: boolean }): ReactNode {
  return (
    <Tap {...rest} style={[layout.row, styles.row]}>
      <AppText variant="option" tone={isDestructive ? 'rose' : 'text'} style={layout.fill}>
        {rest.label}
      </AppText>
      <Icon name={icon} size={18} tone={isDestructive ? 'rose' : 'mint'} />
    </Tap>
  );
}
