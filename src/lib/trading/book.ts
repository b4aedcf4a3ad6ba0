import { MAX_WATCH_ITEMS, STARTING_CASH_CENTS } from '@/constants/limits';
import { without } from '@/lib/collections';
import { listingOf, poolKey, tokenKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { isoOf } from '@/lib/text/time';
import type { Book, Holding } from '@/types/book';
import type { Listing, PoolRef } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';

export function newBook(id: string, nowMs: number): Book {
  const cash = cents(STARTING_CASH_CENTS);
  return {
    portfolio: {
      id,
      startingCash: cash,
      cash,
      realizedPnl: cents(0),
      createdAt: isoOf(nowMs),
      resetCount: 0,
    },
    settings: {
      ageConfirmed: true,
      packOwned: false,
      purchaseToken: null,
      capCents: null,
      lossPauseOn: false,
      lossPauseMin: 15,
      rapidOn: false,
      rapidCount: 3,
      rapidWindowMin: 5,
      rapidPauseMin: 15,
      pauseUntil: null,
      pauseReason: null,
    },
    positions: {},
    watchlist: {},
    counts: { entries: 0, trades: 0, notes: 0 },
    buyTimesMs: [],
    pauseLengthMs: 0,
    generation: 0,
    away: null,
    latestTradeMs: 0,
    clockChanges: 0,
    clockEpoch: 0,
    chartChoice: null,
  };
}

/** A fresh start that keeps the watchlist, the settings and a running pause. */
export function resetBook(book: Book): Book {
  const { portfolio, settings, watchlist, pauseLengthMs, clockEpoch, chartChoice } = book;
  const fresh = newBook(portfolio.id, Date.parse(portfolio.createdAt));
  const resetCount = portfolio.resetCount + 1;
  return {
    ...fresh,
    portfolio: { ...fresh.portfolio, resetCount },
    settings,
    watchlist,
    pauseLengthMs,
    clockEpoch,
    chartChoice,
  };
}

/** Changes with every Reset, Erase and import, so that work begun before one can tell. */
export const resetKey = ({ portfolio, generation }: Book): string =>
  `${portfolio.id}/${portfolio.resetCount}/${generation}`;

export function isBalanced({ portfolio, positions }: Book): boolean {
  const basis = Object.values(positions).reduce((sum, held) => sum + held.costBasis, 0);
  return portfolio.cash + basis === portfolio.startingCash + portfolio.realizedPnl;
}

/** A token's position, which can be changed only through the pool that opened it. */
export function heldThrough(
  { positions }: Book,
  pool: PoolRef
): Outcome<Holding, { reason: 'no-position' } | { reason: 'other-pool' }> {
  const held = positions[tokenKey(pool)];
  if (!held) return refused({ reason: 'no-position' });
  return poolKey(held) === poolKey(pool) ? done(held) : refused({ reason: 'other-pool' });
}

/** The pools whose last known price must never be evicted. */
export function pinnedPools({ positions, watchlist }: Book): Set<string> {
  return new Set([...Object.values(positions), ...Object.values(watchlist)].map(poolKey));
}

export function watched(
  book: Book,
  listing: Listing,
  nowMs: number
): Outcome<Book, 'watchlist-full'> {
  const id = tokenKey(listing);
  if (book.watchlist[id]) return done(book);
  if (Object.keys(book.watchlist).length >= MAX_WATCH_ITEMS) return refused('watchlist-full');
  const item = { ...listingOf(listing), id, addedAt: isoOf(nowMs) };
  return done({ ...book, watchlist: { ...book.watchlist, [id]: item } });
}

export function unwatched(book: Book, pool: PoolRef): Book {
  return { ...book, watchlist: without(book.watchlist, tokenKey(pool)) };
}
