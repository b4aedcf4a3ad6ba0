import { assert } from '@/lib/assert';
import { tokenKey } from '@/lib/market/identity';
import { NONE_HELD } from '@/lib/review/briefTrades';
import { sumCents } from '@/lib/review/costs';
import type { PoolRef } from '@/types/market';
import type { BriefTrade, Trip } from '@/types/review';

export function tripOf(trades: readonly BriefTrade[]): Trip {
  const [first, last] = [trades[0], trades.at(-1)];
  assert(first && last, 'a trip has a trade');
  return {
    trades,
    first,
    last,
    isOpen: last.heldQty !== NONE_HELD,
    spentCents: sumCents(trades, ({ cashCents }) => Math.max(0, -cashCents)),
    proceedsCents: sumCents(trades, ({ cashCents }) => Math.max(0, cashCents)),
    realizedCents: sumCents(trades, ({ realizedCents }) => realizedCents),
    hasStop: trades.some(({ hasStop }) => hasStop),
  };
}

export const heldMs = ({ first, last }: Trip): number => last.atMs - first.atMs;

/** Sorts trades into trips as they come, oldest first. */
export interface TripSorter {
  add(trade: BriefTrade): void;
  /** The latest trade of the token's open trip. */
  latestIn(token: PoolRef): BriefTrade | undefined;
  /** Closed trips in the order that they closed, then the open ones. */
  trips(): Trip[];
}

export function createTripSorter(): TripSorter {
  const open = new Map<string, BriefTrade[]>();
  const closed: Trip[] = [];
  return {
    add(trade) {
      const key = tokenKey(trade.pool);
      const trades = open.get(key) ?? [];
      trades.push(trade);
      open.set(key, trades);
      if (trade.heldQty !== NONE_HELD) return;
      open.delete(key);
      closed.push(tripOf(trades));
    },
    latestIn: (token) => open.get(tokenKey(token))?.at(-1),
    trips: () => closed.concat(Array.from(open.values(), (trades) => tripOf([...trades]))),
  };
}

export function tripsOf(trades: readonly BriefTrade[]): Trip[] {
  const sorter = createTripSorter();
  trades.forEach(sorter.add);
  return sorter.trips();
}
