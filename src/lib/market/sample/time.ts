export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Prices change once a tick. */
export const TICK_MS = 3000;
export const TICKS_PER_HOUR = HOUR_MS / TICK_MS;
export const TICKS_PER_DAY = DAY_MS / TICK_MS;

const { ceil, floor } = Math;

export function tickOf(atMs: number): number {
  return floor(atMs / TICK_MS);
}

/** The first tick that falls at or after a moment. */
export function tickFrom(atMs: number): number {
  return ceil(atMs / TICK_MS);
}

/** Unlike `%`, never negative, so cycles also hold before 1970. */
export function wrap(value: number, length: number): number {
  return ((value % length) + length) % length;
}
