// The slow, obvious answers, from nothing but the quote at each tick.
import { feedMomentMs } from '@/lib/market/sample/feeds';
import { priceAt } from '@/lib/market/sample/prices';
import { figuresAt } from '@/lib/market/sample/quotes';
import { TICK_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import type { Candle, Levels, PricePoint, Touch } from '@/types/market';

/** In [fromMs, toMs]. */
export function* quotedTicks(
  pool: SamplePool,
  fromMs: number,
  toMs: number
): Generator<PricePoint> {
  const firstMs = Math.ceil(Math.max(fromMs, pool.createdAtMs) / TICK_MS) * TICK_MS;
  for (let atMs = firstMs; atMs <= toMs; atMs += TICK_MS) {
    if (feedMomentMs(pool, atMs) === atMs) yield { atMs, priceUsd: priceAt(pool, atMs) };
  }
}

export function candlesOf(
  ticks: Iterable<PricePoint>,
  intervalMs: number,
  fromMs: number
): Candle[] {
  const candles: Candle[] = [];
  for (const { atMs: tickMs, priceUsd } of ticks) {
    const atMs = Math.floor(tickMs / intervalMs) * intervalMs;
    const last = candles.at(-1);
    if (last?.atMs === atMs) {
      if (+priceUsd > +last.high) last.high = priceUsd;
      if (+priceUsd < +last.low) last.low = priceUsd;
      last.close = priceUsd;
    } else if (atMs >= fromMs) {
      candles.push({ atMs, open: priceUsd, high: priceUsd, low: priceUsd, close: priceUsd });
    }
  }
  return candles;
}

export function touchOf(
  pool: SamplePool,
  ticks: Iterable<PricePoint>,
  levels: Levels
): Touch | null {
  const [low, high] = [+(levels.atOrBelowUsd ?? 0), +(levels.atOrAboveUsd ?? Infinity)];
  for (const tick of ticks) {
    if (+tick.priceUsd <= low || +tick.priceUsd >= high) {
      return { ...tick, liquidityUsd: figuresAt(pool, tick.atMs).liquidityUsd };
    }
  }
  return null;
}
