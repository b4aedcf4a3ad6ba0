import { DRAW } from '@/lib/market/sample/draws';
import { hash } from '@/lib/market/sample/portableMath';
import { tickOf, TICKS_PER_DAY } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { type Bridge, progressAt, wholeWalk } from '@/lib/market/sample/walk';

const { round } = Math;

const DEBUT_TICKS = TICKS_PER_DAY;
const DEBUT_SD_RATIO = 1.8;
const FADING_TICKS = 30 * TICKS_PER_DAY;
const FADING_SD_RATIO = 0.25;
const AT_REST = wholeWalk(0, 0, 0);

/** One of the walks that, end to end, are a token's life. Its ticks are on the token's own clock. */
export interface Stage {
  walk: Bridge;
  startTick: number;
  endTick: number;
  /** The log return of the stages before it. */
  earlierReturn: number;
}

interface Plan {
  draw: number;
  hourlySd: number;
  ticks: number;
  /** Set where the stage may be cut short of its walk's end. */
  walkTicks?: number;
}

const DORMANCY: Plan = { draw: DRAW.dormantWalk, hourlySd: 0.002, ticks: 40 * 365 * TICKS_PER_DAY };

/**
 * A token has a wild debut, its prime, a fading month and dormancy. A fresh one has only a debut
 * and dormancy. A rug cuts that debut short and does not shape it, so no price can foretell one.
 */
function plansOf({ slot, createdAtMs, endsAtMs }: SamplePool): Plan[] {
  const { tier, hourlySd, periodDays } = slot;
  const liveTicks = tickOf(endsAtMs) - tickOf(createdAtMs);
  if (tier === 'fresh') {
    const walkTicks = round(periodDays * TICKS_PER_DAY);
    return [{ draw: DRAW.debutWalk, hourlySd, ticks: liveTicks, walkTicks }, DORMANCY];
  }
  return [
    { draw: DRAW.debutWalk, hourlySd: hourlySd * DEBUT_SD_RATIO, ticks: DEBUT_TICKS },
    { draw: DRAW.primeWalk, hourlySd, ticks: liveTicks - DEBUT_TICKS },
    { draw: DRAW.fadingWalk, hourlySd: hourlySd * FADING_SD_RATIO, ticks: FADING_TICKS },
    DORMANCY,
  ];
}

export function stageAt(pool: SamplePool, ownTick: number): Stage {
  let startTick = tickOf(pool.createdAtMs);
  let earlierReturn = 0;
  for (const { draw, hourlySd, ticks, walkTicks = ticks } of plansOf(pool)) {
    const walk = wholeWalk(hash(pool.tokenSeed, draw), hourlySd, walkTicks);
    const endTick = startTick + ticks;
    if (ownTick < endTick) return { walk, startTick, endTick, earlierReturn };
    earlierReturn += progressAt(walk, ticks).logReturn;
    startTick = endTick;
  }
  return { walk: AT_REST, startTick, endTick: Infinity, earlierReturn };
}
