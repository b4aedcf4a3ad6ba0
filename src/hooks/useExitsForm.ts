import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Setback } from '@/hooks/useConfirmation';
import type { LevelProblems } from '@/lib/exits/levels';
import { EXIT_KINDS, UNEDITED, type ExitFields } from '@/lib/forms/exitsForm';

export type ExitsForm = UseFormReturn<ExitFields>;

/** It has no resolver, because a level is judged against a quote that keeps moving. */
export const useExitsForm = (): ExitsForm => useForm({ defaultValues: UNEDITED });

export const useExitFields = ({ control }: ExitsForm): ExitFields => ({
  ...UNEDITED,
  ...useWatch({ control }),
});

/** Sends the user to the first level that has a problem. Null where neither has. */
export function levelSetback(form: ExitsForm, problems: LevelProblems): Setback | null {
  const kind = EXIT_KINDS.find((each) => problems[each]);
  return kind ? { focus: () => form.setFocus(kind) } : null;
}
