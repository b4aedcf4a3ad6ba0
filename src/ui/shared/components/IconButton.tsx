import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { styles } from '@/ui/shared/components/styles/IconButton.styles';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import type { Tone } from '@/ui/shared/styles/palette';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconButton({ icon, size, tone, style, ...rest }: Props): ReactNode {
  return (
    <Tap {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Tap>
  );
}
