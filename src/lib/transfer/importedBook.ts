import { millisecondsInMinute } from 'date-fns/constants';

import { PAUSE_MINUTES } from '@/constants/limits';
import { pauseLeftMs, withPauseSettled } from '@/lib/discipline/pauses';
import { tokenKey } from '@/lib/market/identity';
import { compare, minus, plus } from '@/lib/money/decimal';
import { newBook } from '@/lib/trading/book';
import type { FileRecords } from '@/lib/transfer/fileRecords';
import type { Book, Entry, Holding } from '@/types/book';

type Entries = readonly (Entry | null)[];

/** Walks back through each position's trades to its latest note, or to the buy that opened it. */
function holdingsOf({ positions }: FileRecords, entries: Entries): Book['positions'] {
  const holdings = new Map<string, Holding>(positions.map((held) => [held.id, { ...held }]));
  const qtyBefore = new Map(positions.map(({ id, qty }) => [id, qty]));
  for (let sequence = entries.length - 1; sequence >= 0 && qtyBefore.size > 0; sequence -= 1) {
    const entry = entries[sequence];
    if (entry?.kind !== 'trade') continue;
    const { trade, note } = entry;
    const token = tokenKey(trade);
    const [holding, qty] = [holdings.get(token), qtyBefore.get(token)];
    if (!holding || !qty) continue;
    if (note) holding.noteAt = sequence;
    const isBuy = trade.side === 'buy';
    if (note || (isBuy && compare(trade.qty, qty) >= 0)) qtyBefore.delete(token);
    else qtyBefore.set(token, (isBuy ? minus : plus)(qty, trade.qty));
  }
  return Object.fromEntries(holdings);
}

/** What was left of the file's pause, which bounds it as a pause's own length does. */
function pauseLengthOf({ settings, exportedAt }: FileRecords): number {
  const leftMs = Date.parse(settings.pauseUntil ?? exportedAt) - Date.parse(exportedAt);
  return Math.max(0, Math.min(leftMs, PAUSE_MINUTES.max * millisecondsInMinute));
}

/** The book that the file alone gives, without the pack. */
export function bookOf(file: FileRecords, entries: Entries): Book {
  const { portfolio, trades, notes, watchlist, clockChanges } = file;
  const fresh = newBook(portfolio.id, 0);
  // Trades from before a change of the clock was accepted may lie in the future.
  const dated = clockChanges > 0 ? trades.slice(-1) : trades;
  return {
    ...fresh,
    portfolio,
    settings: { ...fresh.settings, ...file.settings },
    positions: holdingsOf(file, entries),
    watchlist: Object.fromEntries(watchlist.map((item) => [item.id, item])),
    counts: { entries: entries.length, trades: trades.length, notes: notes.length },
    pauseLengthMs: pauseLengthOf(file),
    latestTradeMs: dated.reduce((ms, { createdAt }) => Math.max(ms, Date.parse(createdAt)), 0),
    clockChanges,
  };
}

/** Puts back what belongs to this device: the pack, and a pause that is running here. */
export function bookOnDevice(imported: Book, current: Book | null, nowMs: number): Book {
  if (!current) return withPauseSettled(imported, nowMs);
  const { packOwned, purchaseToken } = current.settings;
  const { settings, pauseLengthMs } = pauseLeftMs(current, nowMs) > 0 ? current : imported;
  const { pauseUntil, pauseReason } = settings;
  const book = {
    ...imported,
    settings: { ...imported.settings, packOwned, purchaseToken, pauseUntil, pauseReason },
    pauseLengthMs,
    clockEpoch: current.clockEpoch,
    chartChoice: current.chartChoice,
  };
  return withPauseSettled(book, nowMs);
}
