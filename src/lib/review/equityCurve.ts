import { STARTING_CASH_CENTS } from '@/constants/limits';
import { poolKey } from '@/lib/market/identity';
import type { MarketData } from '@/lib/market/marketData';
import { nearestCents } from '@/lib/money/decimal';
import { NONE_HELD } from '@/lib/review/briefTrades';
import { createPace, type Pace } from '@/lib/review/pace';
import type { PoolRef } from '@/types/market';
import type { EquityPoint, Trip } from '@/types/review';

export interface Curve {
  points: EquityPoint[];
  /** False where a point is left out, because something held then had no price. */
  isComplete: boolean;
}

/** The index of the first moment at or after `atMs`. */
function firstFrom(momentsMs: readonly number[], atMs: number): number {
  let [low, high] = [0, momentsMs.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((momentsMs[middle] ?? Infinity) < atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface Valued extends EquityPoint {
  isPriced: boolean;
}

interface HeldPool {
  pool: PoolRef;
  held: { point: Valued; qty: string }[];
}

/** Cash plus positions at each of the rising moments, once the trades made by then are counted. */
export async function equityCurve(
  trips: readonly Trip[],
  momentsMs: readonly number[],
  pricesAt: NonNullable<MarketData['pricesAt']>,
  pace: Pace = createPace()
): Promise<Curve> {
  const points = momentsMs.map((atMs): Valued => ({ atMs, equityCents: 0n, isPriced: true }));
  const pools = new Map<string, HeldPool>();
  for (const { trades } of trips) {
    trades.forEach(({ pool, atMs, cashCents, heldQty }, index) => {
      const from = firstFrom(momentsMs, atMs);
      const next = points[from];
      if (next) next.equityCents += BigInt(cashCents);
      const until = firstFrom(momentsMs, trades[index + 1]?.atMs ?? Infinity);
      if (heldQty === NONE_HELD || from === until) return;
      const entry = pools.get(poolKey(pool)) ?? { pool, held: [] };
      pools.set(poolKey(pool), entry);
      for (const point of points.slice(from, until)) entry.held.push({ point, qty: heldQty });
    });
  }
  // So far each point holds the cash that moved since the one before.
  let cashCents = BigInt(STARTING_CASH_CENTS);
  for (const point of points) point.equityCents = cashCents += point.equityCents;

  for (const [index, { pool, held }] of [...pools.values()].entries()) {
    await pace(index / pools.size);
    const prices = await pricesAt(
      pool,
      held.map(({ point }) => point.atMs)
    );
    held.forEach(({ point, qty }, at) => {
      const priceUsd = prices[at];
      if (priceUsd) point.equityCents += nearestCents(priceUsd, qty);
      else point.isPriced = false;
    });
  }
  const priced = points.filter(({ isPriced }) => isPriced);
  return {
    points: priced.map(({ atMs, equityCents }) => ({ atMs, equityCents })),
    isComplete: priced.length === points.length,
  };
}
