import { CHAIN_IDS } from '@/constants/chains';
import { INTERVAL_MS } from '@/constants/intervals';
import { between, hash, itemAt, logBetween, pick, uniform } from '@/lib/market/sample/portableMath';
import { plainDecimal } from '@/lib/market/sample/prices';
import { candlesIn, rangeIn, touchIn } from '@/lib/market/sample/ranges';
import { isSecondPool, listedPools } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool, Tier } from '@/lib/market/sample/types';
import type { Levels, PricePoint } from '@/types/market';

import { DAY_ONE_MS, YEAR_MS } from './dates';
import { candlesOf, quotedTicks, touchOf } from './everyTick';

const { floor } = Math;

const inTier = (tier: Tier) => (pool: SamplePool) => pool.slot.tier === tier;

const POOLS: Record<string, (pool: SamplePool) => boolean> = {
  established: inTier('established'),
  small: inTier('small'),
  launch: inTier('launch'),
  fresh: inTier('fresh'),
  rugged: (pool) => pool.rugs && pool.slot.tier !== 'fresh',
  'faulty feed': (pool) => pool.slot.faultTurn !== undefined,
  'second pool': isSecondPool,
};

/** What a case's span is laid across. */
const MOMENTS: Record<string, (pool: SamplePool, listedMs: number) => number> = {
  'while listed': (_, listedMs) => listedMs,
  launch: (pool) => pool.createdAtMs,
  'end of debut': (pool) => pool.createdAtMs + DAY_MS,
  listing: (pool) => pool.listedAtMs,
  'end or rug': (pool) => pool.endsAtMs,
  delisting: (pool) => pool.delistedAtMs,
  dormancy: (pool) => pool.endsAtMs + 30 * DAY_MS,
  'factor block': (_, listedMs) => listedMs - wrap(listedMs, 2 * DAY_MS),
  'long dead': (pool, listedMs) => pool.endsAtMs + wrap(listedMs, 9 * YEAR_MS),
  'last move': (pool) =>
    pool.endsAtMs + (40 * 365 + (pool.slot.tier === 'fresh' ? 0 : 30)) * DAY_MS,
};

/** This many cases in a row meet every kind of pool at every kind of moment. */
export const CASES_PER_ROUND = Object.keys(POOLS).length * Object.keys(MOMENTS).length;

/** Levels on a quoted price and a hair past it, where rounding decides, and plain ones. */
function levelsFor(seed: number, ticks: PricePoint[], low: string, high: string): Levels[] {
  const scaled = (priceUsd: string, by: number): string => plainDecimal(+priceUsd * by);
  const [first, any] = [itemAt(ticks, 0).priceUsd, pick(seed, 6, ticks).priceUsd];
  const share = logBetween(seed, 7, 0.001, 0.9);
  return [
    [low, null],
    [null, high],
    [scaled(low, 1 - 1e-5), scaled(high, 1 + 1e-5)],
    [any, null],
    [null, any],
    [scaled(first, 1 - share), scaled(first, 1 + share)],
  ].map(([atOrBelowUsd = null, atOrAboveUsd = null]) => ({ atOrBelowUsd, atOrAboveUsd }));
}

export interface RangeCase {
  name: string;
  ticksRead: number;
  found: unknown;
  expected: unknown;
}

/** One seeded span, answered by the descent and by reading every tick. */
export function rangeCase(index: number, longestMs: number): RangeCase {
  const [pools, moments] = [Object.entries(POOLS), Object.entries(MOMENTS)];
  const [poolName, isWanted] = itemAt(pools, index % pools.length);
  const [momentName, momentOf] = itemAt(moments, floor(index / pools.length) % moments.length);
  const seed = hash(13, index);
  const listedMs = DAY_ONE_MS + floor(between(seed, 0, -5, 10) * YEAR_MS);
  const pool = pick(seed, 2, listedPools(pick(seed, 1, CHAIN_IDS), listedMs).filter(isWanted));
  const lengthMs = floor(logBetween(seed, 3, HOUR_MS / 30, longestMs));
  const fromMs = floor(momentOf(pool, listedMs) - uniform(seed, 4) * lengthMs);
  const toMs = fromMs + lengthMs;
  const intervalMs = pick(
    seed,
    5,
    Object.values(INTERVAL_MS).filter((ms) => ms <= lengthMs)
  );

  const ticks = [...quotedTicks(pool, fromMs, toMs)];
  const whole = candlesOf(ticks, Number.MAX_SAFE_INTEGER, 0)[0];
  const levels = whole ? levelsFor(seed, ticks, whole.low, whole.high) : [];
  return {
    name: `case ${index}: ${poolName}, ${momentName}`,
    ticksRead: ticks.length,
    found: {
      range: rangeIn(pool, fromMs, toMs),
      candles: [...candlesIn(pool, intervalMs, fromMs, toMs + 1)],
      touches: levels.map((level) => touchIn(pool, level, fromMs - 1, toMs)),
    },
    expected: {
      range: whole ? { low: whole.low, high: whole.high } : null,
      candles: candlesOf(ticks, intervalMs, fromMs),
      touches: levels.map((level) => touchOf(pool, ticks, level)),
    },
  };
}
