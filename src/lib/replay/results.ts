import type { MarketData } from '@/lib/market/marketData';
import { cents } from '@/lib/money/cents';
import { playheadMs } from '@/lib/replay/kinds';
import { briefsOf } from '@/lib/review/briefTrades';
import { costsOf, sumCents } from '@/lib/review/costs';
import { drawdownOf } from '@/lib/review/drawdown';
import { equityCurve } from '@/lib/review/equityCurve';
import { tripsOf } from '@/lib/review/trips';
import { isoOf } from '@/lib/text/time';
import { sellFill, sizeAfterBuy } from '@/lib/trading/pricing';
import type { Trade } from '@/types/records';
import type { ReplayRound, RoundInProgress } from '@/types/replay';

type PricesAt = NonNullable<MarketData['pricesAt']>;

/** The first buy, sold at the round's full length with the usual costs. */
async function holdingResult(
  round: RoundInProgress,
  first: Trade,
  pricesAt: PricesAt
): Promise<number> {
  const [lastUsd] = await pricesAt(round.pool, [playheadMs(round)]);
  const fill = sellFill(sizeAfterBuy(undefined, first), first.qty, lastUsd ?? first.quotePriceUsd);
  return fill?.realizedPnlCents ?? 0;
}

/** The record of a round whose positions are all sold. `pricesAt` must reach its full length. */
export async function finishedRound(
  round: RoundInProgress,
  trades: Trade[],
  pricesAt: PricesAt,
  playedAtMs: number
): Promise<ReplayRound> {
  const briefs = briefsOf(trades);
  // Equity is read at each candle's close, and on either side of each trade.
  const closesMs = Array.from({ length: round.step + 1 }, (_, step) => playheadMs(round, step));
  const momentsMs = [...closesMs, ...briefs.flatMap(({ atMs }) => [atMs - 1, atMs])];
  const { points } = await equityCurve(
    tripsOf(briefs),
    [...new Set(momentsMs)].sort((a, b) => a - b),
    pricesAt
  );
  const [first] = trades;
  return {
    id: round.id,
    kind: round.kind,
    ...round.pool,
    startedAt: isoOf(round.startMs),
    endedAt: isoOf(playheadMs(round, round.step)),
    playedAt: isoOf(playedAtMs),
    resultCents: cents(Number(sumCents(trades, (trade) => trade.realizedPnlCents))),
    costsCents: Number(costsOf(briefs).totalCents),
    drawdownCents: Number(drawdownOf(points)?.fallCents ?? 0),
    holdingCents: cents(first ? await holdingResult(round, first, pricesAt) : 0),
    trades,
  };
}

export type RoundFigures = Record<'resultCents' | 'holdingCents' | 'costsCents', number | bigint>;

export function roundTotals(rounds: readonly ReplayRound[]): RoundFigures {
  return {
    resultCents: sumCents(rounds, (round) => round.resultCents),
    holdingCents: sumCents(rounds, (round) => round.holdingCents),
    costsCents: sumCents(rounds, (round) => round.costsCents),
  };
}
