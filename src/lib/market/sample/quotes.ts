import { DRAW } from '@/lib/market/sample/draws';
import { feedMomentMs, lastQuotedMs } from '@/lib/market/sample/feeds';
import { between, exponential } from '@/lib/market/sample/portableMath';
import { isRugged, openingPriceUsd, priceAt, rugReturn } from '@/lib/market/sample/prices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { isoOf } from '@/lib/text/time';
import type { Quote } from '@/types/market';

const { min, round, sqrt } = Math;

function toHundredths(value: number): number {
  // Adding zero turns −0 into 0.
  return round(value * 100) / 100 + 0;
}

function sizeAt(
  pool: SamplePool,
  atMs: number,
  priceUsd: number
): Pick<Quote, 'liquidityUsd' | 'fdv'> {
  const { liquidityUsd, fdvUsd } = pool.slot;
  const scale = between(pool.tokenSeed, DRAW.openingSize, 0.6, 1.6);
  const growth = priceUsd / openingPriceUsd(pool);
  const fdv = fdvUsd === null ? null : toHundredths(fdvUsd * scale * growth);
  if (liquidityUsd === null) return { liquidityUsd, fdv };
  // A constant-product pool's value goes with the root of the price; a rug also drains it.
  const pooledUsd = liquidityUsd * scale * sqrt(growth * exponential(rugReturn(pool, atMs)));
  // Half of a pool is the token, and it cannot hold more than the whole supply.
  return { liquidityUsd: toHundredths(fdv === null ? pooledUsd : min(pooledUsd, 2 * fdv)), fdv };
}

export function emptyQuote(atMs: number): Quote {
  return { priceUsd: null, liquidityUsd: null, fdv: null, change24h: null, fetchedAt: isoOf(atMs) };
}

/** The pool's figures whatever its feed showed. A change over more than its age is since launch. */
export function trueQuoteAt(pool: SamplePool, atMs: number): Quote {
  const priceUsd = priceAt(pool, atMs);
  const changeOver = (spanMs: number): number =>
    toHundredths((+priceUsd / +priceAt(pool, atMs - spanMs) - 1) * 100);
  return {
    priceUsd,
    ...sizeAt(pool, atMs, +priceUsd),
    change5m: changeOver(5 * MINUTE_MS),
    change1h: changeOver(HOUR_MS),
    change24h: changeOver(DAY_MS),
    createdAt: atMs < pool.createdAtMs ? null : isoOf(pool.createdAtMs),
    collapsedAt: isRugged(pool, atMs) ? isoOf(pool.endsAtMs) : null,
    fetchedAt: isoOf(atMs),
  };
}

export function quoteAt(pool: SamplePool, atMs: number): Quote {
  const momentMs = feedMomentMs(pool, atMs);
  return momentMs === null ? emptyQuote(atMs) : trueQuoteAt(pool, momentMs);
}

/** The price of `quoteAt` without the cost of its other figures. */
export function quotedPriceAt(pool: SamplePool, atMs: number): string | null {
  const momentMs = feedMomentMs(pool, atMs);
  return momentMs === null ? null : priceAt(pool, momentMs);
}

/** Null before launch. */
export function lastQuotedPriceAt(pool: SamplePool, atMs: number): string | null {
  return atMs < pool.createdAtMs ? null : priceAt(pool, lastQuotedMs(pool, atMs));
}
