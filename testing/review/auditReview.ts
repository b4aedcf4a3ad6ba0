import { costsOf } from '@/lib/review/costs';
import { drawdownOf } from '@/lib/review/drawdown';
import { curveMoments } from '@/lib/review/curveMoments';
import { equityCurve } from '@/lib/review/equityCurve';
import { totalsSince } from '@/lib/review/ranges';
import { readTrip } from '@/lib/review/tripEntries';
import { heldMs } from '@/lib/review/trips';
import type { Simulator } from '@/stores/simulator';
import { isTradeEntry } from '@/types/book';
import type { Trip } from '@/types/review';

import { agree } from '../model/audit';
import { auditedTrips, deepestFall, equityAt, totalsAfter, tripFigures } from './auditor';

export const unpaced = async () => {};

/** Enough points to find a wrong one, and few enough for the auditor's slow way. */
const AUDITED_POINTS = 12;

const figuresOf = (trip: Trip): ReturnType<typeof tripFigures> => ({
  ids: trip.trades.map(({ id }) => id),
  isOpen: trip.isOpen,
  result: trip.realizedCents,
  spent: trip.spentCents,
  costs: costsOf(trip.trades).totalCents,
  heldMs: heldMs(trip),
  hasStop: trip.hasStop,
});

const lineOf = (figures: object) => Object.values(figures).join(' ');

/** Checks all that Review derives from the open record against the auditor. It asks no provider. */
export async function auditReview({ record, review }: Pick<Simulator, 'record' | 'review'>) {
  const root = record.root()!;
  const { entries } = await record.history.slice(root, {});
  const trades = entries.filter(isTradeEntry).map(({ trade }) => trade);
  const audited = auditedTrips(trades.reverse());
  const { trips } = await review.trips(root, unpaced);

  const expected = audited.map(tripFigures);
  agree(
    'Every trip is right',
    trips.map(figuresOf).map(lineOf).sort(),
    expected.map(lineOf).sort()
  );
  const results = expected.reduce((sum, { result }) => sum + result, 0n);
  agree('Trips add up to realized P&L', root.book.portfolio.realizedPnl, results);

  const middle = audited[audited.length >> 1];
  if (!middle) return;
  const token = middle.trades[0];
  const held = Object.values(root.book.positions).find(
    ({ chainId, tokenAddress }) =>
      chainId === token.chainId && tokenAddress.toLowerCase() === token.tokenAddress.toLowerCase()
  );
  const found = await readTrip(
    {
      readSlice: (from) => record.history.slice(root, { token, atLeast: 1, from }),
      heldQty: held?.qty ?? '0',
      entryCount: root.book.counts.entries,
      tradeId: token.id,
    },
    unpaced
  );
  agree('A trip’s page finds it', lineOf(figuresOf(found!.trip)), lineOf(tripFigures(middle)));

  const quotes = new Map(trades.map((trade) => [trade.pairAddress.toLowerCase(), trade]));
  const priceAt = (pairAddress: string, atMs: number) => {
    const { quotePriceUsd, effectivePriceUsd } = quotes.get(pairAddress.toLowerCase())!;
    return atMs % 7 < 3 ? quotePriceUsd : effectivePriceUsd;
  };
  const untilMs = trips.reduce((latest, { last }) => Math.max(latest, last.atMs + 1), 0);
  for (const sinceMs of [-Infinity, middle.timesMs[0]]) {
    const { tradeCount, realizedCents, costs, closed } = totalsSince(trips, sinceMs);
    agree(
      'A range’s totals are right',
      [tradeCount, realizedCents, costs.totalCents, closed.length],
      Object.values(totalsAfter(audited, sinceMs))
    );
    const every = curveMoments(trips, sinceMs, untilMs);
    const moments = every.filter((_, at) => at % Math.ceil(every.length / AUDITED_POINTS) === 0);
    const { points } = await equityCurve(
      trips,
      moments,
      async (pool, momentsMs) => momentsMs.map((atMs) => priceAt(pool.pairAddress, atMs)),
      unpaced
    );
    const equities = moments.map((atMs) => equityAt(audited, atMs, priceAt));
    agree(
      'The curve is cash plus positions',
      points.map(({ equityCents }) => equityCents),
      equities
    );
    agree(
      'The drawdown is its deepest fall',
      drawdownOf(points)?.fallCents ?? 0n,
      deepestFall(equities)
    );
  }
}
