import { snapshot } from '@/lib/market/sample/bundled';
import { blockReturn, FACTOR_BLOCK_TICKS } from '@/lib/market/sample/factorBlock';
import { itemAt } from '@/lib/market/sample/portableMath';
import { wrap } from '@/lib/market/sample/time';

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

function levelAt(tick: number): number {
  const seeds = snapshot.factorSeeds;
  const block = floor(tick / FACTOR_BLOCK_TICKS);
  const index = wrap(block, seeds.length);
  return (
    floor(block / seeds.length) * totalOf(seeds.length) +
    totalOf(index) +
    blockReturn(itemAt(seeds, index), tick - block * FACTOR_BLOCK_TICKS)
  );
}

/** The log return that every established pool shares between two ticks. */
export function factorReturn(fromTick: number, toTick: number): number {
  return toTick > fromTick ? levelAt(toTick) - levelAt(fromTick) : 0;
}
