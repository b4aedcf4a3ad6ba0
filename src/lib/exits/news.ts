import { countText, signedUsdText } from '@/lib/money/display';
import { realizedBy } from '@/lib/exits/fills';
import { fillWords } from '@/lib/trading/fillWords';
import type { Trade } from '@/types/records';

/** One toast for all that a settlement filled. Null for nothing. */
export function fillsToast(fills: readonly Trade[]): { title: string; detail: string } | null {
  const [first, second] = fills;
  if (!second) return first ? fillWords(first) : null;
  return {
    title: `${countText(fills.length, 'exit')} filled`,
    detail: `Realized ${signedUsdText(realizedBy(fills))}. Each is in History.`,
  };
}
