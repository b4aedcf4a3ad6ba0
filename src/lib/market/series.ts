import { compare } from '@/lib/money/decimal';
import type { Candle, Levels } from '@/types/market';

const { ceil, floor, max, min } = Math;

export function isBeyond({ atOrBelowUsd, atOrAboveUsd }: Levels, priceUsd: string): boolean {
  return (
    (atOrBelowUsd !== null && compare(priceUsd, atOrBelowUsd) <= 0) ||
    (atOrAboveUsd !== null && compare(priceUsd, atOrAboveUsd) >= 0)
  );
}

/**
 * Cuts [fromMs, toMs) on UTC boundaries, from the interval that holds the pool's launch.
 * `pricesIn` gets the first and last millisecond of each, and answers null for a gap.
 */
export function* candlesFrom(
  intervalMs: number,
  createdAtMs: number,
  fromMs: number,
  toMs: number,
  pricesIn: (firstMs: number, lastMs: number) => Omit<Candle, 'atMs'> | null
): Generator<Candle> {
  const first = max(ceil(fromMs / intervalMs), floor(createdAtMs / intervalMs));
  for (let atMs = first * intervalMs; atMs < toMs; atMs += intervalMs) {
    const prices = pricesIn(max(atMs, createdAtMs), min(atMs + intervalMs, toMs) - 1);
    if (prices) yield { atMs, ...prices };
  }
}
