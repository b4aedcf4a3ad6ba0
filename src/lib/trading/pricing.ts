import { FEE_RATE, PRICE_MOVE_RATE, SLIPPAGE_RATE } from '@/constants/limits';
import { cents, fitsCents } from '@/lib/money/cents';
import {
  compare,
  distance,
  dollarsOf,
  fineQuotient,
  isPositive,
  minus,
  nearestCents,
  nearestWhole,
  plus,
  quantityQuotient,
  sixDigitsUp,
  times,
  wholeQuotient,
} from '@/lib/money/decimal';
import type { Cents } from '@/types/primitives';
import type { Position, Trade } from '@/types/records';

const BUY_FACTOR = plus('1', SLIPPAGE_RATE);
const SELL_FACTOR = minus('1', SLIPPAGE_RATE);

export type PositionSize = Pick<Position, 'qty' | 'costBasis'>;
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
export function sellFill(size: PositionSize, qty: string, quotePriceUsd: string): SellFill | null {
  const effectivePriceUsd = times(quotePriceUsd, SELL_FACTOR);
  const gross = nearestCents(effectivePriceUsd, qty);
  if (!fitsCents(gross)) return null;
  const amounts = afterFee(cents(Number(gross)));
  const basisOut = Number(wholeQuotient(times(BigInt(size.costBasis), qty), size.qty));
  const realizedPnlCents = cents(amounts.netCents - basisOut);
  return { qty, quotePriceUsd, effectivePriceUsd, ...amounts, realizedPnlCents };
}

export function sizeAfterBuy(size: PositionSize | undefined, fill: Fill): PositionSize {
  return {
    qty: plus(size?.qty ?? '0', fill.qty),
    costBasis: cents((size?.costBasis ?? 0) + fill.grossCents),
  };
}

export function sizeAfterSell(size: PositionSize, fill: SellFill): PositionSize {
  const basisOut = fill.netCents - fill.realizedPnlCents;
  return { qty: minus(size.qty, fill.qty), costBasis: cents(size.costBasis - basisOut) };
}

/** True where a sell would leave tokens that are worth under a cent. */
export function leavesDust(size: PositionSize, fill: SellFill): boolean {
  const leftUsd = times(minus(size.qty, fill.qty), fill.effectivePriceUsd);
  return isPositive(leftUsd) && compare(leftUsd, '0.01') < 0;
}

export function portionOf(qty: string, percent: number | string): string {
  return quantityQuotient(times(qty, String(percent)), '100');
}

export function averageCost({ qty, costBasis }: PositionSize): string {
  return fineQuotient(dollarsOf(costBasis), qty);
}

/**
 * The quote at which selling everything returns the cost basis, rounded up to what is shown. The
 * ledger's two roundings lose under a cent together, so the whole cents never fall short.
 */
export function breakEvenPrice({ qty, costBasis }: PositionSize): string {
  const keptShare = times(SELL_FACTOR, minus('1', FEE_RATE));
  return sixDigitsUp(fineQuotient(dollarsOf(costBasis), times(qty, keptShare)));
}

export function movedTooFar(previewPriceUsd: string, priceUsd: string): boolean {
  return compare(distance(priceUsd, previewPriceUsd), times(previewPriceUsd, PRICE_MOVE_RATE)) > 0;
}
