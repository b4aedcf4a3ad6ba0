import { snapshot } from '@/lib/market/sample/bundled';
import { FACTOR_BLOCK_TICKS, walkBlock } from '@/lib/market/sample/factorBlock';
import { itemAt } from '@/lib/market/sample/portableMath';
import { wrap } from '@/lib/market/sample/time';
import type { Progress } from '@/lib/market/sample/walk';

const { floor } = Math;

let runningTotals: number[] | undefined;

/** The log return of the first `blockCount` blocks. Summed on first use, to keep launch quick. */
function totalOf(blockCount: number): number {
  if (!runningTotals) {
    let total = 0;
    const totals = snapshot.factorSeeds.map(
      (seed) => (total += walkBlock(seed, FACTOR_BLOCK_TICKS).logReturn)
    );
    runningTotals = [0, ...totals];
  }
  return itemAt(runningTotals, blockCount);
}

function blockAt(tick: number): Progress & { block: number } {
  const seeds = snapshot.factorSeeds;
  const block = floor(tick / FACTOR_BLOCK_TICKS);
  const seed = itemAt(seeds, wrap(block, seeds.length));
  const { logReturn, spentShare } = walkBlock(seed, tick - block * FACTOR_BLOCK_TICKS);
  return { block, logReturn, spentShare };
}

function levelAt(tick: number): number {
  const count = snapshot.factorSeeds.length;
  const { block, logReturn } = blockAt(tick);
  return floor(block / count) * totalOf(count) + totalOf(wrap(block, count)) + logReturn;
}

/** The log return that every established pool shares between two ticks. */
export function factorReturn(fromTick: number, toTick: number): number {
  return toTick > fromTick ? levelAt(toTick) - levelAt(fromTick) : 0;
}

/**
 * A clock that runs fast when the factor is volatile and slow when it is calm. Established pools
 * take their own walks by it, so they have their stormy hours together, as the large coins do.
 */
export function volatilityTick(tick: number): number {
  const { block, spentShare } = blockAt(tick);
  return floor((block + spentShare) * FACTOR_BLOCK_TICKS);
}
