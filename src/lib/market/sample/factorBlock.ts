import { hash } from '@/lib/market/sample/portableMath';
import { TICKS_PER_DAY } from '@/lib/market/sample/time';
import { type Bridge, progressAt, wholeWalk } from '@/lib/market/sample/walk';

export const FACTOR_BLOCK_TICKS = 2 * TICKS_PER_DAY;
export const FACTOR_HOURLY_SD = 0.012;

/** The market factor is a row of short walks, each from a seed in the snapshot. */
export function blockWalk(blockSeed: number): Bridge {
  return wholeWalk(hash(0xfac7, blockSeed), FACTOR_HOURLY_SD, FACTOR_BLOCK_TICKS);
}

export function blockReturn(blockSeed: number, elapsedTicks: number): number {
  return progressAt(blockWalk(blockSeed), elapsedTicks).logReturn;
}
