import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/Tag.styles';
import { palette, type Tone } from '@/ui/shared/styles/palette';

export interface TagLook {
  tone?: Tone;
  fill?: Tone;
}

export function Tag({ text, tone = 'text', fill = 'teal' }: TagLook & { text: string }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: palette[fill] }]}>
      <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {text}
      </AppText>
    </View>
  );
}
