import { startOfDay } from 'date-fns/startOfDay';

import { sumCents } from '@/lib/review/costs';
import type { TradeEntry } from '@/types/book';

export interface Day {
  kind: 'day';
  /** Its newest trade's, since a clock set back can bring a day twice. */
  id: string;
  startMs: number;
  /** Null with no sell, and while some of the day may still be unread. */
  realizedCents: bigint | null;
}

/** The entries in their order, with a heading wherever the local day changes. */
export function withDays(entries: readonly TradeEntry[], hasMore: boolean): (Day | TradeEntry)[] {
  const days: { id: string; startMs: number; entries: TradeEntry[] }[] = [];
  for (const entry of entries) {
    const startMs = startOfDay(entry.trade.createdAt).getTime();
    if (days.at(-1)?.startMs !== startMs) {
      days.push({ id: `day-${entry.trade.id}`, startMs, entries: [] });
    }
    days.at(-1)?.entries.push(entry);
  }
  return days.flatMap(({ entries: trades, ...day }, index) => {
    const isWhole = !hasMore || index < days.length - 1;
    const hasResult = isWhole && trades.some(({ trade }) => trade.side === 'sell');
    const realizedCents = hasResult
      ? sumCents(trades, ({ trade }) => trade.realizedPnlCents)
      : null;
    return [{ kind: 'day' as const, ...day, realizedCents }, ...trades];
  });
}
