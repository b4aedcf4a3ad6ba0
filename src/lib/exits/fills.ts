import { MAX_AWAY_TRADES } from '@/constants/limits';
import { placedExits, withoutLevel, type ExitKind, type LevelsOrder } from '@/lib/exits/levels';
import type { Trigger } from '@/lib/exits/triggers';
import { tokenKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { recentPrice } from '@/lib/quotes/quoteState';
import { heldThrough } from '@/lib/trading/book';
import { applySell, type TradeContext } from '@/lib/trading/ledger';
import { portionOf } from '@/lib/trading/pricing';
import type { Refusal } from '@/lib/trading/refusals';
import type { Book, Change, Holding, TradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { done, type Outcome } from '@/types/outcome';
import type { Exits, Trade } from '@/types/records';

export interface Filled extends Change {
  entries: TradeEntry[];
}

function withExits(book: Book, held: Holding, exits: Exits | null): Book {
  return { ...book, positions: { ...book.positions, [held.id]: { ...held, exits } } };
}

/** Like a trade, it needs a RECENT quote. Unlike a buy, no pause blocks it. */
export function applyLevels(
  book: Book,
  pool: PoolRef,
  levels: LevelsOrder,
  { nowMs, quote }: TradeContext
): Outcome<Change, Refusal> {
  const held = heldThrough(book, pool);
  if (!held.ok) return held;
  const price = recentPrice(quote);
  if (!price.ok) return price;
  const placed = placedExits(levels, price.value, nowMs);
  return placed.ok ? done({ book: withExits(book, held.value, placed.value) }) : placed;
}

/** Removes one level, or both. */
export function withoutExits(book: Book, pool: PoolRef, kind?: ExitKind): Book {
  const held = book.positions[tokenKey(pool)];
  return held?.exits ? withExits(book, held, kind ? withoutLevel(held.exits, kind) : null) : book;
}

/** Sells at each trigger's quote and time, in time order. At one tick, older positions go first. */
export function applyTriggers(book: Book, triggers: readonly Trigger[], source: string): Filled {
  const filled: Filled = { book, entries: [] };
  for (const trigger of [...triggers].sort((a, b) => a.atMs - b.atMs)) {
    const { atMs: nowMs, priceUsd, liquidityUsd, kind, levelUsd, percent } = trigger;
    const held = filled.book.positions[trigger.positionId];
    if (!held) continue;
    const sold = applySell(
      filled.book,
      { pool: held, qty: portionOf(held.qty, percent), exit: { trigger: kind, levelUsd } },
      { nowMs, source, liquidityUsd, quote: { status: 'RECENT', priceUsd, ageMs: 0, cause: null } }
    );
    if (sold.ok) {
      filled.book = sold.value.book;
      filled.entries.push(...sold.value.entries);
    } else {
      // A share that rounds to nothing, or is too large to count, must not fire again and again.
      filled.book = withoutExits(filled.book, held, kind);
    }
  }
  return filled;
}

export const realizedBy = (fills: readonly Trade[]): number =>
  fills.reduce((sum, fill) => sum + (fill.realizedPnlCents ?? 0), 0);

/** Adds fills to "While you were away". */
export function withAway(book: Book, fills: readonly Trade[]): Book {
  if (fills.length === 0) return book;
  const { count = 0, realizedPnlCents = 0, trades = [] } = book.away ?? {};
  const away = {
    count: count + fills.length,
    realizedPnlCents: cents(realizedPnlCents + realizedBy(fills)),
    trades: [...trades, ...fills].slice(-MAX_AWAY_TRADES),
  };
  return { ...book, away };
}
