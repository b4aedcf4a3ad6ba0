import type { EquityPoint } from '@/types/review';

export interface Drawdown {
  fallCents: bigint;
  /** Of the peak. */
  percent: number;
  peak: EquityPoint;
  trough: EquityPoint;
}

/** The largest fall from a peak, the first point being one. Null for a curve that never falls. */
export function drawdownOf(points: readonly EquityPoint[]): Drawdown | null {
  let deepest: Drawdown | null = null;
  let peak: EquityPoint | undefined;
  for (const point of points) {
    if (!peak || point.equityCents >= peak.equityCents) peak = point;
    const fallCents = peak.equityCents - point.equityCents;
    if (fallCents <= (deepest?.fallCents ?? 0n)) continue;
    const percent = (Number(fallCents) / Number(peak.equityCents)) * 100;
    deepest = { fallCents, percent, peak, trough: point };
  }
  return deepest;
}
