import * as z from 'zod/mini';

import { MIN_BUY_CENTS, PAUSE_MINUTES, RAPID_BUYS } from '@/constants/limits';
import { typedField } from '@/lib/forms/typedField';
import { briefUsdText, plainUsd } from '@/lib/money/display';
import { parseCount, parseUsd, type Typed } from '@/lib/money/typedAmount';
import { done, refused } from '@/types/outcome';
import type { Cents } from '@/types/primitives';
import type { PackRules } from '@/types/records';

function parseCap(text: string): Typed<Cents | null> {
  if (text.trim() === '') return done(null);
  const cap = parseUsd(text);
  if (!cap.ok || cap.value >= MIN_BUY_CENTS) return cap;
  return refused(
    `The cap must be at least ${briefUsdText(MIN_BUY_CENTS)}. Leave it empty for no cap.`
  );
}

const minutes = typedField((text) => parseCount(text, PAUSE_MINUTES));

export const rulesFormSchema = z.object({
  capCents: typedField(parseCap),
  lossPauseOn: z.boolean(),
  lossPauseMin: minutes,
  rapidOn: z.boolean(),
  rapidCount: typedField((text) => parseCount(text, RAPID_BUYS)),
  rapidWindowMin: minutes,
  rapidPauseMin: minutes,
});
export type RulesFields = z.input<typeof rulesFormSchema>;

export function rulesFieldsOf(rules: PackRules): RulesFields {
  return {
    capCents: rules.capCents === null ? '' : plainUsd(rules.capCents),
    lossPauseOn: rules.lossPauseOn,
    lossPauseMin: String(rules.lossPauseMin),
    rapidOn: rules.rapidOn,
    rapidCount: String(rules.rapidCount),
    rapidWindowMin: String(rules.rapidWindowMin),
    rapidPauseMin: String(rules.rapidPauseMin),
  };
}
