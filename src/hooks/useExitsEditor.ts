import { useNavigation } from '@react-navigation/native';

import { useConfirmation, type Confirmation } from '@/hooks/useConfirmation';
import { levelSetback, useExitsForm, type ExitsForm } from '@/hooks/useExitsForm';
import { useSimulator } from '@/hooks/useSimulator';
import { exitPlan, type ExitKind } from '@/lib/forms/exitsForm';
import { exitsText } from '@/lib/trading/exitWords';
import type { Refusal } from '@/lib/trading/refusals';
import type { Toast } from '@/stores/toasts';
import type { PoolRef } from '@/types/market';
import type { Outcome } from '@/types/outcome';
import type { ExitLevels } from '@/types/records';

export interface ExitsEditor {
  form: ExitsForm;
  confirmation: Confirmation;
  save(held: ExitLevels | null, quoteUsd: string): void;
  remove(kinds: ExitKind[]): void;
}

/** The way from the exits sheet to a toast or a refusal. */
export function useExitsEditor(pool: PoolRef): ExitsEditor {
  const { exits, toasts } = useSimulator();
  const navigation = useNavigation();
  const form = useExitsForm();
  const confirmation = useConfirmation(pool);

  async function send(change: Promise<Outcome<unknown, Refusal>>, toast: Toast): Promise<void> {
    confirmation.begin();
    const result = await change;
    if (!result.ok) return confirmation.end({ refusal: result.refusal });
    toasts.show(toast);
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    confirmation,
    save(held, quoteUsd) {
      const { levels, problems } = exitPlan(form.getValues(), held, quoteUsd);
      const setback = levelSetback(form, problems);
      if (setback) return confirmation.end(setback);
      const detail = exitsText(levels) ?? 'No stop and no target';
      void send(exits.set(pool, levels), { title: 'Exits saved', detail });
    },
    remove(kinds) {
      const only = kinds.length === 1 ? kinds[0] : undefined;
      void send(exits.remove(pool, only), { title: `Removed your ${kinds.join(' and ')}` });
    },
  };
}
