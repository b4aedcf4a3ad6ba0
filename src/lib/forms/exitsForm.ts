import { levelProblems, type ExitKind, type LevelProblems } from '@/lib/exits/levels';
import {
  compare,
  distance,
  fineQuotient,
  isPositive,
  minus,
  plus,
  roundedTo,
  sixDigits,
  times,
} from '@/lib/money/decimal';
import {
  parsePercent,
  parsePrice,
  splitSign,
  typedUnit,
  type Typed,
} from '@/lib/money/typedAmount';
import { done, refused } from '@/types/outcome';
import type { ExitLevels } from '@/types/records';

export type LevelUnit = 'percent' | 'price';

/** Null is a field that was never edited, which stays exactly as the position has it. */
export interface ExitFields extends Record<ExitKind, string | null> {
  unit: LevelUnit;
  targetPercent: ExitLevels['targetPercent'];
}

export interface ExitPlan {
  /** A level that cannot be read is null here. */
  levels: ExitLevels;
  problems: LevelProblems;
}

export const EXIT_KINDS = ['stop', 'target'] as const;
export const UNEDITED: ExitFields = {
  unit: 'percent',
  stop: null,
  target: null,
  targetPercent: null,
};

const SIDES = {
  stop: { move: minus, wrongSign: '+', word: 'below' },
  target: { move: plus, wrongSign: '-', word: 'above' },
};

export const levelOf = (levels: ExitLevels | null, kind: ExitKind): string | null =>
  levels?.[`${kind}PriceUsd`] ?? null;

export const isEdited = ({ stop, target, targetPercent }: ExitFields): boolean =>
  (stop ?? target ?? targetPercent) !== null;

function percentLevel(kind: ExitKind, typed: string, quoteUsd: string | null): Typed<string> {
  const { move, wrongSign, word } = SIDES[kind];
  const { sign, rest } = splitSign(typed);
  const percent = parsePercent(rest);
  if (!percent.ok) return percent;
  if (sign === wrongSign || !isPositive(percent.value)) {
    return refused(`A ${kind} must be ${word} the quote.`);
  }
  if (kind === 'stop' && compare(percent.value, '100') >= 0) {
    return refused('A stop must be less than 100% below the quote.');
  }
  if (quoteUsd === null) return refused('There is no quote to measure from.');
  return done(times(quoteUsd, move('1', times(percent.value, '0.01'))));
}

/** The price that a field names. Null for an empty one. */
function parseLevel(
  kind: ExitKind,
  typed: string,
  unit: LevelUnit,
  quoteUsd: string | null
): Typed<string | null> {
  if (typed.trim() === '') return done(null);
  const isPrice = (typedUnit(typed) ?? unit) === 'price';
  const price = isPrice ? parsePrice(typed) : percentLevel(kind, typed, quoteUsd);
  return price.ok ? done(sixDigits(price.value)) : price;
}

/** A level as it would be typed. */
export function levelInput(
  levelUsd: string | null,
  unit: LevelUnit,
  quoteUsd: string | null
): string {
  if (levelUsd === null) return '';
  if (unit === 'price') return levelUsd;
  if (quoteUsd === null) return `$${levelUsd}`;
  return roundedTo(fineQuotient(times(distance(levelUsd, quoteUsd), '100'), quoteUsd), 4, 0);
}

/** The position's exits as the fields would leave them, at this quote. */
export function exitPlan(
  fields: ExitFields,
  held: ExitLevels | null,
  quoteUsd: string | null
): ExitPlan {
  const read = (kind: ExitKind): Typed<string | null> => {
    const typed = fields[kind];
    return typed === null
      ? done(levelOf(held, kind))
      : parseLevel(kind, typed, fields.unit, quoteUsd);
  };
  const [stop, target] = [read('stop'), read('target')];
  const levels = {
    stopPriceUsd: stop.ok ? stop.value : null,
    targetPriceUsd: target.ok ? target.value : null,
    targetPercent: fields.targetPercent ?? held?.targetPercent ?? 100,
  };
  const placing = quoteUsd === null ? null : levelProblems(levels, quoteUsd);
  return {
    levels,
    problems: {
      stop: stop.ok ? placing?.stop : stop.refusal,
      target: target.ok ? placing?.target : target.refusal,
    },
  };
}

/** The levels that the fields clear, where they change nothing else. */
export function clearedOnly(fields: ExitFields, held: ExitLevels | null): ExitKind[] {
  const edited = EXIT_KINDS.filter((kind) => fields[kind] !== null);
  const setsShare = fields.target === null && fields.targetPercent !== null;
  if (setsShare || edited.some((kind) => fields[kind]?.trim())) return [];
  return edited.filter((kind) => levelOf(held, kind) !== null);
}
