import type { HeldQuote, Quote } from '@/types/market';

/** By pool key. */
export type HeldQuotes = Record<string, HeldQuote>;

const MAX_UNPINNED = 100;

/** A reply with no price keeps the last good one, with that price's own timestamp. */
export function afterReply(held: HeldQuote | undefined, reply: Quote): HeldQuote | undefined {
  if (reply.priceUsd !== null) return { ...reply, priceUsd: reply.priceUsd, withdrawn: false };
  return held && !held.withdrawn ? { ...held, withdrawn: true } : held;
}

/** Evicts from the front, where the quotes longest without a reply are. Pinned pools all stay. */
export function boundedQuotes(quotes: HeldQuotes, pinned: ReadonlySet<string>): HeldQuotes {
  const unpinned = Object.keys(quotes).filter((key) => !pinned.has(key));
  if (unpinned.length <= MAX_UNPINNED) return quotes;
  const evicted = new Set(unpinned.slice(0, -MAX_UNPINNED));
  return Object.fromEntries(Object.entries(quotes).filter(([key]) => !evicted.has(key)));
}
