import { memo, type ReactNode } from 'react';

import { NOTE_LENGTH } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import type { TicketForm } from '@/hooks/useTicketForm';
import { FormField } from '@/ui/shared/components/FormField';

const NOTES = [
  ['thesis', 'Thesis', 'Why are you buying?'],
  ['invalidation', 'Invalidation', 'What would show that you were wrong?'],
] as const;

interface Props {
  form: TicketForm;
  isLocked: boolean;
}

export const NoteInputs = memo(function NoteInputs({ form, isLocked }: Props): ReactNode {
  return (
    useBook(({ settings }) => settings.packOwned) &&
    NOTES.map(([name, label, placeholder]) => (
      <FormField
        key={name}
        control={form.control}
        name={name}
        testID={`ticket-${name}`}
        label={label}
        aside={`${NOTE_LENGTH.min}–${NOTE_LENGTH.max} characters`}
        placeholder={placeholder}
        readOnly={isLocked}
        multiline
      />
    ))
  );
});
