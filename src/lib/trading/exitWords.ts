import { priceText } from '@/lib/money/display';
import type { ExitLevels, Trade } from '@/types/records';

export const EXIT_NAMES = { stop: 'Stop', target: 'Target' } as const;

/** "Stop $0.40 · Target $0.75 (50%)", or null with neither. */
export function exitsText(exits: ExitLevels | null): string | null {
  if (!exits) return null;
  const { stopPriceUsd, targetPriceUsd, targetPercent } = exits;
  const share = targetPercent === 100 ? '' : ` (${targetPercent}%)`;
  const parts = [
    stopPriceUsd && `Stop ${priceText(stopPriceUsd)}`,
    targetPriceUsd && `Target ${priceText(targetPriceUsd)}${share}`,
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

/** "Stop $0.40, filled at $0.0198 after slippage", which shows a gap. Null for a manual trade. */
export function exitFillText({ trigger, levelUsd, effectivePriceUsd }: Trade): string | null {
  if (trigger === 'manual') return null;
  const level = `${EXIT_NAMES[trigger]} ${priceText(levelUsd ?? null)}`;
  return `${level}, filled at ${priceText(effectivePriceUsd)} after slippage`;
}
