import { CHAIN_IDS } from '@/constants/chains';
import { hash, pick, uniform } from '@/lib/market/sample/portableMath';
import { isRugged } from '@/lib/market/sample/prices';
import { listedInSlot, slotCount } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import type { RoundKind } from '@/types/market';

const { floor, max } = Math;

/** How far back a round may start. */
export const DRAW_SPAN_MS = 5 * 365 * DAY_MS;
const YOUNG_FOR_MS = 14 * DAY_MS;

/** Judged only by what was known at the moment. A pool that had already collapsed is no round. */
export function kindOf(pool: SamplePool, atMs: number): RoundKind | null {
  const { tier } = pool.slot;
  if (isRugged(pool, atMs)) return null;
  if (tier === 'established' || tier === 'fresh') return tier;
  return atMs - pool.createdAtMs < YOUNG_FOR_MS ? 'young' : null;
}

/**
 * Tries random slots at random moments until one holds a pool of the kind, which gives each such
 * pool and moment the same chance. A round starts on the hour, so its first candle is a whole one.
 */
export function drawRound(
  kind: RoundKind,
  latestStartMs: number,
  random: () => number
): { pool: SamplePool; startMs: number } {
  const drawSeed = floor(random() * 0x1_0000_0000);
  const mostSlots = max(...CHAIN_IDS.map(slotCount));
  for (let attempt = 0; ; attempt++) {
    const seed = hash(drawSeed, attempt);
    const momentMs = floor(latestStartMs - uniform(seed, 0) * DRAW_SPAN_MS);
    const startMs = momentMs - wrap(momentMs, HOUR_MS);
    const slotIndex = floor(uniform(seed, 1) * mostSlots);
    const pool = listedInSlot(pick(seed, 2, CHAIN_IDS), slotIndex, startMs);
    if (pool && kindOf(pool, startMs) === kind) return { pool, startMs };
  }
}
