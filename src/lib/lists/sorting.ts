import type { ListedPool } from '@/lib/lists/rows';
import type { Pool } from '@/types/market';

const FIGURES = {
  change: ({ change24h }: Pool) => change24h,
  liquidity: ({ liquidityUsd }: Pool) => liquidityUsd,
  age: ({ createdAt }: Pool) => (createdAt === null ? null : Date.parse(createdAt)),
};
export type SortKey = keyof typeof FIGURES;

/** The largest or the newest comes first, unless reversed. */
export interface Sort {
  by: SortKey;
  isReversed: boolean;
}

/** A chip sorts, then reverses, then lets the list go back to its own order. */
export function sortAfterTap(sort: Sort | null, by: SortKey): Sort | null {
  if (sort?.by !== by) return { by, isReversed: false };
  return sort.isReversed ? null : { by, isReversed: true };
}

/** Pools that lack the figure come last either way. */
export function sortedRows(rows: ListedPool[], sort: Sort | null): ListedPool[] {
  if (!sort) return rows;
  const sign = sort.isReversed ? 1 : -1;
  const placeOf = ({ pool }: ListedPool): number => {
    const figure = FIGURES[sort.by](pool);
    return figure === null ? Number.MAX_VALUE : sign * figure;
  };
  return [...rows].sort((a, b) => placeOf(a) - placeOf(b));
}
