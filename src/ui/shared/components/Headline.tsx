import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/Headline.styles';
import { layout } from '@/ui/shared/styles/layout';
import type { Tone } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

interface Props {
  label: string;
  figure: string;
  tone?: Tone;
  /** Under the figure. */
  detail?: { text: string; tone: Tone };
  testID?: string;
}

/** The figure that a page is about, large and centred under its label. */
export function Headline({ label, figure, tone, detail, testID }: Props): ReactNode {
  const width = useContentWidth();
  return (
    <View style={styles.headline}>
      <AppText tone="muted" style={layout.centred}>
        {label}
      </AppText>
      <AppText
        testID={testID}
        variant="balance"
        tone={tone}
        maxFontSizeMultiplier={1}
        style={fitted(figure, width, 36)}
      >
        {figure}
      </AppText>
      {detail && (
        <AppText variant="lead" tone={detail.tone} style={styles.detail}>
          {detail.text}
        </AppText>
      )}
    </View>
  );
}
