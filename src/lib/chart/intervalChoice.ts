import { INTERVAL_MS, INTERVALS, type Interval } from '@/constants/intervals';
import { PAGE_CANDLES } from '@/lib/chart/series';

const AGE_UNKNOWN: Interval = '15m';

/** The shortest interval that fits a length of time in one page of candles. */
export function intervalFor(lengthMs: number): Interval {
  return INTERVALS.find((interval) => lengthMs <= PAGE_CANDLES * INTERVAL_MS[interval]) ?? '1d';
}

export interface IntervalChoice {
  interval: Interval;
  /** The pool that it was chosen on. */
  poolKey: string;
}

/** The user's choice, unless it was made on another pool and is longer than this one has lived. */
export function openingInterval(
  choice: IntervalChoice | null,
  poolKey: string,
  ageMs: number | null
): Interval {
  if (ageMs === null) return choice?.interval ?? AGE_UNKNOWN;
  const holds = choice && (choice.poolKey === poolKey || ageMs >= INTERVAL_MS[choice.interval]);
  return holds ? choice.interval : intervalFor(ageMs);
}
