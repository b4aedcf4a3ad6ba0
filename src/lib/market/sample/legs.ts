import { FACTOR_BLOCK_TICKS } from '@/lib/market/sample/factorBlock';
import {
  blockAt,
  type FactorBlock,
  factorAt,
  volatilityTick,
} from '@/lib/market/sample/marketFactor';
import { isRugged, logReturnAt } from '@/lib/market/sample/prices';
import { stageAt } from '@/lib/market/sample/stages';
import { TICK_MS, tickFrom, tickOf } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { type Bridge, middleOf, narrowed, progressAt } from '@/lib/market/sample/walk';

const { floor, min } = Math;

/** A stretch of a pool's life with no seam in it: one stage, one block of the factor, and no rug. */
interface Leg {
  stageTick: number;
  /** The block whose clock the pool keeps, if it is established. */
  block: FactorBlock | null;
  /** 1 while the factor moves the price, and 0 after. */
  factorShare: number;
  /** What the seams before it add to the log return. */
  offset: number;
}

export interface Point {
  tick: number;
  logReturn: number;
  /** Since some earlier tick of the leg. Only differences mean anything. */
  variance: number;
  /** Counted from the start of the stage, on the pool's own clock. */
  ownTick: number;
}

/** Two points of a leg, and parts of its walks that hold both. */
export interface Span {
  leg: Leg;
  own: Bridge;
  factor: Bridge | null;
  first: Point;
  last: Point;
}

function pointAt(leg: Leg, own: Bridge, factor: Bridge | null, tick: number): Point {
  const { block, factorShare, stageTick, offset } = leg;
  const shared = block && factor && progressAt(factor, tick - block.startTick);
  const ownTick = (block && shared ? volatilityTick(block, shared) : tick) - stageTick;
  const { logReturn, spentVariance } = progressAt(own, ownTick);
  return {
    tick,
    logReturn: offset + logReturn + (shared ? factorShare * shared.logReturn : 0),
    variance: spentVariance + (shared ? factorShare * shared.spentVariance : 0),
    ownTick,
  };
}

/** From a tick to the next seam, or to `untilTick` if that is sooner. */
export function spanFrom(pool: SamplePool, tick: number, untilTick: number): Span {
  const block = pool.slot.tier === 'established' ? blockAt(tick) : null;
  const factor = block && block.walk;
  const stage = stageAt(pool, block ? factorAt(tick).ownTick : tick);
  const lastLiveTick = tickOf(pool.endsAtMs);
  const isFactorOn = block !== null && tick < lastLiveTick;
  const lastTick = min(
    untilTick,
    block ? block.startTick + FACTOR_BLOCK_TICKS - 1 : stage.endTick,
    isFactorOn ? lastLiveTick : Infinity,
    pool.rugs && !isRugged(pool, tick * TICK_MS) ? tickFrom(pool.endsAtMs) - 1 : Infinity
  );
  const leg = { stageTick: stage.startTick, block, factorShare: +isFactorOn, offset: 0 };
  const first = pointAt(leg, stage.walk, factor, tick);
  const logReturn = logReturnAt(pool, tick * TICK_MS);
  leg.offset = logReturn - first.logReturn;
  let last = pointAt(leg, stage.walk, factor, lastTick);
  // On the factor's clock a stage ends at no known tick, so the leg is halved until it fits.
  while (last.ownTick > stage.endTick - stage.startTick) {
    last = pointAt(leg, stage.walk, factor, floor((tick + last.tick) / 2));
  }
  return { leg, own: stage.walk, factor, first: { ...first, logReturn }, last };
}

/** Splits a span where its walk has a midpoint, which costs one draw instead of a descent. */
export function halvesOf(span: Span): [Span, Span] {
  const { leg, first, last } = span;
  const startTick = leg.block ? leg.block.startTick : leg.stageTick;
  const own = narrowed(span.own, first.ownTick, last.ownTick);
  const factor =
    span.factor && narrowed(span.factor, first.tick - startTick, last.tick - startTick);
  const middle = pointAt(leg, own, factor, startTick + middleOf(factor ?? own));
  return [
    { leg, own, factor, first, last: middle },
    { leg, own, factor, first: middle, last },
  ];
}
