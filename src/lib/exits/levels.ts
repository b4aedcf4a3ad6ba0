import { priceText } from '@/lib/money/display';
import { compare, usablePrice } from '@/lib/money/decimal';
import { isoOf } from '@/lib/text/time';
import type { Holding } from '@/types/book';
import { done, refused, type Outcome } from '@/types/outcome';
import type { ExitLevels, Exits } from '@/types/records';

export type ExitKind = 'stop' | 'target';

/** What to show beside each level's field. */
export type LevelProblems = Partial<Record<ExitKind, string>>;

/** Levels, or how to work them out from the quote at which they are placed. */
export type LevelsOrder = ExitLevels | ((quotePriceUsd: string) => ExitLevels);

const OUT_OF_RANGE = 'No quote can reach that price.';

function stopProblem({ stopPriceUsd }: ExitLevels, quotePriceUsd: string): string | undefined {
  if (stopPriceUsd === null) return undefined;
  if (usablePrice(stopPriceUsd) === null) return OUT_OF_RANGE;
  if (compare(stopPriceUsd, quotePriceUsd) < 0) return undefined;
  return `A stop must be below the quote, ${priceText(quotePriceUsd)}.`;
}

function targetProblem(levels: ExitLevels, quotePriceUsd: string): string | undefined {
  const { targetPriceUsd, targetPercent } = levels;
  if (targetPriceUsd === null) return undefined;
  if (usablePrice(targetPriceUsd) === null) return OUT_OF_RANGE;
  if (targetPercent === null) return 'Choose how much the target sells.';
  if (compare(targetPriceUsd, quotePriceUsd) > 0) return undefined;
  return `A target must be above the quote, ${priceText(quotePriceUsd)}.`;
}

/** Null where both levels can be set at this quote. */
export function levelProblems(levels: ExitLevels, quotePriceUsd: string): LevelProblems | null {
  const stop = stopProblem(levels, quotePriceUsd);
  const target = targetProblem(levels, quotePriceUsd);
  return stop || target ? { stop, target } : null;
}

const unlessEmpty = (exits: Exits): Exits | null =>
  exits.stopPriceUsd === null && exits.targetPriceUsd === null ? null : exits;

/** The exits that a position stores for an order. Null where it sets neither level. */
export function placedExits(
  order: LevelsOrder,
  quotePriceUsd: string,
  nowMs: number
): Outcome<Exits | null, { reason: 'levels'; problems: LevelProblems }> {
  const levels = typeof order === 'function' ? order(quotePriceUsd) : order;
  const problems = levelProblems(levels, quotePriceUsd);
  if (problems) return refused({ reason: 'levels', problems });
  const { stopPriceUsd, targetPriceUsd } = levels;
  const targetPercent = targetPriceUsd === null ? null : levels.targetPercent;
  return done(unlessEmpty({ stopPriceUsd, targetPriceUsd, targetPercent, placedAt: isoOf(nowMs) }));
}

/** The other level stays, and still counts from when it was placed. */
export function withoutLevel(exits: Exits | null, kind: ExitKind): Exits | null {
  const cleared =
    kind === 'stop' ? { stopPriceUsd: null } : { targetPriceUsd: null, targetPercent: null };
  return exits && unlessEmpty({ ...exits, ...cleared });
}

/** True where a position that had exits has since been closed, or has sold to its target. */
export function wasChangedByExit(before: Holding | undefined, after: Holding | undefined): boolean {
  if (!before?.exits) return false;
  if (after?.openedAt !== before.openedAt) return true;
  const isTargetSpent = before.exits.targetPriceUsd !== null && !after.exits?.targetPriceUsd;
  return isTargetSpent && after.qty !== before.qty;
}
