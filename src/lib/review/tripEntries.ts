import { isPositive, minus, plus } from '@/lib/money/decimal';
import { briefOf, NONE_HELD } from '@/lib/review/briefTrades';
import type { Pace } from '@/lib/review/pace';
import { tripOf } from '@/lib/review/trips';
import { sequenceOf } from '@/lib/storage/format';
import type { HistorySlice } from '@/lib/storage/history';
import { isTradeEntry, type TradeEntry } from '@/types/book';
import type { BriefTrade, Trip } from '@/types/review';

export interface TripWithEntries {
  trip: Trip;
  /** Oldest first. */
  entries: TradeEntry[];
  damagedPages: number;
}

export interface TripSearch {
  /** Reads the token's history, newest first. */
  readSlice(from: number | undefined): Promise<HistorySlice>;
  heldQty: string;
  entryCount: number;
  /** A trade of the wanted trip. Without one, the latest trip is wanted. */
  tradeId: string | undefined;
  /** Called when the wanted trip proves to be the open one, and needs more reading. */
  onOpen?(): void;
}

/** Undoes a token's trades from what is held now, so it reads nothing older than the trip. */
async function entriesOf(
  { readSlice, heldQty, entryCount, tradeId, onOpen }: TripSearch,
  pace: Pace
): Promise<{ newestFirst: TradeEntry[]; isOpen: boolean; damagedPages: number } | null> {
  const found = { newestFirst: [] as TradeEntry[], isOpen: isPositive(heldQty), damagedPages: 0 };
  let isWanted = tradeId === undefined;
  let held = heldQty;
  for (let from: number | null | undefined; from !== null;) {
    const slice: HistorySlice = await readSlice(from);
    found.damagedPages += slice.damagedPages;
    for (const entry of slice.entries.filter(isTradeEntry)) {
      const { id, side, qty } = entry.trade;
      found.newestFirst.push(entry);
      isWanted ||= id === tradeId;
      held = side === 'buy' ? minus(held, qty) : plus(held, qty);
      if (isPositive(held)) continue;
      if (isWanted) return found;
      [found.newestFirst, found.isOpen, held] = [[], false, NONE_HELD];
    }
    if (isWanted && found.isOpen) onOpen?.();
    from = slice.next;
    const oldest = slice.entries.at(-1);
    await pace(oldest ? 1 - sequenceOf(oldest) / entryCount : 0);
  }
  return isWanted && found.newestFirst.length > 0 ? found : null;
}

export async function readTrip(search: TripSearch, pace: Pace): Promise<TripWithEntries | null> {
  const found = await entriesOf(search, (share) => pace(share * 0.8));
  if (!found) return null;
  const { isOpen, damagedPages } = found;
  const entries = found.newestFirst.reverse();
  const briefs: BriefTrade[] = [];
  for (const { trade } of entries) {
    await pace(0.8 + (0.2 * briefs.length) / entries.length);
    briefs.push(briefOf(trade, briefs.at(-1)));
  }
  // The book knows whether it is open, even where a damaged page hides a trade.
  return { trip: { ...tripOf(briefs), isOpen }, entries, damagedPages };
}
