import { FEE_RATE, SLIPPAGE_RATE } from '@/constants/limits';
import { chunksOf } from '@/lib/collections';
import type { MarketData } from '@/lib/market/marketData';
import { uniform } from '@/lib/market/sample/portableMath';
import { sumCents } from '@/lib/review/costs';
import { createPace, type Pace } from '@/lib/review/pace';
import type { BriefTrade, Trip } from '@/types/review';

const { floor, max, min, round } = Math;

export const PICKERS = 1000;
export const LUCK_TRIPS = { min: 10, max: 100 };
const TRADES_AT_ONCE = 32;
const [SLIPPAGE, FEE] = [Number(SLIPPAGE_RATE), Number(FEE_RATE)];

type PeerPrices = NonNullable<MarketData['peerPrices']>;

export interface Luck {
  tripCount: number;
  /** Trips that had no pools to compare with. Neither side counts them. */
  leftOutCount: number;
  resultCents: bigint;
  /** Each picker's result, lowest first. */
  pickersCents: number[];
  /** The pickers on each side of the user. The rest tied. */
  worseCount: number;
  betterCount: number;
}

interface Copy {
  qty: number;
  resultCents: number;
}

/** The ledger's formulas in floats, since a comparison makes tens of thousands of these trades. */
function copyTrade(copy: Copy, trade: BriefTrade, heldBefore: number, priceUsd: number): void {
  if (trade.realizedCents === null) {
    copy.qty += (-trade.cashCents - trade.feeCents) / 100 / (priceUsd * (1 + SLIPPAGE));
    copy.resultCents += trade.cashCents;
    return;
  }
  const kept = heldBefore && (copy.qty * Number(trade.heldQty)) / heldBefore;
  const grossCents = round((copy.qty - kept) * priceUsd * (1 - SLIPPAGE) * 100);
  copy.qty = kept;
  copy.resultCents += grossCents - round(grossCents * FEE);
}

/** What the trip's dollars in, shares out and times would have made in each comparable pool. */
export async function peerResults(
  { trades, first }: Trip,
  peerPrices: PeerPrices,
  pause: () => Promise<void>
): Promise<number[]> {
  const copies: Copy[] = [];
  let held = 0;
  for (const batch of chunksOf(trades, TRADES_AT_ONCE)) {
    await pause();
    // The first moment chooses the pools, so each batch starts with the entry's.
    const rows = await peerPrices(first.pool, [first.atMs, ...batch.map(({ atMs }) => atMs)]);
    if (rows.length === 0) return [];
    batch.forEach((trade, index) => {
      rows.forEach((prices, peer) => {
        copies[peer] ??= { qty: 0, resultCents: 0 };
        copyTrade(copies[peer], trade, held, Number(prices[index + 1]));
      });
      held = Number(trade.heldQty);
    });
  }
  return copies.map(({ resultCents }) => resultCents);
}

/** Compares the latest of the closed trips with seeded random pickers. */
export async function luckOf(
  closed: readonly Trip[],
  peerPrices: PeerPrices,
  pace: Pace = createPace()
): Promise<Luck> {
  const latest = closed.slice(-LUCK_TRIPS.max);
  const compared: Trip[] = [];
  let pickersCents = new Array<number>(PICKERS).fill(0);
  for (const [index, trip] of latest.entries()) {
    const results = await peerResults(trip, peerPrices, () => pace(index / latest.length));
    if (results.length === 0) continue;
    compared.push(trip);
    pickersCents = pickersCents.map(
      (sum, picker) => sum + (results[floor(uniform(picker, index) * results.length)] ?? 0)
    );
  }
  const resultCents = sumCents(compared, (trip) => trip.realizedCents);
  // Floats can be a cent off on a trip, which must not break a tie.
  const leads = pickersCents.map((cents) => cents - Number(resultCents));
  return {
    tripCount: compared.length,
    leftOutCount: latest.length - compared.length,
    resultCents,
    pickersCents: pickersCents.sort((a, b) => a - b),
    worseCount: leads.filter((lead) => lead < -compared.length).length,
    betterCount: leads.filter((lead) => lead > compared.length).length,
  };
}

/** The result that `share` of the pickers stayed under. */
export const pickerAt = ({ pickersCents }: Luck, share: number): number =>
  pickersCents[round(share * (PICKERS - 1))] ?? 0;

export interface Spread {
  counts: number[];
  lowCents: number;
  highCents: number;
  /** The user's result between the two ends, from 0 to 1. */
  place: number;
}

/** Counts the pickers in equal columns. The outer 1% would flatten the rest, so they are left off. */
export function spreadOf(luck: Luck, columns: number): Spread {
  const resultCents = Number(luck.resultCents);
  const lowCents = min(resultCents, pickerAt(luck, 0.01));
  const highCents = max(resultCents, pickerAt(luck, 0.99));
  const placeOf = (cents: number): number =>
    highCents > lowCents ? (cents - lowCents) / (highCents - lowCents) : 0.5;
  const shown = luck.pickersCents
    .filter((cents) => cents >= lowCents && cents <= highCents)
    .map((cents) => min(columns - 1, floor(placeOf(cents) * columns)));
  const counts = Array.from(
    { length: columns },
    (_, at) => shown.filter((column) => column === at).length
  );
  return { counts, lowCents, highCents, place: placeOf(resultCents) };
}
