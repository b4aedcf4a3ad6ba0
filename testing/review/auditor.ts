/** Trips, totals and drawdown from the trades alone, in BigInt. It shares no code with lib/review. */
import type { Trade } from '@/types/records';

import { halfEven } from '../model/arithmetic';

const PLACES = 40;
const ONE = 10n ** BigInt(PLACES);

function unitsOf(text: string): bigint {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(PLACES, '0'));
}

const centsFor = (qty: bigint, price: bigint) => halfEven(qty * price * 100n, ONE * ONE);
const total = (amounts: bigint[]) => amounts.reduce((sum, amount) => sum + amount, 0n);
const isBuy = (trade: Trade) => trade.side === 'buy';
const qtyChange = (trade: Trade) => unitsOf(trade.qty) * (isBuy(trade) ? 1n : -1n);
const cashChange = (trade: Trade) => BigInt(isBuy(trade) ? -trade.grossCents : trade.netCents);
const tokenOf = ({ chainId, tokenAddress }: Trade) =>
  `${chainId} ${chainId === 'solana' ? tokenAddress : tokenAddress.toLowerCase()}`;

/** Slippage is 1% of the quote on either side. */
const costOf = (trade: Trade) =>
  BigInt(trade.feeCents) + centsFor(unitsOf(trade.qty), unitsOf(trade.quotePriceUsd) / 100n);

export interface AuditedTrip {
  trades: Trade[];
  /** When each trade counts: never before an earlier one of the trip. */
  timesMs: number[];
  held: bigint;
}

export function auditedTrips(trades: Trade[]): AuditedTrip[] {
  const trips: AuditedTrip[] = [];
  const latest = new Map<string, AuditedTrip>();
  for (const trade of trades) {
    let trip = latest.get(tokenOf(trade));
    if (!trip?.held) trips.push((trip = { trades: [], timesMs: [], held: 0n }));
    latest.set(tokenOf(trade), trip);
    trip.trades.push(trade);
    trip.timesMs.push(Math.max(Date.parse(trade.createdAt), trip.timesMs.at(-1) ?? -Infinity));
    trip.held += qtyChange(trade);
  }
  return trips;
}

/** A closed trip's result is the cash that it moved. An open one has realized what its sells say. */
export function tripFigures({ trades, timesMs, held }: AuditedTrip) {
  return {
    ids: trades.map(({ id }) => id),
    isOpen: held > 0n,
    result: total(trades.map(held ? (trade) => BigInt(trade.realizedPnlCents ?? 0) : cashChange)),
    spent: -total(trades.filter(isBuy).map(cashChange)),
    costs: total(trades.map(costOf)),
    heldMs: timesMs[timesMs.length - 1] - timesMs[0],
    hasStop: trades.some((trade) => trade.trigger === 'stop' || trade.stopPriceUsd),
  };
}

export function totalsAfter(trips: AuditedTrip[], sinceMs: number) {
  const trades = trips.flatMap((trip) => trip.trades.filter((_, at) => trip.timesMs[at] > sinceMs));
  return {
    tradeCount: trades.length,
    realized: total(trades.map((trade) => BigInt(trade.realizedPnlCents ?? 0))),
    costs: total(trades.map(costOf)),
    closedCount: trips.filter(({ held, timesMs }) => !held && timesMs.at(-1)! > sinceMs).length,
  };
}

export function equityAt(
  trips: AuditedTrip[],
  atMs: number,
  priceAt: (pairAddress: string, atMs: number) => string
): bigint {
  const worths = trips.map(({ trades, timesMs }) => {
    const made = trades.filter((_, at) => timesMs[at] <= atMs);
    const qty = total(made.map(qtyChange));
    const value = qty && centsFor(qty, unitsOf(priceAt(trades[0].pairAddress, atMs)));
    return total(made.map(cashChange)) + value;
  });
  return 1_000_000n + total(worths);
}

/** Tries every pair of points. */
export function deepestFall(equities: bigint[]): bigint {
  let deepest = 0n;
  equities.forEach((earlier, at) => {
    for (const later of equities.slice(at))
      if (earlier - later > deepest) deepest = earlier - later;
  });
  return deepest;
}
