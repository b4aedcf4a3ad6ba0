import { MAX_PRICE_USD, MIN_PRICE_USD } from '@/constants/limits';
import { DRAW } from '@/lib/market/sample/draws';
import { factorReturn, volatilityTick } from '@/lib/market/sample/marketFactor';
import { between, exponential, hash } from '@/lib/market/sample/portableMath';
import { isSecondPool } from '@/lib/market/sample/schedule';
import { tickOf, TICKS_PER_DAY } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { walk } from '@/lib/market/sample/walk';

const { max, min } = Math;

// A token's life is four walks end to end: a wild debut, its prime, a fading month and dormancy.
const DEBUT_TICKS = TICKS_PER_DAY;
const DEBUT_SD_RATIO = 1.8;
const FADING_TICKS = 30 * TICKS_PER_DAY;
const FADING_SD_RATIO = 0.25;
const DORMANT_TICKS = 40 * 365 * TICKS_PER_DAY;
const DORMANT_HOURLY_SD = 0.002;

/** Far below the cost of a round trip, so a token's two pools offer no arbitrage. */
const MAX_SECOND_POOL_GAP = 0.003;

export function isRugged(pool: SamplePool, atMs: number): boolean {
  return pool.rugs && atMs >= pool.endsAtMs;
}

/** A rug takes 96% to 99.8% off the price. Nothing makes up for it beforehand. */
export function rugReturn(pool: SamplePool, atMs: number): number {
  return isRugged(pool, atMs) ? -between(pool.tokenSeed, DRAW.rugDepth, 3.3, 6.2) : 0;
}

/** The token's log return on its opening quote, which is its price on any earlier date. */
export function logReturnAt(pool: SamplePool, atMs: number): number {
  const { tokenSeed, slot } = pool;
  const tick = tickOf(atMs);
  const debutTick = tickOf(pool.createdAtMs);
  const primeTick = debutTick + DEBUT_TICKS;
  const fadingTick = tickOf(pool.endsAtMs);
  const dormantTick = fadingTick + FADING_TICKS;
  const isEstablished = slot.tier === 'established';
  const ownTick = isEstablished ? volatilityTick(tick) : tick;
  const stage = (draw: number, hourlySd: number, fromTick: number, toTick: number): number =>
    walk(hash(tokenSeed, draw), hourlySd, toTick - fromTick, ownTick - fromTick).logReturn;
  return (
    stage(DRAW.debutWalk, slot.hourlySd * DEBUT_SD_RATIO, debutTick, primeTick) +
    stage(DRAW.primeWalk, slot.hourlySd, primeTick, fadingTick) +
    stage(DRAW.fadingWalk, slot.hourlySd * FADING_SD_RATIO, fadingTick, dormantTick) +
    stage(DRAW.dormantWalk, DORMANT_HOURLY_SD, dormantTick, dormantTick + DORMANT_TICKS) +
    (isEstablished ? factorReturn(debutTick, min(tick, fadingTick)) : 0) +
    rugReturn(pool, atMs)
  );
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
  return plainDecimal(min(+MAX_PRICE_USD, max(+MIN_PRICE_USD, priceUsd)));
}
