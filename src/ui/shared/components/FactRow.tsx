import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { GLOSSARY, type GlossaryTerm } from '@/constants/glossary';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';
import { Icon } from '@/ui/shared/components/Icon';
import { styles } from '@/ui/shared/components/styles/FactRow.styles';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';
import type { Tone } from '@/ui/shared/styles/palette';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** Makes the row open this term's explanation. */
  term?: GlossaryTerm;
  /** A small label above its value, for a strip of figures. */
  isStacked?: boolean;
  testID?: string;
}

export const FactRow = memo(function FactRow({
  label,
  value,
  tone,
  term,
  isStacked = false,
  testID,
}: Props): ReactNode {
  const [isExplaining, setExplaining] = useState(false);
  const fact = (
    <View style={isStacked ? styles.stacked : [layout.spread, styles.row]}>
      <View style={styles.label}>
        <AppText variant={isStacked ? 'caption' : 'body'} tone="muted" style={layout.shrink}>
          {label}
        </AppText>
        {term && <Icon name="info" size={12} tone="muted" />}
      </View>
      <AppText testID={testID} variant="value" tone={tone} style={!isStacked && styles.value}>
        {value}
      </AppText>
    </View>
  );
  if (!term) return fact;
  return (
    <>
      <Tap
        label={`${label}: ${value}. Explain`}
        onPress={() => setExplaining(true)}
        style={!isStacked && styles.tap}
      >
        {fact}
      </Tap>
      {isExplaining && (
        <Dialog title={GLOSSARY[term].title} onClose={() => setExplaining(false)}>
          <AppText variant="prose">{GLOSSARY[term].text}</AppText>
        </Dialog>
      )}
    </>
  );
});
