import { millisecondsInHour } from 'date-fns/constants';

import { SUMMARY_HOURS } from '@/constants/limits';
import { cents } from '@/lib/money/cents';
import { wholeQuotient } from '@/lib/money/decimal';
import { sumCents } from '@/lib/review/costs';
import { heldMs } from '@/lib/review/trips';
import { isTradeEntry, type Entry } from '@/types/book';
import type { Cents } from '@/types/primitives';
import type { Trip } from '@/types/review';

export interface ProcessSummary {
  tradeCount: number;
  /** Null where there is nothing to divide by. */
  winPercent: number | null;
  realizedCents: bigint;
  thesisPercent: number | null;
  pauseCount: number;
  capHitCount: number;
  largestLossCents: Cents | null;
}

const percentOf = (part: number, whole: number): number | null =>
  whole ? (part / whole) * 100 : null;

const sellResults = (entries: readonly Entry[]): Cents[] =>
  entries.filter(isTradeEntry).flatMap(({ trade }) => trade.realizedPnlCents ?? []);

export function summaryOf(entries: readonly Entry[]): ProcessSummary {
  const trades = entries.filter(isTradeEntry);
  const buys = trades.filter(({ trade }) => trade.side === 'buy');
  const results = sellResults(trades);
  const worst = results.reduce((least: number, result) => Math.min(least, result), 0);
  return {
    tradeCount: trades.length,
    winPercent: percentOf(results.filter((result) => result > 0).length, results.length),
    realizedCents: sumCents(results, (result) => result),
    thesisPercent: percentOf(buys.filter(({ note }) => note).length, buys.length),
    pauseCount: trades.filter(({ pause }) => pause).length,
    capHitCount: entries.length - trades.length,
    largestLossCents: worst < 0 ? cents(worst) : null,
  };
}

/** Over sells, as the win rate is. */
export interface SellAverages {
  averageWinCents: bigint | null;
  averageLossCents: bigint | null;
}

/** Over closed trips. */
export interface TripHabits {
  winnersHeldMs: number | null;
  losersHeldMs: number | null;
  stopPercent: number | null;
}

function averageCents(results: readonly number[]): bigint | null {
  if (results.length === 0) return null;
  return wholeQuotient(String(sumCents(results, (result) => result)), String(results.length));
}

export function sellAveragesOf(entries: readonly Entry[]): SellAverages {
  const results = sellResults(entries);
  return {
    averageWinCents: averageCents(results.filter((result) => result > 0)),
    averageLossCents: averageCents(results.filter((result) => result < 0)),
  };
}

const averageHeldMs = (trips: readonly Trip[]): number | null =>
  trips.length ? trips.reduce((sum, trip) => sum + heldMs(trip), 0) / trips.length : null;

export function tripHabitsOf(closed: readonly Trip[]): TripHabits {
  return {
    winnersHeldMs: averageHeldMs(closed.filter(({ realizedCents }) => realizedCents > 0)),
    losersHeldMs: averageHeldMs(closed.filter(({ realizedCents }) => realizedCents < 0)),
    stopPercent: percentOf(closed.filter(({ hasStop }) => hasStop).length, closed.length),
  };
}

export interface Weeks<Figures> {
  thisWeek: Figures;
  lastWeek: Figures;
}

export const WEEK_MS = SUMMARY_HOURS * millisecondsInHour;

/** The figures of the last seven days, and of the seven before. */
export function byWeek<Item, Figures>(
  items: readonly Item[],
  timeOf: (item: Item) => number,
  nowMs: number,
  figuresOf: (items: Item[]) => Figures
): Weeks<Figures> {
  const between = (fromMs: number, untilMs: number): Figures =>
    figuresOf(items.filter((item) => timeOf(item) >= fromMs && timeOf(item) < untilMs));
  return {
    thisWeek: between(nowMs - WEEK_MS, Infinity),
    lastWeek: between(nowMs - 2 * WEEK_MS, nowMs - WEEK_MS),
  };
}
