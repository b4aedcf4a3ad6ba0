import { percentOfCents } from '@/lib/review/costs';
import type { Totals } from '@/lib/trading/marks';

export interface EquityChange {
  /** Null where either end lacks a price. */
  changeCents: bigint | null;
  percent: number | null;
}

export function equityChange(totals: Totals, startCents: bigint | undefined): EquityChange {
  if (startCents === undefined || totals.unpricedCount > 0)
    return { changeCents: null, percent: null };
  const changeCents = totals.equityCents - startCents;
  return { changeCents, percent: percentOfCents(changeCents, startCents) };
}
