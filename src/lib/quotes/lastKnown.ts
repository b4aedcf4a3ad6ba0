import type { LastKnownQuote, Quote } from '@/types/market';

/** By pool key. */
export type LastKnownQuotes = Record<string, LastKnownQuote>;

const MAX_UNPINNED = 100;

/** A reply with no price keeps the last good one, with that price's own timestamp. */
export function afterReply(
  held: LastKnownQuote | undefined,
  reply: Quote,
  heard: LastKnownQuote['heard']
): LastKnownQuote | undefined {
  if (reply.priceUsd !== null)
    return { ...reply, priceUsd: reply.priceUsd, priceMissing: false, heard };
  return held && !held.priceMissing ? { ...held, priceMissing: true } : held;
}

/**
 * When the device took a quote in, or 0 if its clock has been accepted since. The quote's own date is
 * the provider's, and stands in only for one that format 1 stored.
 */
export function heardAtMs({ heard, fetchedAt }: LastKnownQuote, clockEpoch: number): number {
  return (heard?.clockEpoch ?? 0) === clockEpoch ? (heard?.atMs ?? Date.parse(fetchedAt)) : 0;
}

/** For each pool, whichever quote was heard later. */
export function merged(
  ours: LastKnownQuotes,
  stored: LastKnownQuotes,
  clockEpoch: number
): LastKnownQuotes {
  const later = Object.entries(stored).filter(([key, quote]) => {
    const own = ours[key];
    return !own || heardAtMs(quote, clockEpoch) > heardAtMs(own, clockEpoch);
  });
  return { ...ours, ...Object.fromEntries(later) };
}

/** Evicts from the front, where the quotes longest without a reply are. Pinned pools all stay. */
export function boundedQuotes(
  quotes: LastKnownQuotes,
  pinned: ReadonlySet<string>
): LastKnownQuotes {
  const unpinned = Object.keys(quotes).filter((key) => !pinned.has(key));
  if (unpinned.length <= MAX_UNPINNED) return quotes;
  const evicted = new Set(unpinned.slice(0, -MAX_UNPINNED));
  return Object.fromEntries(Object.entries(quotes).filter(([key]) => !evicted.has(key)));
}
