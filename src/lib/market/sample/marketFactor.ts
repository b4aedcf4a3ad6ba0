import { snapshot } from '@/lib/market/sample/bundled';
import { blockReturn, blockWalk, FACTOR_BLOCK_TICKS } from '@/lib/market/sample/factorBlock';
import { itemAt } from '@/lib/market/sample/portableMath';
import { wrap } from '@/lib/market/sample/time';
import { type Bridge, type Progress, progressAt } from '@/lib/market/sample/walk';

const { floor } = Math;

let runningTotals: number[] | undefined;

/** The log return of the first `blockCount` blocks. Summed on first use, to keep launch quick. */
function totalOf(blockCount: number): number {
  if (!runningTotals) {
    let total = 0;
    const totals = snapshot.factorSeeds.map(
      (seed) => (total += blockReturn(seed, FACTOR_BLOCK_TICKS))
    );
    runningTotals = [0, ...totals];
  }
  return itemAt(runningTotals, blockCount);
}

export interface FactorBlock {
  index: number;
  startTick: number;
  walk: Bridge;
}

export function blockAt(tick: number): FactorBlock {
  const seeds = snapshot.factorSeeds;
  const index = floor(tick / FACTOR_BLOCK_TICKS);
  const walk = blockWalk(itemAt(seeds, wrap(index, seeds.length)));
  return { index, startTick: index * FACTOR_BLOCK_TICKS, walk };
}

/**
 * A clock that runs fast when the factor is volatile and slow when it is calm. Established pools
 * take their own walks by it, so they have their stormy hours together, as the large coins do.
 */
export function volatilityTick({ index, walk }: FactorBlock, { spentVariance }: Progress): number {
  return floor((index + spentVariance / walk.variance) * FACTOR_BLOCK_TICKS);
}

/** The log price that every established pool shares, and the time on its clock. */
export function factorAt(tick: number): { level: number; ownTick: number } {
  const count = snapshot.factorSeeds.length;
  const block = blockAt(tick);
  const progress = progressAt(block.walk, tick - block.startTick);
  const earlier = floor(block.index / count) * totalOf(count) + totalOf(wrap(block.index, count));
  return { level: earlier + progress.logReturn, ownTick: volatilityTick(block, progress) };
}
