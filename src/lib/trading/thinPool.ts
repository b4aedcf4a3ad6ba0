import { cents } from '@/lib/money/cents';
import type { Cents } from '@/types/primitives';

const THIN_SHORTFALL_PERCENT = 5;

/**
 * About what a constant-product pool would give for an order of this gross value. Null where that
 * is within 5% of the value, or where the liquidity is unknown.
 */
export function thinPoolCents(
  grossCents: number,
  liquidityUsd: number | null | undefined
): Cents | null {
  if (typeof liquidityUsd !== 'number' || grossCents <= 0) return null;
  const sideCents = (Math.max(0, liquidityUsd) * 100) / 2;
  const isThin = grossCents * 100 >= (sideCents + grossCents) * THIN_SHORTFALL_PERCENT;
  return isThin ? cents(Math.round((grossCents * sideCents) / (sideCents + grossCents))) : null;
}
