import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '@/ui/shared/components/Field';

interface Props<Fields extends FieldValues, Values> extends FieldProps {
  control: Control<Fields, unknown, Values>;
  name: FieldPathByValue<Fields, string>;
}

export function FormField<Fields extends FieldValues, Values>({
  control,
  name,
  ...rest
}: Props<Fields, Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <Field
          {...rest}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error?.message ?? rest.error}
        />
      )}
    />
  );
}
