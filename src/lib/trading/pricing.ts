import { FEE_RATE, PRICE_MOVE_RATE, SLIPPAGE_RATE } from '@/constants/limits';
import { cents, fitsCents } from '@/lib/money/cents';
import {
  compare,
  distance,
  dollarsOf,
  fineQuotient,
  minus,
  nearestCents,
  nearestWhole,
  plus,
  quantityQuotient,
  times,
  wholeQuotient,
} from '@/lib/money/decimal';
import type { Cents } from '@/types/primitives';
import type { Position, Trade } from '@/types/records';

const BUY_FACTOR = plus('1', SLIPPAGE_RATE);
const SELL_FACTOR = minus('1', SLIPPAGE_RATE);

export type Stake = Pick<Position, 'qty' | 'costBasis'>;
export type Fill = Pick<
  Trade,
  | 'qty'
  | 'quotePriceUsd'
  | 'effectivePriceUsd'
  | 'grossCents'
  | 'feeCents'
  | 'netCents'
  | 'realizedPnlCents'
>;
export type SellFill = Fill & { realizedPnlCents: Cents };

function afterFee(grossCents: Cents): Pick<Fill, 'grossCents' | 'feeCents' | 'netCents'> {
  const feeCents = cents(Number(nearestWhole(times(BigInt(grossCents), FEE_RATE))));
  return { grossCents, feeCents, netCents: cents(grossCents - feeCents) };
}

export function buyFill(spendCents: Cents, quotePriceUsd: string): Fill {
  const amounts = afterFee(spendCents);
  const effectivePriceUsd = times(quotePriceUsd, BUY_FACTOR);
  const qty = quantityQuotient(dollarsOf(amounts.netCents), effectivePriceUsd);
  return { qty, quotePriceUsd, effectivePriceUsd, ...amounts, realizedPnlCents: null };
}

/** Null where the proceeds are too large to count exactly. */
export function sellFill(stake: Stake, qty: string, quotePriceUsd: string): SellFill | null {
  const effectivePriceUsd = times(quotePriceUsd, SELL_FACTOR);
  const gross = nearestCents(effectivePriceUsd, qty);
  if (!fitsCents(gross)) return null;
  const amounts = afterFee(cents(Number(gross)));
  const basisOut = Number(wholeQuotient(times(BigInt(stake.costBasis), qty), stake.qty));
  const realizedPnlCents = cents(amounts.netCents - basisOut);
  return { qty, quotePriceUsd, effectivePriceUsd, ...amounts, realizedPnlCents };
}

export function stakeAfterBuy(stake: Stake | undefined, fill: Fill): Stake {
  return {
    qty: plus(stake?.qty ?? '0', fill.qty),
    costBasis: cents((stake?.costBasis ?? 0) + fill.grossCents),
  };
}

export function stakeAfterSell(stake: Stake, fill: SellFill): Stake {
  const basisOut = fill.netCents - fill.realizedPnlCents;
  return { qty: minus(stake.qty, fill.qty), costBasis: cents(stake.costBasis - basisOut) };
}

export function portionOf(qty: string, percent: number): string {
  return quantityQuotient(times(qty, String(percent)), '100');
}

export function averageCost({ qty, costBasis }: Stake): string {
  return fineQuotient(dollarsOf(costBasis), qty);
}

/** The quote at which selling everything returns the cost basis. */
export function breakEvenPrice(stake: Stake): string {
  return fineQuotient(averageCost(stake), times(SELL_FACTOR, minus('1', FEE_RATE)));
}

export function movedTooFar(previewPriceUsd: string, priceUsd: string): boolean {
  return compare(distance(priceUsd, previewPriceUsd), times(previewPriceUsd, PRICE_MOVE_RATE)) > 0;
}
