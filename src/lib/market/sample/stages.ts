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
const DORMANT_TICKS = 40 * 365 * TICKS_PER_DAY;
const DORMANT_HOURLY_SD = 0.002;
const AT_REST = wholeWalk(0, 0, 0);

/** One of the walks that, end to end, are a token's life. Its ticks are on the token's own clock. */
export interface Stage {
  walk: Bridge;
  startTick: number;
  endTick: number;
  /** The log return of the stages before it. */
  earlierReturn: number;
}

/**
 * A token has a wild debut, its prime, a fading month and dormancy. A fresh one has only a debut
 * and dormancy. A rug cuts that debut short and does not shape it, so no price can foretell one.
 */
export function stageAt(pool: SamplePool, ownTick: number): Stage {
  const { tokenSeed, slot } = pool;
  const launchTick = tickOf(pool.createdAtMs);
  const lastLiveTick = tickOf(pool.endsAtMs);
  let startTick = launchTick;
  let earlierReturn = 0;

  /** The next stage if it holds the tick. Otherwise it is added up and left behind. */
  function next(
    draw: number,
    hourlySd: number,
    endTick: number,
    lengthTicks = endTick - startTick
  ): Stage | null {
    const walk = wholeWalk(hash(tokenSeed, draw), hourlySd, lengthTicks);
    if (ownTick < endTick) return { walk, startTick, endTick, earlierReturn };
    earlierReturn += progressAt(walk, endTick - startTick).logReturn;
    startTick = endTick;
    return null;
  }

  const lively =
    slot.tier === 'fresh'
      ? next(DRAW.debutWalk, slot.hourlySd, lastLiveTick, round(slot.periodDays * TICKS_PER_DAY))
      : (next(DRAW.debutWalk, slot.hourlySd * DEBUT_SD_RATIO, launchTick + DEBUT_TICKS) ??
        next(DRAW.primeWalk, slot.hourlySd, lastLiveTick) ??
        next(DRAW.fadingWalk, slot.hourlySd * FADING_SD_RATIO, lastLiveTick + FADING_TICKS));
  const stage = lively ?? next(DRAW.dormantWalk, DORMANT_HOURLY_SD, startTick + DORMANT_TICKS);
  return stage ?? { walk: AT_REST, startTick, endTick: Infinity, earlierReturn };
}
