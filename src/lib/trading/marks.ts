import { nearestCents } from '@/lib/money/decimal';
import { NO_FIGURE, percentText, shareText, signedUsdText } from '@/lib/money/display';
import type { PositionSize } from '@/lib/trading/pricing';
import type { Portfolio } from '@/types/records';

/** Marks are never stored, so they are bigints and no price can overflow them. */
export interface Mark {
  valueCents: bigint;
  unrealizedCents: bigint;
  /** Null for a holding with no cost left. */
  unrealizedPercent: number | null;
}

export interface Totals {
  positionsCents: bigint;
  unrealizedCents: bigint;
  equityCents: bigint;
  /** Positions with no price, which the totals leave out. */
  unpricedCount: number;
}

// Rows and totals share each mark, so one new price costs one multiplication.
const latestMarks = new WeakMap<PositionSize, { priceUsd: string; mark: Mark }>();

export function markOf(size: PositionSize, priceUsd: string | null): Mark | null {
  if (priceUsd === null) return null;
  const latest = latestMarks.get(size);
  if (latest?.priceUsd === priceUsd) return latest.mark;
  const valueCents = nearestCents(priceUsd, size.qty);
  const unrealizedCents = valueCents - BigInt(size.costBasis);
  const unrealizedPercent = size.costBasis
    ? (Number(unrealizedCents) / size.costBasis) * 100
    : null;
  const mark = { valueCents, unrealizedCents, unrealizedPercent };
  latestMarks.set(size, { priceUsd, mark });
  return mark;
}

export function totalsOf({ cash }: Portfolio, marks: readonly (Mark | null)[]): Totals {
  const priced = marks.filter((mark) => mark !== null);
  const positionsCents = priced.reduce((sum, mark) => sum + mark.valueCents, 0n);
  return {
    positionsCents,
    unrealizedCents: priced.reduce((sum, mark) => sum + mark.unrealizedCents, 0n),
    equityCents: BigInt(cash) + positionsCents,
    unpricedCount: marks.length - priced.length,
  };
}

export function unrealizedText(mark: Mark | null): string {
  return mark
    ? `${signedUsdText(mark.unrealizedCents)} (${percentText(mark.unrealizedPercent)})`
    : NO_FIGURE;
}

/** An amount's size against equity. Unpriced positions are left out of that, so it may be less. */
export function equityShareText(amountCents: number, totals: Totals): string {
  if (totals.equityCents <= 0n) return NO_FIGURE;
  const percent = (Math.abs(amountCents) / Number(totals.equityCents)) * 100;
  if (percent > 0 && percent < 0.01) return '<0.01%';
  return (totals.unpricedCount > 0 ? 'at most ' : '') + shareText(percent);
}
