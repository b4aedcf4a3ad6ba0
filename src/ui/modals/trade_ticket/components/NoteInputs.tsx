import { memo, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { NOTE_LENGTH } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import type { TicketForm } from '@/hooks/useTicketForm';
import type { NoteText } from '@/types/records';
import { FormField } from '@/ui/shared/components/FormField';

const NOTES = [
  ['thesis', 'Thesis', 'Why are you buying?'],
  ['invalidation', 'Invalidation', 'What would show that you were wrong?'],
] as const;

interface Props {
  form: TicketForm;
  isLocked: boolean;
  onReveal(y: number): void;
}

export const NoteInputs = memo(function NoteInputs({ form, isLocked, onReveal }: Props): ReactNode {
  const heights = useRef({ thesis: 0, invalidation: 0 });

  // A field grows when its message appears. Focus alone would leave that message below the fold.
  function revealMessage(name: keyof NoteText, { nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    const [firstWrong] = NOTES.find(([each]) => form.getFieldState(each).invalid) ?? [];
    if (name === firstWrong && height > heights.current[name]) onReveal(y);
    heights.current[name] = height;
  }

  return (
    useBook(({ settings }) => settings.packOwned) &&
    NOTES.map(([name, label, placeholder]) => (
      <View key={name} onLayout={(event) => revealMessage(name, event)}>
        <FormField
          control={form.control}
          name={name}
          testID={`ticket-${name}`}
          label={label}
          aside={`${NOTE_LENGTH.min}–${NOTE_LENGTH.max} characters`}
          placeholder={placeholder}
          readOnly={isLocked}
          multiline
        />
      </View>
    ))
  );
});
