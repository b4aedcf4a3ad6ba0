import { distance, nearestCents } from '@/lib/money/decimal';
import type { Trade } from '@/types/records';

export interface Costs {
  feeCents: bigint;
  slippageCents: bigint;
  totalCents: bigint;
}

type Priced = Pick<Trade, 'qty' | 'quotePriceUsd' | 'effectivePriceUsd'>;

export function slippageCentsOf({ qty, quotePriceUsd, effectivePriceUsd }: Priced): number {
  return Number(nearestCents(distance(quotePriceUsd, effectivePriceUsd), qty));
}

/** A bigint, because amounts that are each exact can add up to one that is not. */
export function sumCents<Item>(
  items: readonly Item[],
  centsOf: (item: Item) => number | bigint | null
): bigint {
  return items.reduce((sum, item) => sum + BigInt(centsOf(item) ?? 0), 0n);
}

/** Null for a share of nothing. */
export const percentOfCents = (partCents: bigint, wholeCents: bigint): number | null =>
  wholeCents ? (Number(partCents) / Number(wholeCents)) * 100 : null;

export function costsOf(trades: readonly { feeCents: number; slippageCents: number }[]): Costs {
  const feeCents = sumCents(trades, (trade) => trade.feeCents);
  const slippageCents = sumCents(trades, (trade) => trade.slippageCents);
  return { feeCents, slippageCents, totalCents: feeCents + slippageCents };
}
