import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROUND_KINDS } from '@/lib/replay/kinds';
import { styles } from '@/ui/screens/replay/styles/KindChoice.styles';
import { AppText } from '@/ui/shared/components/AppText';
import type { ChoiceProps } from '@/ui/shared/components/choice';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';
import { roundKindSchema, type RoundKind } from '@/types/market';

export function KindChoice({
  chosen,
  onChoose,
}: Pick<ChoiceProps<RoundKind>, 'chosen' | 'onChoose'>): ReactNode {
  return (
    <View role="radiogroup" aria-label="Kind of round" style={layout.close}>
      {roundKindSchema.options.map((kind) => {
        const { name, summary } = ROUND_KINDS[kind];
        const isChosen = kind === chosen;
        return (
          <Tap
            key={kind}
            testID={`replay-kind-${kind}`}
            role="radio"
            label={`${name}: ${summary}`}
            aria-checked={isChosen}
            onPress={() => onChoose(kind)}
            style={[styles.kind, isChosen && styles.chosen]}
          >
            <AppText variant="strong" tone={isChosen ? 'mint' : 'text'}>
              {name}
            </AppText>
            <AppText variant="caption" tone={isChosen ? 'text' : 'muted'}>
              {summary}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}
