import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { costsOf, sumCents, type Costs } from '@/lib/review/costs';
import type { Trip } from '@/types/review';

const RANGE_MS = {
  '24h': millisecondsInDay,
  '7d': 7 * millisecondsInDay,
  '30d': 30 * millisecondsInDay,
  All: Infinity,
};
export type Range = keyof typeof RANGE_MS;

export const RANGES = Object.keys(RANGE_MS) as Range[];

/** To the minute, so that figures worked out moments apart agree. */
export const rangeStartMs = (range: Range, nowMs: number): number =>
  nowMs - (nowMs % millisecondsInMinute) - RANGE_MS[range];

export interface RangeTotals {
  tradeCount: number;
  realizedCents: bigint;
  costs: Costs;
  /** The trips that closed in the range, oldest first. */
  closed: Trip[];
}

/** A trade at `sinceMs` itself is outside the range, as it is inside the curve's first point. */
export function totalsSince(trips: readonly Trip[], sinceMs: number): RangeTotals {
  const recent = trips.filter(({ last }) => last.atMs > sinceMs);
  const trades = recent.flatMap((trip) => trip.trades.filter(({ atMs }) => atMs > sinceMs));
  return {
    tradeCount: trades.length,
    realizedCents: sumCents(trades, ({ realizedCents }) => realizedCents),
    costs: costsOf(trades),
    closed: recent.filter(({ isOpen }) => !isOpen),
  };
}
