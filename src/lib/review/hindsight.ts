import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { MarketData } from '@/lib/market/marketData';
import { compare } from '@/lib/money/decimal';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import type { PriceRange } from '@/types/market';

const LATER = [
  { name: '1 hour later', afterMs: millisecondsInHour },
  { name: '24 hours later', afterMs: millisecondsInDay },
];

export interface Hindsight {
  /** The worst and best quote while it was held. */
  range: PriceRange | null;
  /** The price after the exit, at the moments that have passed. */
  later: { name: string; priceUsd: string | null }[];
}

function widened({ low, high }: PriceRange, priceUsd: string): PriceRange {
  return {
    low: compare(priceUsd, low) < 0 ? priceUsd : low,
    high: compare(priceUsd, high) > 0 ? priceUsd : high,
  };
}

/** Uses no price from after `untilMs`. */
export async function hindsightOf(
  { trip, entries }: TripWithEntries,
  { priceRange, pricesAt }: MarketData,
  untilMs: number
): Promise<Hindsight> {
  const { first, last, isOpen } = trip;
  // Only a clock set back does this, and part of a span would pass for the whole.
  if (!isOpen && untilMs < last.atMs) return { range: null, later: [] };
  const quoted = await priceRange?.(first.pool, first.atMs, isOpen ? untilMs : last.atMs);
  // The entry was priced at the tick before it, which the span leaves out.
  const entryUsd = entries[0]?.trade.quotePriceUsd;
  const range =
    entryUsd && priceRange ? widened(quoted ?? { low: entryUsd, high: entryUsd }, entryUsd) : null;

  const passed = isOpen ? [] : LATER.filter(({ afterMs }) => last.atMs + afterMs <= untilMs);
  if (!pricesAt || passed.length === 0) return { range, later: [] };
  const prices = await pricesAt(
    first.pool,
    passed.map(({ afterMs }) => last.atMs + afterMs)
  );
  return {
    range,
    later: passed.map(({ name }, index) => ({ name, priceUsd: prices[index] ?? null })),
  };
}
