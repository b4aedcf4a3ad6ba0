import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '@/ui/shared/components/AppText';
import { INPUT_DEFAULTS, styles } from '@/ui/shared/components/styles/Field.styles';
import { layout } from '@/ui/shared/styles/layout';
import { typeScale } from '@/ui/shared/styles/typeScale';

export interface FieldProps extends TextInputProps {
  label: string;
  /** In mint, opposite the label. */
  aside?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, aside, error, ...rest }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={layout.tight}>
      <View style={layout.spread}>
        <AppText variant="caption" tone="muted" style={layout.shrink}>
          {label}
        </AppText>
        {aside !== undefined && (
          <AppText variant="detail" tone="mint" style={layout.shrink}>
            {aside}
          </AppText>
        )}
      </View>
      <TextInput
        {...INPUT_DEFAULTS}
        // iOS scrolls a multiline field clear of the keyboard only if the field itself cannot scroll.
        scrollEnabled={rest.multiline ? false : undefined}
        {...rest}
        aria-label={label}
        aria-invalid={error !== undefined}
        style={[
          typeScale.option,
          styles.input,
          rest.multiline && styles.tall,
          error !== undefined && styles.wrong,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" tone="warning">
          {error}
        </AppText>
      )}
    </View>
  );
}
