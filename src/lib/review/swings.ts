import type { MarketData } from '@/lib/market/marketData';
import type { Pace } from '@/lib/review/pace';
import type { PoolRef } from '@/types/market';
import type { Trip } from '@/types/review';

const MAX_TRIPS = 5;

/** When the pool was first at its highest and at its lowest in a span. Empty where it had no quote. */
async function extremesOf(
  { priceRange, firstTouch }: MarketData,
  pool: PoolRef,
  fromMs: number,
  toMs: number
): Promise<[highMs: number, lowMs: number] | []> {
  const range = await priceRange?.(pool, fromMs + 1, toMs);
  if (!range || !firstTouch) return [];
  const [high, low] = await Promise.all([
    firstTouch(pool, { atOrAboveUsd: range.high, atOrBelowUsd: null }, fromMs, toMs),
    firstTouch(pool, { atOrAboveUsd: null, atOrBelowUsd: range.low }, fromMs, toMs),
  ]);
  return high && low ? [high.atMs, low.atMs] : [];
}

/** The best and worst moments of the largest trips, which a grid steps over. All are before `untilMs`. */
export async function swingMoments(
  trips: readonly Trip[],
  [sinceMs, untilMs]: [number, number],
  market: MarketData,
  pace: Pace
): Promise<number[]> {
  const largest = trips
    .filter(({ isOpen, last }) => isOpen || last.atMs > sinceMs)
    .sort((a, b) => Number(b.spentCents - a.spentCents))
    .slice(0, MAX_TRIPS);
  const moments: number[] = [];
  for (const { first, last, isOpen } of largest) {
    await pace(0);
    const fromMs = Math.max(sinceMs, first.atMs);
    const toMs = Math.min(untilMs, isOpen ? Infinity : last.atMs) - 1;
    if (toMs <= fromMs) continue;
    const [highMs, lowMs] = await extremesOf(market, first.pool, fromMs, toMs);
    if (highMs === undefined || lowMs === undefined) continue;
    moments.push(highMs, lowMs);
    // Where the low came first, the fall from the high ends elsewhere.
    if (lowMs < highMs && highMs < toMs)
      moments.push(...(await extremesOf(market, first.pool, highMs, toMs)));
  }
  return moments;
}
