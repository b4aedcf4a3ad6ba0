import { useNavigation } from '@react-navigation/native';

import { useConfirmation, type Confirmation } from '@/hooks/useConfirmation';
import { levelSetback, useExitsForm, type ExitsForm } from '@/hooks/useExitsForm';
import { rootOf } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import type { ExitKind } from '@/lib/exits/levels';
import { exitPlan, type ExitPlan } from '@/lib/forms/exitsForm';
import { tokenKey } from '@/lib/market/identity';
import { exitsText } from '@/lib/trading/exitWords';
import type { Refusal } from '@/lib/trading/refusals';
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
  const simulator = useSimulator();
  const { exits, toasts } = simulator;
  const navigation = useNavigation();
  const form = useExitsForm();
  const confirmation = useConfirmation(pool);

  async function send(
    change: () => Promise<Outcome<unknown, Refusal>>,
    title: string
  ): Promise<void> {
    if (confirmation.isPending()) return;
    confirmation.begin();
    const result = await change();
    if (!result.ok) return confirmation.end({ refusal: result.refusal });
    const now = rootOf(simulator).book.positions[tokenKey(pool)]?.exits ?? null;
    toasts.show({ title, detail: exitsText(now) ?? 'This position has no stop or target.' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    confirmation,
    save(held, quoteUsd) {
      const fields = form.getValues();
      const planAt = (usd: string): ExitPlan => exitPlan(fields, held, usd);
      const setback = levelSetback(form, planAt(quoteUsd).problems);
      if (setback) return confirmation.end(setback);
      void send(() => exits.set(pool, (usd) => planAt(usd).levels), 'Exits saved');
    },
    remove(kinds) {
      const only = kinds.length === 1 ? kinds[0] : undefined;
      void send(() => exits.remove(pool, only), `Removed your ${kinds.join(' and ')}`);
    },
  };
}
