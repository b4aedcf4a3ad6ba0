import type { LastKnownQuote, Quote } from '@/types/market';

/** By pool key. */
export type LastKnownQuotes = Record<string, LastKnownQuote>;

const MAX_UNPINNED = 100;

/** A reply with no price keeps the last good one, with that price's own timestamp. */
export function afterReply(
  held: LastKnownQuote | undefined,
  reply: Quote
): LastKnownQuote | undefined {
  if (reply.priceUsd !== null) return { ...reply, priceUsd: reply.priceUsd, priceMissing: false };
  return held && !held.priceMissing ? { ...held, priceMissing: true } : held;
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
