import type { LastKnownQuote, PricePoint } from '@/types/market';

/** An hour's worth, at three quotes a minute. */
const MAX_SAMPLES = 180;

const pointOf = ({ fetchedAt, priceUsd }: LastKnownQuote): PricePoint => ({
  atMs: Date.parse(fetchedAt),
  priceUsd,
});

/** Ends a series at the quote, so that no point is newer than it. */
export function endingAt(points: readonly PricePoint[], quote: LastKnownQuote): PricePoint[] {
  const last = pointOf(quote);
  return [...points.filter(({ atMs }) => atMs < last.atMs), last];
}

export function withSample(
  samples: readonly PricePoint[] = [],
  quote: LastKnownQuote
): PricePoint[] {
  return endingAt(samples, quote).slice(-MAX_SAMPLES);
}
