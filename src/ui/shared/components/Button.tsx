import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/Button.styles';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';
import { palette } from '@/ui/shared/styles/palette';

interface Props extends Omit<TapProps, 'children'> {
  kind?: 'mint' | 'rose' | 'outlined';
  busy?: boolean;
}

export function Button({
  kind = 'mint',
  busy = false,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const tone = kind === 'outlined' ? 'mint' : 'page';
  return (
    <Tap
      touch="act"
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      <AppText variant="action" tone={tone} style={[layout.shrink, layout.centred]}>
        {rest.label}
      </AppText>
    </Tap>
  );
}
