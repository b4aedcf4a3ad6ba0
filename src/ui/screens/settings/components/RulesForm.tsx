import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { rulesFieldsOf, rulesFormSchema, type RulesFields } from '@/lib/forms/rulesForm';
import { NOT_SAVED } from '@/lib/trading/refusals';
import { Button } from '@/ui/shared/components/Button';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { FormField } from '@/ui/shared/components/FormField';
import { layout } from '@/ui/shared/styles/layout';

export function RulesForm(): ReactNode {
  const { pack, toasts } = useSimulator();
  const values = useBook(({ settings }) => rulesFieldsOf(settings));
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(rulesFormSchema),
    values,
  });

  const save = handleSubmit(async (rules) => {
    const { ok } = await pack.saveRules(rules);
    if (ok) reset(rulesFieldsOf(rules));
    toasts.show(ok ? { title: 'Rules saved' } : { ...NOT_SAVED, isProblem: true });
  });
  const submit = (): void => void save();

  const field = (name: FieldPathByValue<RulesFields, string>, label: string): ReactNode => (
    <FormField
      control={control}
      name={name}
      testID={`rules-${name}`}
      label={label}
      inputMode={name === 'capCents' ? 'decimal' : 'numeric'}
      onSubmitEditing={submit}
    />
  );
  const toggle = (name: FieldPathByValue<RulesFields, boolean>, label: string): ReactNode => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <CheckRow
          testID={`rules-${name}`}
          label={label}
          checked={value}
          onChange={(checked) => {
            // A ticked box reads as switched on, so it saves at once.
            onChange(checked);
            submit();
          }}
        />
      )}
    />
  );

  return (
    <View style={layout.close}>
      {field('capCents', 'Cap for each position, in USD (empty for none)')}
      {toggle('lossPauseOn', 'Pause after a loss')}
      {field('lossPauseMin', 'Minutes to pause after a loss')}
      {toggle('rapidOn', 'Pause after rapid buying')}
      {field('rapidCount', 'Buys that count as rapid')}
      {field('rapidWindowMin', 'Within how many minutes')}
      {field('rapidPauseMin', 'Minutes to pause after rapid buying')}
      <Button
        testID="rules-save"
        label={formState.isDirty ? 'Save changes' : 'Saved'}
        disabled={!formState.isDirty}
        onPress={submit}
      />
    </View>
  );
}
