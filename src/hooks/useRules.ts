import { useState } from 'react';

import { useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { RULE_FIELDS, type TypedRule } from '@/lib/discipline/ruleFields';
import { NOT_SAVED } from '@/lib/trading/refusals';
import type { PackRules } from '@/types/records';

/** A rule as it is stored, and the one way to change it. */
export function useRule<Name extends keyof PackRules>(
  name: Name
): [PackRules[Name], (value: PackRules[Name]) => Promise<void>] {
  const { pack, toasts } = useSimulator();
  const stored = useBook(({ settings }): PackRules[Name] => settings[name]);
  async function save(value: PackRules[Name]): Promise<void> {
    const { ok } = await pack.saveRules({ [name]: value });
    if (!ok) toasts.show({ ...NOT_SAVED, isProblem: true });
  }
  return [stored, save];
}

interface Draft<Value> {
  text: string;
  /** What the rule was when the typing began. */
  before: Value;
  /** What this text puts in force. */
  value: Value;
}

export interface RuleInput {
  text: string;
  /** The stored rule, in words. */
  summary: string;
  /** Outlasts the text that caused it, until the next keystroke. */
  error?: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

/**
 * Saves each keystroke. Text that is no rule puts back the one from before the typing, so that
 * "2000" minutes does not leave 200 in force, and gives way to it when the field is left.
 */
export function useRuleInput<Name extends TypedRule>(name: Name): RuleInput {
  const field = RULE_FIELDS[name];
  const [stored, save] = useRule(name);
  const [typed, setTyped] = useState<Draft<PackRules[Name]> | null>(null);
  const [savesLeft, setSavesLeft] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  // A failed save, or a change from elsewhere, ends the draft.
  const draft = typed && (savesLeft > 0 || typed.value === stored) ? typed : null;
  const shown = draft ? draft.text : field.text(stored);
  const summary = field.summary(draft ? draft.value : stored);

  return {
    text: shown,
    summary,
    isInvalid: !field.parse(shown).ok,
    error: problem === null ? undefined : `${problem} It stays at ${summary}.`,
    onChangeText(text) {
      const parsed = field.parse(text);
      const before = draft ? draft.before : stored;
      const value = parsed.ok ? parsed.value : before;
      setTyped({ text, before, value });
      setProblem(parsed.ok ? null : parsed.refusal);
      setSavesLeft((left) => left + 1);
      void save(value).then(() => setSavesLeft((left) => left - 1));
    },
    onBlur: () =>
      setTyped(draft && { ...draft, text: field.text(draft.value), before: draft.value }),
  };
}
