import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { unfolded } from '@/lib/money/display';
import type { Tone } from '@/ui/shared/styles/palette';
import { inks } from '@/ui/shared/styles/tones';
import { typeScale, type TypeVariant } from '@/ui/shared/styles/typeScale';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: AppTextProps): ReactNode {
  const spelled = typeof rest.children === 'string' ? unfolded(rest.children) : undefined;
  return <Text aria-label={spelled} {...rest} style={[typeScale[variant], inks[tone], style]} />;
}
