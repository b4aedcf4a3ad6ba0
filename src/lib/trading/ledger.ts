import { MAX_POSITIONS, MIN_BUY_CENTS } from '@/constants/limits';
import { without } from '@/lib/collections';
import { capRoomCents } from '@/lib/discipline/cap';
import { checkedNotes } from '@/lib/discipline/notes';
import { pauseLeftMs, withPauseRules } from '@/lib/discipline/pauses';
import { placedExits, withoutLevel, type LevelsOrder } from '@/lib/exits/levels';
import { listingOf, poolRefOf, tokenKey } from '@/lib/market/identity';
import { cents, fitsCents } from '@/lib/money/cents';
import { compare, isPositive } from '@/lib/money/decimal';
import { ageSecOf, recentPrice, type QuoteState } from '@/lib/quotes/quoteState';
import { isoOf } from '@/lib/text/time';
import { heldThrough } from '@/lib/trading/book';
import {
  buyFill,
  movedTooFar,
  sellFill,
  sizeAfterBuy,
  sizeAfterSell,
  type Fill,
  type SellFill,
  type PositionSize,
} from '@/lib/trading/pricing';
import type { Refusal } from '@/lib/trading/refusals';
import type { Book, Change, Holding, TradeEntry } from '@/types/book';
import type { Listing, PoolRef } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Cents } from '@/types/primitives';
import type { NoteText, Trade } from '@/types/records';

export interface BuyOrder {
  pool: Listing;
  spendCents: Cents;
  /** The price that the user saw when they confirmed. */
  previewPriceUsd: string;
  notes: NoteText;
  /** Replaces both of the position's levels. Left out, the position keeps those that it has. */
  exits?: LevelsOrder;
}

export interface SellOrder {
  pool: PoolRef;
  qty: string;
  /** Set where a stop or target makes the sell. */
  exit?: Required<Pick<Trade, 'trigger' | 'levelUsd'>>;
}

/** The world at the moment of a trade. */
export interface TradeContext {
  nowMs: number;
  quote: QuoteState;
  source: string;
  /** The pool's, at that quote. */
  liquidityUsd?: number | null;
}

export type Traded = Outcome<Change & { entries: [TradeEntry] }, Refusal>;

function tradeOf(book: Book, position: Holding, fill: Fill, context: TradeContext): Trade {
  const { liquidityUsd = null } = context;
  const stopPriceUsd = position.exits?.stopPriceUsd;
  return {
    id: `trade-${book.counts.entries}`,
    side: fill.realizedPnlCents === null ? 'buy' : 'sell',
    ...poolRefOf(position),
    ...fill,
    quoteStatus: context.quote.status,
    quoteAgeSec: ageSecOf(context.quote),
    usedLastKnown: context.quote.status !== 'RECENT',
    trigger: 'manual',
    ...(stopPriceUsd && { stopPriceUsd }),
    ...(liquidityUsd !== null && { liquidityUsd }),
    source: context.source,
    createdAt: isoOf(context.nowMs),
  };
}

/** Negative for a buy. */
export const cashChangeOf = ({ side, grossCents, netCents }: Trade): number =>
  side === 'buy' ? -grossCents : netCents;

/** Books a trade's cash, counts and pause, given the positions as they stand after it. */
function posted(
  book: Book,
  positions: Book['positions'],
  entry: TradeEntry,
  nowMs: number
): Traded {
  const { portfolio, counts } = book;
  const { trade, note } = entry;
  const after = {
    ...book,
    positions,
    latestTradeMs: Math.max(book.latestTradeMs, nowMs),
    portfolio: {
      ...portfolio,
      cash: cents(portfolio.cash + cashChangeOf(trade)),
      realizedPnl: cents(portfolio.realizedPnl + (trade.realizedPnlCents ?? 0)),
    },
    counts: {
      entries: counts.entries + 1,
      trades: counts.trades + 1,
      notes: counts.notes + (note ? 1 : 0),
    },
  };
  const { book: ruled, pause } = withPauseRules(after, trade, `pause-${counts.entries}`, nowMs);
  return done({ book: ruled, entries: [pause ? { ...entry, pause } : entry] });
}

/** The rules that weigh a buy's size, in the order that their refusals are reported. */
function sizeRefusal(book: Book, pool: PoolRef, fill: Fill): Refusal | null {
  const { cash } = book.portfolio;
  const { capCents } = book.settings;
  const roomCents = capRoomCents(book, pool);
  const overCap: Refusal | null =
    capCents === null || roomCents === null ? null : { reason: 'cap-reached', roomCents, capCents };
  if (fill.grossCents < MIN_BUY_CENTS) {
    // Max asks for the room that is left, and then the cap is what stands in the way.
    return fill.grossCents === roomCents ? overCap : { reason: 'below-minimum' };
  }
  if (!isPositive(fill.qty)) return { reason: 'zero-tokens' };
  if (fill.grossCents > cash) return { reason: 'more-than-cash', cashCents: cash };
  if (!book.positions[tokenKey(pool)] && Object.keys(book.positions).length >= MAX_POSITIONS) {
    return { reason: 'too-many-positions' };
  }
  return fill.grossCents > (roomCents ?? Infinity) ? overCap : null;
}

export function applyBuy(book: Book, order: BuyOrder, context: TradeContext): Traded {
  const { pool, previewPriceUsd } = order;
  const { nowMs, quote, source } = context;
  const id = tokenKey(pool);
  const held = book.positions[id];

  if (pauseLeftMs(book, nowMs) > 0) return refused({ reason: 'paused' });
  const price = recentPrice(quote);
  if (!price.ok) return price;
  if (held && !heldThrough(book, pool).ok) return refused({ reason: 'other-pool' });
  const fill = buyFill(order.spendCents, price.value);
  const refusal = sizeRefusal(book, pool, fill);
  if (refusal) return refused(refusal);
  const notes = book.settings.packOwned ? checkedNotes(order.notes) : null;
  if (notes && !notes.ok) return refused({ reason: 'notes', problems: notes.refusal });
  if (movedTooFar(previewPriceUsd, price.value)) {
    return refused({ reason: 'price-moved', fromUsd: previewPriceUsd, toUsd: price.value });
  }
  const placed = order.exits && placedExits(order.exits, price.value, nowMs);
  if (placed && !placed.ok) return placed;

  const createdAt = isoOf(nowMs);
  const sequence = book.counts.entries;
  const position = {
    ...(held ?? { id, ...listingOf(pool), source, openedAt: createdAt, exits: null }),
    ...sizeAfterBuy(held, fill),
    updatedAt: createdAt,
    ...(placed && { exits: placed.value }),
    ...(notes && { noteAt: sequence }),
  };
  const trade = tradeOf(book, position, fill, context);
  const entry: TradeEntry = notes
    ? {
        kind: 'trade',
        trade,
        note: { id: `note-${sequence}`, tradeId: trade.id, ...notes.value, createdAt },
      }
    : { kind: 'trade', trade };
  return posted(book, { ...book.positions, [id]: position }, entry, nowMs);
}

/** The figures of a sell, for its preview and for the trade alike. */
export function plannedSell(
  held: PositionSize,
  qty: string,
  priceUsd: string | null
): Outcome<SellFill, Refusal> {
  if (priceUsd === null) return refused({ reason: 'no-price' });
  if (!isPositive(qty)) return refused({ reason: 'not-positive' });
  if (compare(qty, held.qty) > 0) return refused({ reason: 'more-than-held', heldQty: held.qty });
  const fill = sellFill(held, qty, priceUsd);
  return fill ? done(fill) : refused({ reason: 'too-large' });
}

export function applySell(book: Book, order: SellOrder, context: TradeContext): Traded {
  const { pool, qty, exit } = order;
  const found = heldThrough(book, pool);
  if (!found.ok) return found;
  const [id, held] = [tokenKey(pool), found.value];
  const plan = plannedSell(held, qty, context.quote.priceUsd);
  if (!plan.ok) return plan;
  const fill = plan.value;
  // Cash plus all cost basis bounds every stored amount, so that sum has to stay exact.
  const { startingCash, realizedPnl } = book.portfolio;
  if (!fitsCents(BigInt(startingCash + realizedPnl) + BigInt(fill.realizedPnlCents))) {
    return refused({ reason: 'too-large' });
  }

  const trade = { ...tradeOf(book, held, fill, context), ...exit };
  const exits = exit?.trigger === 'target' ? withoutLevel(held.exits, 'target') : held.exits;
  const left = sizeAfterSell(held, fill);
  const positions = isPositive(left.qty)
    ? { ...book.positions, [id]: { ...held, ...left, exits, updatedAt: trade.createdAt } }
    : without(book.positions, id);
  return posted(book, positions, { kind: 'trade', trade }, context.nowMs);
}
