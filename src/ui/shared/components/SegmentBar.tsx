import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import type { ChoiceProps } from '@/ui/shared/components/choice';
import { SlidingLine } from '@/ui/shared/components/SlidingLine';
import { styles } from '@/ui/shared/components/styles/SegmentBar.styles';
import { Tap } from '@/ui/shared/components/Tap';

export function SegmentBar<Key extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChoiceProps<Key>): ReactNode {
  const index = options.findIndex(({ key }) => key === chosen);
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(({ key, text, testID }) => (
        <Tap
          key={key}
          testID={testID}
          role="tab"
          touch="commit"
          label={text}
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={styles.segment}
        >
          <AppText
            variant={key === chosen ? 'chip' : 'value'}
            tone={key === chosen ? 'text' : 'muted'}
          >
            {text}
          </AppText>
        </Tap>
      ))}
      <SlidingLine
        index={index}
        count={options.length}
        durationMs={140}
        edge="bottom"
        lineStyle={styles.line}
      />
    </View>
  );
}
