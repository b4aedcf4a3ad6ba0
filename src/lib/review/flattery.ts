import type { MarketData } from '@/lib/market/marketData';
import { cents } from '@/lib/money/cents';
import type { Pace } from '@/lib/review/pace';
import { sellFill } from '@/lib/trading/pricing';
import { thinPoolCents } from '@/lib/trading/thinPool';
import type { Trade } from '@/types/records';

export interface Gap {
  /** What the simulator gave. */
  givenCents: bigint;
  /** About what a real market would have. */
  realCents: bigint;
}

/** Where a trip's fills were kinder than a real market's. Each sums only the trades of its kind. */
export interface Flattery {
  lastKnown?: Gap;
  thinBuys?: Gap;
  thinSells?: Gap;
}

function widened(gap: Gap | undefined, givenCents: number, realCents: number): Gap {
  return {
    givenCents: (gap?.givenCents ?? 0n) + BigInt(givenCents),
    realCents: (gap?.realCents ?? 0n) + BigInt(realCents),
  };
}

export async function flatteryOf(
  trades: readonly Trade[],
  pastQuote: MarketData['pastQuote'],
  pace: Pace
): Promise<Flattery> {
  const flattery: Flattery = {};
  for (const [index, trade] of trades.entries()) {
    await pace(index / trades.length);
    const { qty, side, usedLastKnown } = trade;
    const needsPast = usedLastKnown || trade.liquidityUsd === undefined;
    const past = needsPast ? await pastQuote?.(trade, Date.parse(trade.createdAt)) : undefined;
    const trueFill =
      usedLastKnown && past?.priceUsd
        ? sellFill({ qty, costBasis: cents(0) }, qty, past.priceUsd)
        : null;
    if (trueFill) {
      flattery.lastKnown = widened(flattery.lastKnown, trade.netCents, trueFill.netCents);
    }
    const { grossCents } = trueFill ?? trade;
    const pooledCents = thinPoolCents(grossCents, past?.liquidityUsd ?? trade.liquidityUsd);
    if (pooledCents === null) continue;
    const kind = side === 'buy' ? 'thinBuys' : 'thinSells';
    flattery[kind] = widened(flattery[kind], trade.grossCents, pooledCents);
  }
  return flattery;
}
