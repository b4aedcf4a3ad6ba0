import { MAX_PRICE_USD, MIN_PRICE_USD } from '@/constants/limits';
import { DRAW } from '@/lib/market/sample/draws';
import { factorAt } from '@/lib/market/sample/marketFactor';
import { between, exponential } from '@/lib/market/sample/portableMath';
import { isSecondPool } from '@/lib/market/sample/schedule';
import { stageAt } from '@/lib/market/sample/stages';
import { tickOf } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { progressAt } from '@/lib/market/sample/walk';

const { max, min } = Math;

const [MIN_PRICE, MAX_PRICE] = [+MIN_PRICE_USD, +MAX_PRICE_USD];

/** Far below the cost of a round trip, so a token's two pools offer no arbitrage. */
const MAX_SECOND_POOL_GAP = 0.003;

export function isRugged(pool: SamplePool, atMs: number): boolean {
  return pool.rugs && atMs >= pool.endsAtMs;
}

/** A rug takes 96% to 99.8% off the price. Nothing makes up for it beforehand. */
export function rugReturn(pool: SamplePool, atMs: number): number {
  return isRugged(pool, atMs) ? -between(pool.tokenSeed, DRAW.rugDepth, 3.3, 6.2) : 0;
}

function ownReturn(pool: SamplePool, ownTick: number): number {
  const { walk, startTick, earlierReturn } = stageAt(pool, ownTick);
  return earlierReturn + progressAt(walk, ownTick - startTick).logReturn;
}

/** An established pool adds the market factor to its own walk, from its launch to its end. */
function establishedReturn(pool: SamplePool, tick: number): number {
  const [launchTick, lastLiveTick] = [tickOf(pool.createdAtMs), tickOf(pool.endsAtMs)];
  const { level, ownTick } = factorAt(tick);
  const lastLevel = tick > lastLiveTick ? factorAt(lastLiveTick).level : level;
  return (
    ownReturn(pool, ownTick) + (tick > launchTick ? lastLevel - factorAt(launchTick).level : 0)
  );
}

/** The token's log return on its opening quote, which is its price on any earlier date. */
export function logReturnAt(pool: SamplePool, atMs: number): number {
  const walkedBy = pool.slot.tier === 'established' ? establishedReturn : ownReturn;
  return walkedBy(pool, tickOf(atMs)) + rugReturn(pool, atMs);
}

export function openingPriceUsd(pool: SamplePool): number {
  const gap = isSecondPool(pool)
    ? between(pool.tokenSeed, DRAW.secondPoolGap, -MAX_SECOND_POOL_GAP, MAX_SECOND_POOL_GAP)
    : 0;
  return pool.slot.priceUsd * between(pool.tokenSeed, DRAW.openingPrice, 0.6, 1.6) * (1 + gap);
}

/** Six significant digits in plain notation, without trailing zeros. */
export function plainDecimal(value: number): string {
  const [mantissa = '', exponent = ''] = value.toExponential(5).split('e');
  const digits = mantissa.replace('.', '').replace(/0+$/, '');
  const wholeDigits = +exponent + 1;
  if (wholeDigits <= 0) return `0.${'0'.repeat(-wholeDigits)}${digits}`;
  if (wholeDigits >= digits.length) return digits.padEnd(wholeDigits, '0');
  return `${digits.slice(0, wholeDigits)}.${digits.slice(wholeDigits)}`;
}

export function priceAt(pool: SamplePool, atMs: number): string {
  const priceUsd = openingPriceUsd(pool) * exponential(logReturnAt(pool, atMs));
  return plainDecimal(min(MAX_PRICE, max(MIN_PRICE, priceUsd)));
}
