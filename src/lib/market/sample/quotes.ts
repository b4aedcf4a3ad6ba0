import { DRAW } from '@/lib/market/sample/draws';
import { feedMomentMs, lastShownMs } from '@/lib/market/sample/feeds';
import { pairedWithOf } from '@/lib/market/sample/listings';
import { between, exponential } from '@/lib/market/sample/portableMath';
import { isRugged, openingPriceUsd, priceAt, rugReturn } from '@/lib/market/sample/prices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { emptyQuote } from '@/lib/market/unpriced';
import { isoOf } from '@/lib/text/time';
import type { Quote } from '@/types/market';

const { min, round, sqrt } = Math;

function toHundredths(value: number): number {
  // Adding zero turns −0 into 0.
  return round(value * 100) / 100 + 0;
}

export function figuresAt(
  pool: SamplePool,
  atMs: number
): Pick<Quote, 'liquidityUsd' | 'fdv'> & { priceUsd: string } {
  const priceUsd = priceAt(pool, atMs);
  const { liquidityUsd, fdvUsd } = pool.slot;
  const scale = between(pool.tokenSeed, DRAW.openingSize, 0.6, 1.6);
  const growth = +priceUsd / openingPriceUsd(pool);
  const fdv = fdvUsd === null ? null : toHundredths(fdvUsd * scale * growth);
  if (liquidityUsd === null) return { priceUsd, liquidityUsd, fdv };
  // A constant-product pool's value goes with the root of the price; a rug also drains it.
  const pooledUsd = liquidityUsd * scale * sqrt(growth * exponential(rugReturn(pool, atMs)));
  // Half of a pool is the token, and it cannot hold more than the whole supply.
  return {
    priceUsd,
    liquidityUsd: toHundredths(fdv === null ? pooledUsd : min(pooledUsd, 2 * fdv)),
    fdv,
  };
}

/** In percent. Over more than the pool's age, it is the change since launch. */
function changeOver(spanMs: number, pool: SamplePool, atMs: number, priceUsd: string): number {
  return toHundredths((+priceUsd / +priceAt(pool, atMs - spanMs) - 1) * 100);
}

function briefQuoteAt(pool: SamplePool, atMs: number): Quote & { priceUsd: string } {
  const figures = figuresAt(pool, atMs);
  const change24h = changeOver(DAY_MS, pool, atMs, figures.priceUsd);
  return { ...figures, change24h, fetchedAt: isoOf(atMs) };
}

/** The pool's figures whatever its feed showed. */
export function trueQuoteAt(pool: SamplePool, atMs: number): Quote {
  const quote = briefQuoteAt(pool, atMs);
  return {
    ...quote,
    change5m: changeOver(5 * MINUTE_MS, pool, atMs, quote.priceUsd),
    change1h: changeOver(HOUR_MS, pool, atMs, quote.priceUsd),
    collapsedAt: isRugged(pool, atMs) ? isoOf(pool.endsAtMs) : null,
    ...factsOf(pool, atMs),
  };
}

/** What is known of a pool even while its feed is silent. */
function factsOf(pool: SamplePool, atMs: number): Pick<Quote, 'createdAt' | 'pairedWith'> {
  const createdAt = atMs < pool.createdAtMs ? null : isoOf(pool.createdAtMs);
  return { createdAt, pairedWith: pairedWithOf(pool) };
}

export function quoteAt(pool: SamplePool, atMs: number): Quote {
  const momentMs = feedMomentMs(pool, atMs);
  if (momentMs === null) return { ...emptyQuote(atMs), ...factsOf(pool, atMs) };
  return trueQuoteAt(pool, momentMs);
}

/** `quoteAt` without the cost of what a list's row does not show. */
export function rowFiguresAt(pool: SamplePool, atMs: number): Quote {
  const momentMs = feedMomentMs(pool, atMs);
  return momentMs === null ? emptyQuote(atMs) : briefQuoteAt(pool, momentMs);
}

/** The price of `quoteAt` without the cost of its other figures. */
export function quotedPriceAt(pool: SamplePool, atMs: number): string | null {
  const momentMs = feedMomentMs(pool, atMs);
  return momentMs === null ? null : priceAt(pool, momentMs);
}

/** Null before launch. */
export function lastQuotedPriceAt(pool: SamplePool, atMs: number): string | null {
  return atMs < pool.createdAtMs ? null : priceAt(pool, lastShownMs(pool, atMs));
}
