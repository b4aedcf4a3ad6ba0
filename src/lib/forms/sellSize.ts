import { compare } from '@/lib/money/decimal';
import { quantityText, rowQuantityText } from '@/lib/money/display';
import { parsePercent, parseQuantity, typedUnit, type Typed } from '@/lib/money/typedAmount';
import { plannedSell } from '@/lib/trading/ledger';
import { portionOf, type PositionSize, type SellFill } from '@/lib/trading/pricing';
import { refusalWords } from '@/lib/trading/refusals';
import { done, refused } from '@/types/outcome';

function parseShare(typed: string, heldQty: string): Typed<string> {
  const percent = parsePercent(typed);
  if (!percent.ok) return percent;
  return compare(percent.value, '100') > 0
    ? refused('You can sell 100% at most.')
    : done(portionOf(heldQty, percent.value));
}

/** A quantity, or a share such as 25%. The holding as any screen rounds it means all of it. */
export function parseSellSize(typed: string, heldQty: string): Typed<string> {
  if (typedUnit(typed) === 'percent') return parseShare(typed, heldQty);
  const qty = parseQuantity(typed);
  const isAsShown = (shown: string): boolean =>
    shown === typed.trim() || (qty.ok && shown.replaceAll(',', '') === qty.value);
  return [quantityText(heldQty), rowQuantityText(heldQty)].some(isAsShown) ? done(heldQty) : qty;
}

export interface SellPreview {
  fill: SellFill | null;
  /** What is wrong with the text, to show beside its field. */
  problem?: string;
}

export function sellPreview(
  typed: string,
  held: PositionSize,
  priceUsd: string | null
): SellPreview {
  if (typed === '') return { fill: null };
  const qty = parseSellSize(typed, held.qty);
  if (!qty.ok) return { fill: null, problem: qty.refusal };
  const plan = plannedSell(held, qty.value, priceUsd);
  if (plan.ok) return { fill: plan.value };
  const { title, aboutAmount } = refusalWords(plan.refusal);
  return { fill: null, problem: aboutAmount ? title : undefined };
}
