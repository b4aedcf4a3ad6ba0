import type { Trip } from '@/types/review';

const MAX_STEPS = 128;
const MIN_STEP_MS = 3000;
const MAX_TRADE_MOMENTS = 200;
/** Shared among the closed trips, so that one shorter than a step still shows its swings. */
const MOMENTS_WITHIN_TRIPS = 128;

/** Its steps are absolute, so it stays put as the span slides. */
function gridOver(fromMs: number, untilMs: number, maxSteps: number): number[] {
  let stepMs = MIN_STEP_MS;
  while (stepMs * maxSteps < untilMs - fromMs) stepMs *= 2;
  const grid: number[] = [];
  for (let atMs = Math.ceil(fromMs / stepMs) * stepMs; atMs < untilMs; atMs += stepMs)
    grid.push(atMs);
  return grid;
}

/**
 * The moments of a curve before `untilMs`: its start, a grid, and more around trades while they are
 * few. It starts just before the first trade at the earliest.
 */
export function curveMoments(
  trips: readonly Trip[],
  sinceMs: number,
  untilMs: number,
  swingsMs: readonly number[] = []
): number[] {
  const firstMs = trips.reduce((least, { first }) => Math.min(least, first.atMs), untilMs);
  const fromMs = Math.max(sinceMs, firstMs - 1);
  const isInside = (atMs: number): boolean => atMs > fromMs && atMs < untilMs;
  const recent = trips.filter(({ last }) => last.atMs > fromMs);
  const traded = recent.flatMap(({ trades }) => trades.map(({ atMs }) => atMs).filter(isInside));
  const closed = recent.filter(({ isOpen }) => !isOpen);
  const steps = Math.floor(MOMENTS_WITHIN_TRIPS / closed.length);
  const within = steps
    ? closed.flatMap(({ first, last }) => gridOver(first.atMs, last.atMs, steps))
    : [];
  const moments = [
    ...gridOver(fromMs, untilMs, MAX_STEPS),
    ...(traded.length <= MAX_TRADE_MOMENTS ? traded : []),
    ...within,
    ...swingsMs,
  ];
  return [fromMs, ...new Set(moments.filter(isInside))].sort((a, b) => a - b);
}
