import { blockReturn, FACTOR_BLOCK_TICKS } from '@/lib/market/sample/factorBlock';
import { itemAt } from '@/lib/market/sample/portableMath';
import { TICKS_PER_HOUR } from '@/lib/market/sample/time';
import { FORTNIGHT_HOURS } from '@testing/market/calibration';

import { typicalSeeds } from './factorCandidates';

const READINGS_PER_HOUR = 20;
const READING_TICKS = TICKS_PER_HOUR / READINGS_PER_HOUR;
const FORTNIGHT_READINGS = FORTNIGHT_HOURS * READINGS_PER_HOUR;
const SHORTLIST_SIZE = 16;

interface Block {
  seed: number;
  /** The log return since the block began, at the end of each reading. */
  levels: number[];
}

function drawBlock(seed: number): Block {
  const levels = Array.from({ length: FACTOR_BLOCK_TICKS / READING_TICKS }, (_, index) =>
    blockReturn(seed, (index + 1) * READING_TICKS)
  );
  return { seed, levels };
}

function extend(fortnight: number[], block: Block): number[] {
  const start = itemAt(fortnight, fortnight.length - 1);
  return fortnight.concat(block.levels.map((level) => start + level));
}

/** The largest size of lag-1 autocorrelation in hourly returns, over every fortnight in `levels`. */
function worstAutocorrelation(levels: number[]): number {
  const returnTo = (at: number): number =>
    (levels[at] ?? 0) - (levels[at - READINGS_PER_HOUR] ?? levels[at] ?? 0);
  let worst = 0;
  for (let first = 0; first < READINGS_PER_HOUR; first++) {
    let products = 0;
    let squares = 0;
    for (let at = first + READINGS_PER_HOUR; at < levels.length; at += READINGS_PER_HOUR) {
      const entering = returnTo(at);
      products += entering * returnTo(at - READINGS_PER_HOUR);
      squares += entering * entering;
      if (at < FORTNIGHT_READINGS) continue;
      const leaving = returnTo(at - FORTNIGHT_READINGS);
      products -= leaving * returnTo(at - FORTNIGHT_READINGS + READINGS_PER_HOUR);
      squares -= leaving * leaving;
      worst = Math.max(worst, Math.abs(products / squares));
    }
  }
  return worst;
}

/**
 * All established pools share the factor, so its sampling noise does not average out across them:
 * one freak fortnight would give the whole tier an autocorrelation that real coins do not show.
 * Each block is therefore the one of a shortlist that leaves the least. Nothing in the choice
 * favours a rise or a fall.
 */
export function findFactorSeeds(count: number): number[] {
  const candidates = typicalSeeds();
  const seeds: number[] = [];
  let shortlist: Block[] = [];
  let fortnight = new Array<number>(FORTNIGHT_READINGS + 1).fill(0);
  while (seeds.length < count) {
    while (shortlist.length < SHORTLIST_SIZE) shortlist.push(drawBlock(candidates.next().value));
    const ranked = shortlist
      .map((block) => ({ block, worst: worstAutocorrelation(extend(fortnight, block)) }))
      .sort((a, b) => a.worst - b.worst)
      .map(({ block }) => block);
    const best = itemAt(ranked, 0);
    seeds.push(best.seed);
    fortnight = extend(fortnight, best).slice(-FORTNIGHT_READINGS - 1);
    // The worst goes too, or the shortlist would fill with blocks that fit nowhere.
    shortlist = ranked.slice(1, -1);
  }
  return seeds;
}
