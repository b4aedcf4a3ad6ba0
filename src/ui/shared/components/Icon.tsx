import Octicons from '@expo/vector-icons/Octicons';
import { memo, type ReactNode } from 'react';

import { palette, type Tone } from '@/ui/shared/styles/palette';

export type IconName = keyof typeof Octicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: Props): ReactNode {
  return <Octicons aria-hidden name={name} size={size} color={palette[tone]} />;
});
