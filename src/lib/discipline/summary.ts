import { cents } from '@/lib/money/cents';
import { isTradeEntry, type Entry } from '@/types/book';
import type { Cents } from '@/types/primitives';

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

export function summaryOf(entries: readonly Entry[]): ProcessSummary {
  const trades = entries.filter(isTradeEntry);
  const buys = trades.filter(({ trade }) => trade.side === 'buy');
  const results = trades.flatMap(({ trade }) => trade.realizedPnlCents ?? []);
  const worst = results.reduce((least: number, result) => Math.min(least, result), 0);
  return {
    tradeCount: trades.length,
    winPercent: percentOf(results.filter((result) => result > 0).length, results.length),
    realizedCents: results.reduce((sum, result) => sum + BigInt(result), 0n),
    thesisPercent: percentOf(buys.filter(({ note }) => note).length, buys.length),
    pauseCount: trades.filter(({ pause }) => pause).length,
    capHitCount: entries.length - trades.length,
    largestLossCents: worst < 0 ? cents(worst) : null,
  };
}
