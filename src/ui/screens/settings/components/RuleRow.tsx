import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuleInput } from '@/hooks/useRules';
import type { TypedRule } from '@/lib/discipline/ruleFields';
import { styles } from '@/ui/screens/settings/styles/RuleRow.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { INPUT_DEFAULTS, styles as field } from '@/ui/shared/components/styles/Field.styles';
import { layout } from '@/ui/shared/styles/layout';
import { typeScale } from '@/ui/shared/styles/typeScale';

export function RuleRow({ name, label }: { name: TypedRule; label: string }): ReactNode {
  const { text, summary, error, isInvalid, onChangeText, onBlur } = useRuleInput(name);
  const isCap = name === 'capCents';
  useAnnouncement(error);
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <View style={[layout.fill, !isCap && styles.nested]}>
          <AppText variant={isCap ? 'option' : 'body'} tone={isCap ? 'text' : 'muted'}>
            {label}
          </AppText>
          {isCap && (
            <AppText testID="rules-cap-summary" variant="detail" tone="mint">
              {`In force: ${summary}`}
            </AppText>
          )}
        </View>
        <TextInput
          {...INPUT_DEFAULTS}
          testID={`rules-${name}`}
          aria-label={isCap ? `${label}, in USD. Empty for none.` : label}
          aria-invalid={isInvalid}
          inputMode={isCap ? 'decimal' : 'numeric'}
          returnKeyType="done"
          placeholder={isCap ? 'USD' : undefined}
          value={text}
          onChangeText={onChangeText}
          onBlur={onBlur}
          style={[typeScale.option, field.input, styles.input, isInvalid && field.wrong]}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" tone="warning">
          {error}
        </AppText>
      )}
    </View>
  );
}
