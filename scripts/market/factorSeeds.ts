import { blockReturn, FACTOR_BLOCK_TICKS, FACTOR_HOURLY_SD } from '@/lib/market/sample/factorBlock';
import { itemAt } from '@/lib/market/sample/portableMath';
import { TICKS_PER_HOUR } from '@/lib/market/sample/time';
import {
  absoluteAutocorrelation,
  autocorrelation,
  excessKurtosis,
  mean,
  standardDeviation,
} from '@testing/market/statistics';

/** Hourly prices may be read at any minute, so a block is measured from several. */
const START_TICKS = [0, 2, 1, 3].map((quarter) => (quarter * TICKS_PER_HOUR) / 4);

function hourlyReturns(seed: number, startTick: number): number[] {
  const levels: number[] = [];
  for (let tick = startTick; tick <= FACTOR_BLOCK_TICKS; tick += TICKS_PER_HOUR) {
    levels.push(blockReturn(seed, tick));
  }
  return levels.slice(1).map((level, index) => level - itemAt(levels, index));
}

function isTypical(seed: number): boolean {
  const readings: number[][] = [];
  for (const startTick of START_TICKS) {
    const returns = hourlyReturns(seed, startTick);
    if (Math.abs(autocorrelation(returns)) > 0.1) return false;
    readings.push(returns);
  }
  return (
    Math.abs(mean(readings.map(standardDeviation)) / FACTOR_HOURLY_SD - 1) < 0.2 &&
    mean(readings.map(excessKurtosis)) > 4.5 &&
    mean(readings.map(absoluteAutocorrelation)) > 0.2
  );
}

/**
 * All established pools share the factor, so its sampling noise does not average out across them:
 * one freak fortnight would put the whole tier outside the real coins' range. Only blocks with
 * typical statistics are kept. None of the tests looks at which way a block moves.
 */
export function findFactorSeeds(count: number): number[] {
  const seeds: number[] = [];
  for (let seed = 0; seeds.length < count; seed++) {
    if (isTypical(seed)) seeds.push(seed);
  }
  return seeds;
}
