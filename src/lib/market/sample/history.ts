import { feedMomentMs } from '@/lib/market/sample/feeds';
import { priceAt } from '@/lib/market/sample/prices';
import { TICK_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import type { PricePoint } from '@/types/market';

const { ceil, floor, max } = Math;

const MAX_STEPS = 118;

/** Steps come from a fixed ladder, so a span that slides or grows keeps the same grid. */
function stepMsFor(spanMs: number): number {
  let stepMs = TICK_MS;
  while (stepMs * MAX_STEPS < spanMs) stepMs = ceil(stepMs * 1.15);
  return stepMs;
}

/**
 * The two ends of the span, and the points of an absolute grid between them. Moments at which the
 * feed was down are left out, so a chart never shows a price that the quotes withheld.
 */
export function historyOf(pool: SamplePool, fromMs: number | null, toMs: number): PricePoint[] {
  const startMs = max(fromMs ?? pool.createdAtMs, pool.createdAtMs);
  if (!(startMs <= toMs)) return [];
  const stepMs = stepMsFor(toMs - startMs);
  const moments = [startMs];
  for (let atMs = (floor(startMs / stepMs) + 1) * stepMs; atMs < toMs; atMs += stepMs) {
    moments.push(atMs);
  }
  if (toMs > startMs) moments.push(toMs);
  return moments
    .filter((atMs) => feedMomentMs(pool, atMs) === atMs)
    .map((atMs) => ({ atMs, priceUsd: priceAt(pool, atMs) }));
}
