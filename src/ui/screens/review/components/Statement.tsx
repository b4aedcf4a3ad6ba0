import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/screens/review/styles/Statement.styles';
import { AppText } from '@/ui/shared/components/AppText';
import type { Tone } from '@/ui/shared/styles/palette';

interface Props {
  /** The words before the figure. */
  lead: string;
  figure?: { text: string; tone?: Tone; testID?: string };
  note?: string;
  /** The picture. */
  children?: ReactNode;
}

export function Statement({ lead, figure, note, children }: Props): ReactNode {
  return (
    <View style={styles.statement}>
      <AppText role="heading" aria-level={2} variant="price" style={styles.words}>
        {lead}
        {figure && ' '}
        {figure && (
          <AppText variant="price" tone={figure.tone} testID={figure.testID}>
            {figure.text}
          </AppText>
        )}
      </AppText>
      {children}
      {note !== undefined && <AppText tone="muted">{note}</AppText>}
    </View>
  );
}
