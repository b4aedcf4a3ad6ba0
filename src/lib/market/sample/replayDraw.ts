import { CHAIN_IDS } from '@/constants/chains';
import { itemAt } from '@/lib/market/sample/portableMath';
import { isRugged } from '@/lib/market/sample/prices';
import { listedPools } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import type { RoundKind } from '@/types/market';

const { floor } = Math;

/** How far back a round may start. */
export const DRAW_SPAN_MS = 5 * 365 * DAY_MS;
const YOUNG_FOR_MS = 14 * DAY_MS;

function kindOf({ slot: { tier }, createdAtMs }: SamplePool, atMs: number): RoundKind | null {
  if (tier === 'established' || tier === 'fresh') return tier;
  return atMs - createdAtMs < YOUNG_FOR_MS ? 'young' : null;
}

/** Judged by what was known at the moment: a pool that had already collapsed is no round. */
export function poolsOfKind(kind: RoundKind, atMs: number): SamplePool[] {
  return CHAIN_IDS.flatMap((chainId) => listedPools(chainId, atMs)).filter(
    (pool) => kindOf(pool, atMs) === kind && !isRugged(pool, atMs)
  );
}

/** A round starts on the hour, so that its first candle is a whole one at any round's interval. */
export function drawRound(
  kind: RoundKind,
  latestStartMs: number,
  random: () => number
): { pool: SamplePool; startMs: number } {
  const momentMs = floor(latestStartMs - random() * DRAW_SPAN_MS);
  const startMs = momentMs - wrap(momentMs, HOUR_MS);
  const pools = poolsOfKind(kind, startMs);
  return { pool: itemAt(pools, floor(random() * pools.length)), startMs };
}
