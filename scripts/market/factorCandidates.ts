import { blockReturn, FACTOR_BLOCK_TICKS, FACTOR_HOURLY_SD } from '@/lib/market/sample/factorBlock';
import { TICKS_PER_HOUR } from '@/lib/market/sample/time';
import {
  absoluteAutocorrelation,
  excessKurtosis,
  mean,
  standardDeviation,
} from '@testing/market/statistics';

/** Hourly prices may be read at any minute, so a block is measured from several. */
const START_TICKS = [0, 2, 1, 3].map((quarter) => (quarter * TICKS_PER_HOUR) / 4);
const BLOCK_VARIANCE = (FACTOR_HOURLY_SD * FACTOR_HOURLY_SD * FACTOR_BLOCK_TICKS) / TICKS_PER_HOUR;
/** Bounds every partial sum, since a fortnight can begin or end anywhere in a block. */
const MAX_AUTOCOVARIANCE = 0.15 * BLOCK_VARIANCE;

/** A block's hourly returns, or null as soon as they show a run of momentum or reversal. */
function uncorrelatedReturns(seed: number, startTick: number): number[] | null {
  const returns: number[] = [];
  let level = blockReturn(seed, startTick);
  let autocovariance = 0;
  for (let tick = startTick + TICKS_PER_HOUR; tick <= FACTOR_BLOCK_TICKS; tick += TICKS_PER_HOUR) {
    const move = blockReturn(seed, tick) - level;
    autocovariance += move * (returns.at(-1) ?? 0);
    if (Math.abs(autocovariance) > MAX_AUTOCOVARIANCE) return null;
    returns.push(move);
    level += move;
  }
  return returns;
}

function isTypical(seed: number): boolean {
  const readings: number[][] = [];
  for (const startTick of START_TICKS) {
    const returns = uncorrelatedReturns(seed, startTick);
    if (!returns) return false;
    readings.push(returns);
  }
  return (
    Math.abs(mean(readings.map(standardDeviation)) / FACTOR_HOURLY_SD - 1) < 0.25 &&
    mean(readings.map(excessKurtosis)) > 3.5 &&
    mean(readings.map(absoluteAutocorrelation)) > 0.14
  );
}

/** Seeds whose blocks look like two ordinary days of a large coin, without end. */
export function* typicalSeeds(): Generator<number, never> {
  for (let seed = 0; ; seed++) {
    if (isTypical(seed)) yield seed;
  }
}
