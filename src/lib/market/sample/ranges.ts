import { feedMomentMs } from '@/lib/market/sample/feeds';
import { priceAt } from '@/lib/market/sample/prices';
import { trueQuoteAt } from '@/lib/market/sample/quotes';
import { TICK_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { candlesFrom, isBeyond, rangeOf } from '@/lib/market/series';
import type { Candle, Levels, PricePoint, PriceRange, Touch } from '@/types/market';

const { ceil, floor, max } = Math;

function pointsIn(pool: SamplePool, fromMs: number, toMs: number, most: number): PricePoint[] {
  const first = ceil(max(fromMs, pool.createdAtMs) / TICK_MS);
  const last = floor(toMs / TICK_MS);
  const points: PricePoint[] = [];
  for (let tick = first; tick <= last; tick += ceil((last - first + 1) / most)) {
    const atMs = tick * TICK_MS;
    if (feedMomentMs(pool, atMs) === atMs) points.push({ atMs, priceUsd: priceAt(pool, atMs) });
  }
  return points;
}

export function rangeIn(pool: SamplePool, fromMs: number, toMs: number): PriceRange | null {
  return rangeOf(pointsIn(pool, fromMs, toMs, 2000).map(({ priceUsd }) => priceUsd));
}

export function candlesIn(
  pool: SamplePool,
  intervalMs: number,
  fromMs: number,
  toMs: number
): Candle[] {
  return candlesFrom(intervalMs, pool.createdAtMs, fromMs, toMs, (startMs, lastMs) => {
    const prices = pointsIn(pool, startMs, lastMs, 100).map(({ priceUsd }) => priceUsd);
    const [open, close, range] = [prices[0], prices.at(-1), rangeOf(prices)];
    return open && close && range ? { open, ...range, close } : null;
  });
}

export function touchIn(
  pool: SamplePool,
  levels: Levels,
  afterMs: number,
  untilMs: number
): Touch | null {
  const point = pointsIn(pool, afterMs + 1, untilMs, 20_000).find(({ priceUsd }) =>
    isBeyond(levels, priceUsd)
  );
  return point ? { ...point, liquidityUsd: trueQuoteAt(pool, point.atMs).liquidityUsd } : null;
}
