import type { ReactNode } from 'react';

import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/Tag.styles';
import type { Tone } from '@/ui/shared/styles/palette';
import { fills } from '@/ui/shared/styles/tones';

export interface TagLook {
  tone?: Tone;
  fill?: Tone;
}

export function Tag({ text, tone = 'text', fill = 'teal' }: TagLook & { text: string }): ReactNode {
  return (
    <AppText
      variant="badge"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={1.6}
      style={[styles.tag, fills[fill]]}
    >
      {text}
    </AppText>
  );
}
