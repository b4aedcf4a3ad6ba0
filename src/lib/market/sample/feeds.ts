import { MINUTE_MS, tickFrom, tickOf, TICK_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';

const { max, min } = Math;

/** How many unreliable feeds each chain has. They take turns to stall and to go silent. */
export const FAULT_TURNS = 8;

const TURN_MS = 11 * MINUTE_MS;
/** Longer than a turn, so that one feed is well past stale before the previous one recovers. */
const FAULT_MS = 14 * MINUTE_MS;
const ROTA_MS = FAULT_TURNS * TURN_MS;

/** A time in which the feed quoted nothing new: [fromMs, untilMs). */
interface Fault {
  fromMs: number;
  untilMs: number;
  /** The moment whose price a stalled feed goes on showing. Null for a silent one. */
  shownMs: number | null;
}

/** Only listed pools have faults. */
function faultAt({ slot, listedAtMs, delistedAtMs }: SamplePool, atMs: number): Fault | null {
  if (slot.faultTurn === undefined || atMs < listedAtMs || atMs >= delistedAtMs) return null;
  const sinceStallMs = wrap(atMs - slot.faultTurn * TURN_MS, ROTA_MS);
  const isSilent = sinceStallMs >= ROTA_MS / 2;
  const sinceStartMs = isSilent ? sinceStallMs - ROTA_MS / 2 : sinceStallMs;
  if (sinceStallMs === 0 || sinceStartMs >= FAULT_MS) return null;
  const startMs = atMs - sinceStartMs;
  return {
    fromMs: max(isSilent ? startMs : startMs + 1, listedAtMs),
    untilMs: min(startMs + FAULT_MS, delistedAtMs),
    shownMs: isSilent ? null : startMs,
  };
}

/**
 * The moment whose price the feed shows at `atMs`: that same moment when it is healthy, the start
 * of the stall when it lags, and null when it is silent.
 */
export function feedMomentMs(pool: SamplePool, atMs: number): number | null {
  const fault = faultAt(pool, atMs);
  return fault ? fault.shownMs : atMs;
}

/** The moment of the last price that the feed had shown by `atMs`. */
export function lastShownMs(pool: SamplePool, atMs: number): number {
  const fault = faultAt(pool, atMs);
  return fault ? (fault.shownMs ?? fault.fromMs - 1) : atMs;
}

/** The first tick from this one on at which the feed was healthy. */
export function quotedTickFrom(pool: SamplePool, tick: number): number {
  const fault = faultAt(pool, tick * TICK_MS);
  return fault ? tickFrom(fault.untilMs) : tick;
}

/** The last tick up to this one at which the feed was healthy. */
export function quotedTickUpTo(pool: SamplePool, tick: number): number {
  const fault = faultAt(pool, tick * TICK_MS);
  return fault ? tickOf(fault.fromMs - 1) : tick;
}
