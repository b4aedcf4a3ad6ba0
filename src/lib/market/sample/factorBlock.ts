import { hash } from '@/lib/market/sample/portableMath';
import { TICKS_PER_DAY } from '@/lib/market/sample/time';
import { walk } from '@/lib/market/sample/walk';

export const FACTOR_BLOCK_TICKS = 4 * TICKS_PER_DAY;
export const FACTOR_HOURLY_SD = 0.013;

/** The market factor's log return since the start of one of its blocks. */
export function blockReturn(blockSeed: number, elapsedTicks: number): number {
  return walk(hash(0xfac7, blockSeed), FACTOR_HOURLY_SD, FACTOR_BLOCK_TICKS, elapsedTicks);
}
