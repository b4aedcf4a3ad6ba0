import { poolKey } from '@/lib/market/identity';
import { withoutFigures } from '@/lib/market/unpriced';
import type { Pool, QuoteStatus } from '@/types/market';

export interface ListedPool {
  pool: Pool;
  /** `gone` is a pool that has left its list, and whose row only keeps its place. */
  status: QuoteStatus | 'gone';
}

export const rowKey = ({ pool }: ListedPool): string => poolKey(pool);

export interface SteadyRows {
  rows: ListedPool[];
  /** How many of the latest rows have no place yet. */
  waiting: number;
}

function emptied({ pool }: ListedPool): ListedPool {
  return { pool: withoutFigures(pool), status: 'gone' };
}

/** The latest figures in the places already shown. Null once half of those pools have gone. */
export function inPlacesOf(
  shown: readonly ListedPool[],
  latest: readonly ListedPool[]
): SteadyRows | null {
  const byKey = new Map(latest.map((row) => [rowKey(row), row]));
  const rows = shown.map((row) => byKey.get(rowKey(row)) ?? emptied(row));
  const kept = rows.filter(({ status }) => status !== 'gone').length;
  return kept * 2 > shown.length ? { rows, waiting: latest.length - kept } : null;
}
