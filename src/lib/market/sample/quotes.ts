import { DRAW } from '@/lib/market/sample/draws';
import { feedMomentMs } from '@/lib/market/sample/feeds';
import { between, exponential } from '@/lib/market/sample/portableMath';
import { openingPriceUsd, priceAt, rugReturn } from '@/lib/market/sample/prices';
import { DAY_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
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
  const fetchedAt = new Date(atMs).toISOString();
  return { priceUsd: null, liquidityUsd: null, fdv: null, change24h: null, fetchedAt };
}

/** A pool under a day old reports its change since launch. */
export function quoteAt(pool: SamplePool, atMs: number): Quote {
  const momentMs = feedMomentMs(pool, atMs);
  if (momentMs === null) return emptyQuote(atMs);
  const priceUsd = priceAt(pool, momentMs);
  return {
    priceUsd,
    ...sizeAt(pool, momentMs, +priceUsd),
    change24h: toHundredths((+priceUsd / +priceAt(pool, momentMs - DAY_MS) - 1) * 100),
    fetchedAt: new Date(momentMs).toISOString(),
  };
}

/** The price of `quoteAt` without the cost of its other figures. */
export function quotedPriceAt(pool: SamplePool, atMs: number): string | null {
  const momentMs = feedMomentMs(pool, atMs);
  return momentMs === null ? null : priceAt(pool, momentMs);
}
