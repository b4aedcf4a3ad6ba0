import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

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
  return <Text {...rest} style={[typeScale[variant], inks[tone], style]} />;
}
