import { CLOCK_BACK_MS } from '@/constants/limits';
import { heardAtMs, type LastKnownQuotes } from '@/lib/quotes/lastKnown';
import { isoOf } from '@/lib/text/time';
import type { Book } from '@/types/book';

// Every badge asks each second, and the quotes change far less often.
const latestIn = new WeakMap<LastKnownQuotes, { clockEpoch: number; atMs: number }>();

/** The latest time at which a quote was stored, since the clock was last accepted. */
export function latestQuoteMs(quotes: LastKnownQuotes, clockEpoch: number): number {
  const latest = latestIn.get(quotes);
  if (latest?.clockEpoch === clockEpoch) return latest.atMs;
  const atMs = Math.max(0, ...Object.values(quotes).map((quote) => heardAtMs(quote, clockEpoch)));
  latestIn.set(quotes, { clockEpoch, atMs });
  return atMs;
}

export function isClockBack(book: Book, quotes: LastKnownQuotes, nowMs: number): boolean {
  const latestMs = Math.max(book.latestTradeMs, latestQuoteMs(quotes, book.clockEpoch));
  return latestMs - nowMs > CLOCK_BACK_MS;
}

/** Takes the present time as right. Exits dated after it count from now, so that none lies idle. */
export function withClockAccepted(book: Book, nowMs: number): Book {
  const notAfterNow = (at: string): string => (Date.parse(at) > nowMs ? isoOf(nowMs) : at);
  const positions = Object.values(book.positions).map((held) => {
    const exits = held.exits && { ...held.exits, placedAt: notAfterNow(held.exits.placedAt) };
    return [held.id, { ...held, exits, updatedAt: notAfterNow(held.updatedAt) }] as const;
  });
  return {
    ...book,
    positions: Object.fromEntries(positions),
    latestTradeMs: nowMs,
    clockChanges: book.clockChanges + 1,
    clockEpoch: book.clockEpoch + 1,
  };
}
