import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import type { ChoiceProps } from '@/ui/shared/components/choice';
import { styles } from '@/ui/shared/components/styles/ChipRow.styles';
import { Tap } from '@/ui/shared/components/Tap';

export function ChipRow<Key extends string>({
  label,
  options,
  chosen,
  onChoose,
  isTight = false,
}: ChoiceProps<Key> & { isTight?: boolean }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={[styles.row, isTight && styles.tightRow]}
        data={options}
        renderItem={({ item: { key, text, testID } }) => (
          <Tap
            testID={testID}
            role="radio"
            label={text}
            aria-checked={key === chosen}
            onPress={() => onChoose(key)}
          >
            <View
              style={[styles.chip, isTight && styles.tightChip, key === chosen && styles.chosen]}
            >
              <AppText variant="chip" tone={key === chosen ? 'page' : 'muted'}>
                {text}
              </AppText>
            </View>
          </Tap>
        )}
      />
    </View>
  );
}
