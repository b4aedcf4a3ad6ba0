import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/modals/trade_ticket/styles/Presets.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';

export interface Preset {
  id: string;
  text: string;
  /** What it types into the field. */
  fill: string;
}

interface Props {
  presets: Preset[];
  typed: string;
  isLocked: boolean;
  onFill(text: string): void;
}

export function Presets({ presets, typed, isLocked, onFill }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {presets.map(({ id, text, fill }) => (
        <Tap
          key={id}
          testID={`ticket-preset-${id}`}
          touch="act"
          label={text}
          disabled={isLocked}
          onPress={() => onFill(fill)}
          style={[styles.preset, fill === typed && styles.chosen]}
        >
          <AppText variant="chip" tone={fill === typed ? 'mint' : 'text'}>
            {text}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}
