import { MIN_BUY_CENTS, PAUSE_MINUTES, RAPID_BUYS } from '@/constants/limits';
import { briefUsdText, countText, plainUsd } from '@/lib/money/display';
import { parseCount, parseUsd, type Typed } from '@/lib/money/typedAmount';
import { done, refused } from '@/types/outcome';
import type { Cents } from '@/types/primitives';
import type { PackRules } from '@/types/records';

export type RuleSwitch = 'lossPauseOn' | 'rapidOn';
export type TypedRule = Exclude<keyof PackRules, RuleSwitch>;

export interface RuleField<Value> {
  parse(text: string): Typed<Value>;
  /** What the field holds for a stored value. */
  text(value: Value): string;
  /** The value in words. */
  summary(value: Value): string;
}

const cap: RuleField<Cents | null> = {
  parse(text) {
    if (text.trim() === '') return done(null);
    const amount = parseUsd(text);
    if (!amount.ok || amount.value >= MIN_BUY_CENTS) return amount;
    return refused(
      `The cap must be at least ${briefUsdText(MIN_BUY_CENTS)}. Leave it empty for no cap.`
    );
  },
  text: (capCents) => (capCents === null ? '' : plainUsd(capCents)),
  summary: (capCents) => (capCents === null ? 'no cap' : `a cap of ${briefUsdText(capCents)}`),
};

const counted = (unit: string, range: { min: number; max: number }): RuleField<number> => ({
  parse: (text) => parseCount(text, range),
  text: String,
  summary: (count) => countText(count, unit),
});
const minutes = counted('minute', PAUSE_MINUTES);

export const RULE_FIELDS: { [Name in TypedRule]: RuleField<PackRules[Name]> } = {
  capCents: cap,
  lossPauseMin: minutes,
  rapidCount: counted('buy', RAPID_BUYS),
  rapidWindowMin: minutes,
  rapidPauseMin: minutes,
};
