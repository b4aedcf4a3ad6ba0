import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { styles } from '@/ui/screens/search/styles/QueryField.styles';
import { Icon } from '@/ui/shared/components/Icon';
import { IconButton } from '@/ui/shared/components/IconButton';
import { INPUT_DEFAULTS } from '@/ui/shared/components/styles/Field.styles';
import { typeScale } from '@/ui/shared/styles/typeScale';

export function QueryField({
  text,
  onChange,
}: {
  text: string;
  onChange(text: string): void;
}): ReactNode {
  return (
    <View style={styles.field}>
      <TextInput
        {...INPUT_DEFAULTS}
        testID="search-input"
        aria-label="Search all chains"
        placeholder="Symbol, name or address"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={onChange}
        style={[typeScale.option, styles.input]}
      />
      <View style={styles.magnifier}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {text !== '' && (
        <IconButton
          icon="x"
          tone="mint"
          label="Clear"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}
