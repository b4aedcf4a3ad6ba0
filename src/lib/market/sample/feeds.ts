import { MINUTE_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';

/** How many unreliable feeds each chain has. They take turns to stall and to go silent. */
export const FAULT_TURNS = 8;

const TURN_MS = 11 * MINUTE_MS;
/** Longer than a turn, so that one feed is well past stale before the previous one recovers. */
const FAULT_MS = 14 * MINUTE_MS;
const ROTA_MS = FAULT_TURNS * TURN_MS;

/**
 * The moment whose price the feed shows at `atMs`: that same moment when it is healthy, the start
 * of the stall when it lags, and null when it is silent. Only listed pools have faults.
 */
export function feedMomentMs(pool: SamplePool, atMs: number): number | null {
  const { faultTurn } = pool.slot;
  if (faultTurn === undefined || atMs < pool.listedAtMs || atMs >= pool.delistedAtMs) return atMs;
  const sinceStallMs = wrap(atMs - faultTurn * TURN_MS, ROTA_MS);
  if (sinceStallMs < FAULT_MS) return atMs - sinceStallMs;
  const sinceSilenceMs = wrap(sinceStallMs - ROTA_MS / 2, ROTA_MS);
  return sinceSilenceMs < FAULT_MS ? null : atMs;
}

/** The moment of the last price that the feed had shown by `atMs`. */
export function lastQuotedMs(pool: SamplePool, atMs: number): number {
  const momentMs = feedMomentMs(pool, atMs);
  if (momentMs !== null) return momentMs;
  const sinceSilenceMs = wrap(atMs - (pool.slot.faultTurn ?? 0) * TURN_MS - ROTA_MS / 2, ROTA_MS);
  return Math.max(atMs - sinceSilenceMs, pool.listedAtMs) - 1;
}
