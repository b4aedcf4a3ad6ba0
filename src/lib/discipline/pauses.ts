import { millisecondsInMinute } from 'date-fns/constants';

import { RAPID_BUYS } from '@/constants/limits';
import { isoOf } from '@/lib/text/time';
import type { Book } from '@/types/book';
import type { PackRules, PauseEvent, PauseReason, Trade } from '@/types/records';

interface Ruled {
  book: Book;
  pause?: PauseEvent;
}

export function pauseLeftMs({ settings, pauseLengthMs }: Book, nowMs: number): number {
  if (settings.pauseUntil === null) return 0;
  return Math.max(0, Math.min(Date.parse(settings.pauseUntil) - nowMs, pauseLengthMs));
}

/**
 * Forgets a pause that has ended, so that a clock set back cannot revive it, and pulls in the end
 * of one that such a clock has stretched. Returns the same book where neither applies.
 */
export function withPauseSettled(book: Book, nowMs: number): Book {
  const { settings } = book;
  if (settings.pauseUntil === null) return book;
  const leftMs = pauseLeftMs(book, nowMs);
  if (leftMs === 0) {
    return {
      ...book,
      pauseLengthMs: 0,
      settings: { ...settings, pauseUntil: null, pauseReason: null },
    };
  }
  const pauseUntil = isoOf(nowMs + leftMs);
  return pauseUntil === settings.pauseUntil
    ? book
    : { ...book, settings: { ...settings, pauseUntil } };
}

/** Only buys made after the rapid-buy pause is switched on count toward it. */
export function withRules(book: Book, rules: Partial<PackRules>): Book {
  const buyTimesMs = book.settings.rapidOn ? book.buyTimesMs : [];
  return { ...book, buyTimesMs, settings: { ...book.settings, ...rules } };
}

/** The later end wins. An exit's pause may start before the one that is running. */
function paused(book: Book, reason: PauseReason, minutes: number, id: string, atMs: number): Ruled {
  const lengthMs = minutes * millisecondsInMinute;
  const pause = { id, reason, startedAt: isoOf(atMs), endsAt: isoOf(atMs + lengthMs) };
  const { pauseUntil } = book.settings;
  if (pauseUntil !== null && Date.parse(pauseUntil) >= atMs + lengthMs) {
    const overlaps = Date.parse(pauseUntil) - book.pauseLengthMs <= atMs + lengthMs;
    return { book, pause: overlaps ? { ...pause, resumesAt: pauseUntil } : pause };
  }
  const settings = { ...book.settings, pauseUntil: pause.endsAt, pauseReason: reason };
  return { book: { ...book, settings, pauseLengthMs: lengthMs }, pause };
}

/** Starts the pause that a trade triggers, if any. */
export function withPauseRules(book: Book, trade: Trade, pauseId: string, nowMs: number): Ruled {
  const {
    packOwned,
    lossPauseOn,
    lossPauseMin,
    rapidOn,
    rapidCount,
    rapidWindowMin,
    rapidPauseMin,
  } = book.settings;
  if (!packOwned) return { book };
  if (trade.realizedPnlCents !== null) {
    const triggers = lossPauseOn && trade.realizedPnlCents < 0;
    return triggers ? paused(book, 'loss', lossPauseMin, pauseId, nowMs) : { book };
  }
  if (!rapidOn) return { book };
  const buyTimesMs = [...book.buyTimesMs, nowMs].slice(-RAPID_BUYS.max);
  const sinceMs = nowMs - rapidWindowMin * millisecondsInMinute;
  const inWindow = buyTimesMs.filter((atMs) => atMs >= sinceMs && atMs <= nowMs);
  return inWindow.length >= rapidCount
    ? paused({ ...book, buyTimesMs: [] }, 'rapid', rapidPauseMin, pauseId, nowMs)
    : { book: { ...book, buyTimesMs } };
}
