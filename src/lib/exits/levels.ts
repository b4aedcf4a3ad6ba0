import { priceText } from '@/lib/money/display';
import { compare, usablePrice } from '@/lib/money/decimal';
import { isoOf } from '@/lib/text/time';
import type { Holding } from '@/types/book';
import type { ExitLevels, Exits } from '@/types/records';

/** What to show beside each level's field. */
export type LevelProblems = Partial<Record<'stop' | 'target', string>>;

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

/** Levels as a position stores them. Null where neither is set. */
export function exitsAt(levels: ExitLevels, nowMs: number): Exits | null {
  const { stopPriceUsd, targetPriceUsd } = levels;
  if (stopPriceUsd === null && targetPriceUsd === null) return null;
  const targetPercent = targetPriceUsd === null ? null : levels.targetPercent;
  return { stopPriceUsd, targetPriceUsd, targetPercent, placedAt: isoOf(nowMs) };
}

/** A target that has filled is spent, and the stop stays. */
export function withoutTarget(exits: Exits | null): Exits | null {
  return exits?.stopPriceUsd ? { ...exits, targetPriceUsd: null, targetPercent: null } : null;
}

/** True where a position that had exits has since been closed, or has sold to its target. */
export function wasChangedByExit(before: Holding | undefined, after: Holding | undefined): boolean {
  if (!before?.exits) return false;
  if (after?.openedAt !== before.openedAt) return true;
  const isTargetSpent = before.exits.targetPriceUsd !== null && !after.exits?.targetPriceUsd;
  return isTargetSpent && after.qty !== before.qty;
}
