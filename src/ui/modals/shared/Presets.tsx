import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/modals/shared/styles/Presets.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';

export interface Preset<Value> {
  id: string;
  text: string;
  /** What it puts into its field. */
  value: Value;
}

interface Props<Value> {
  label: string;
  presets: readonly Preset<Value>[];
  chosen: Value | null;
  isLocked: boolean;
  onChoose(value: Value): void;
}

function PresetRow<Value>({ label, presets, chosen, isLocked, onChoose }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {presets.map(({ id, text, value }) => (
        <Tap
          key={id}
          testID={id}
          role="radio"
          touch="act"
          label={text}
          aria-checked={value === chosen}
          disabled={isLocked}
          onPress={() => onChoose(value)}
          style={[styles.preset, value === chosen && styles.chosen]}
        >
          <AppText variant="chip" tone={value === chosen ? 'mint' : 'text'}>
            {text}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

export const Presets = memo(PresetRow) as typeof PresetRow;
