import { isoOf } from '@/lib/text/time';
import type { Pool, Quote } from '@/types/market';

const NO_FIGURES = { priceUsd: null, liquidityUsd: null, change24h: null };

export const withoutFigures = (pool: Pool): Pool => ({ ...pool, ...NO_FIGURES });

export function emptyQuote(atMs: number): Quote {
  return { ...NO_FIGURES, fdv: null, fetchedAt: isoOf(atMs) };
}
