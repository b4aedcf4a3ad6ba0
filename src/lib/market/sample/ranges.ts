// The descent only picks ticks. Every price told comes from `priceAt`, as a quote's does.
import { descend } from '@/lib/market/sample/descent';
import { quotedTickFrom, quotedTickUpTo } from '@/lib/market/sample/feeds';
import { openingPriceUsd, priceAt } from '@/lib/market/sample/prices';
import { figuresAt } from '@/lib/market/sample/quotes';
import { TICK_MS, tickFrom, tickOf } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { candlesFrom, isBeyond } from '@/lib/market/series';
import type { Candle, Levels, PriceRange, Touch } from '@/types/market';

const { log, max } = Math;

/** More than rounding to six digits can add to a log price, or take from it. */
const ROUNDING = 1e-5;

const firstQuotedTick = (pool: SamplePool, fromMs: number): number =>
  quotedTickFrom(pool, tickFrom(max(fromMs, pool.createdAtMs)));

/** Of the ticks in [fromMs, toMs] at which the feed was healthy. */
function pricesIn(pool: SamplePool, fromMs: number, toMs: number): Omit<Candle, 'atMs'> | null {
  const [firstTick, lastTick] = [firstQuotedTick(pool, fromMs), quotedTickUpTo(pool, tickOf(toMs))];
  if (!(firstTick <= lastTick)) return null;
  const watch = { low: Infinity, high: -Infinity, lastTick };
  let [lowTick, highTick] = [firstTick, firstTick];
  descend(pool, firstTick, watch, ({ tick, logReturn }) => {
    if (logReturn < watch.low) [watch.low, lowTick] = [logReturn, tick];
    if (logReturn > watch.high) [watch.high, highTick] = [logReturn, tick];
  });
  const price = (tick: number): string => priceAt(pool, tick * TICK_MS);
  return {
    open: price(firstTick),
    high: price(highTick),
    low: price(lowTick),
    close: price(lastTick),
  };
}

export function rangeIn(pool: SamplePool, fromMs: number, toMs: number): PriceRange | null {
  const prices = pricesIn(pool, fromMs, toMs);
  return prices && { low: prices.low, high: prices.high };
}

export function candlesIn(
  pool: SamplePool,
  intervalMs: number,
  fromMs: number,
  toMs: number
): Generator<Candle> {
  return candlesFrom(intervalMs, pool.createdAtMs, fromMs, toMs, (firstMs, lastMs) =>
    pricesIn(pool, firstMs, lastMs)
  );
}

export function touchIn(
  pool: SamplePool,
  levels: Levels,
  afterMs: number,
  untilMs: number
): Touch | null {
  const logReturnTo = (priceUsd: string): number => log(+priceUsd / openingPriceUsd(pool));
  const { atOrBelowUsd, atOrAboveUsd } = levels;
  const watch = {
    low: atOrBelowUsd === null ? -Infinity : logReturnTo(atOrBelowUsd) + ROUNDING,
    high: atOrAboveUsd === null ? Infinity : logReturnTo(atOrAboveUsd) - ROUNDING,
    lastTick: tickOf(untilMs),
  };
  let atMs: number | undefined;
  descend(pool, firstQuotedTick(pool, afterMs + 1), watch, ({ tick }) => {
    if (!isBeyond(levels, priceAt(pool, tick * TICK_MS))) return;
    atMs = tick * TICK_MS;
    watch.lastTick = tick - 1;
  });
  if (atMs === undefined) return null;
  const { priceUsd, liquidityUsd } = figuresAt(pool, atMs);
  return { atMs, priceUsd, liquidityUsd };
}
