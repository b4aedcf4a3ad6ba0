import { hash, normal } from '@/lib/market/sample/portableMath';
import { TICKS_PER_DAY, TICKS_PER_HOUR } from '@/lib/market/sample/time';

const { sqrt } = Math;

const [CLUSTER_FROM_TICKS, CLUSTER_TO_TICKS] = [TICKS_PER_HOUR, 4 * TICKS_PER_DAY];

/** How far from even a span's variance is split. Most clustering is between an hour and days. */
function tiltFor(spanTicks: number): number {
  if (spanTicks > CLUSTER_TO_TICKS) return 0.08;
  return spanTicks > CLUSTER_FROM_TICKS ? 0.27 : 0.1;
}

/** A span of a random walk whose two ends are known. Its ticks count from the walk's start. */
export interface Bridge {
  seed: number;
  from: number;
  to: number;
  /** The move and the variance from one end to the other. */
  move: number;
  variance: number;
  /** The walk's log return and variance up to `from`. */
  logReturn: number;
  spentVariance: number;
}

/** A walk that lasts `lengthTicks` and then rests. Only its end is drawn yet. */
export function wholeWalk(seed: number, hourlySd: number, lengthTicks: number): Bridge {
  const variance = (hourlySd * hourlySd * lengthTicks) / TICKS_PER_HOUR;
  const move = sqrt(variance) * normal(seed, 0);
  return { seed, from: 0, to: lengthTicks, move, variance, logReturn: 0, spentVariance: 0 };
}

export const middleOf = ({ from, to }: Bridge): number => (from + to) >>> 1;

/**
 * The shortest part of a bridge that holds both ticks. Given one tick twice, it starts there.
 *
 * The midpoint is drawn, then that of whichever half holds the ticks, and so on down, so the cost
 * is the logarithm of the length. Each split gives one half more of the variance, which clusters
 * volatility and fattens the tails. Half the variance so far is subtracted, which leaves the price
 * itself with no expected gain.
 */
export function narrowed(bridge: Bridge, firstTick: number, lastTick: number): Bridge {
  const { seed } = bridge;
  let { from, to, move, variance, logReturn, spentVariance } = bridge;
  if (firstTick >= to) {
    logReturn += move - variance / 2;
    spentVariance += variance;
    return { seed, from: to, to, move: 0, variance: 0, logReturn, spentVariance };
  }
  while (from < lastTick && to - from > 1) {
    const middle = (from + to) >>> 1;
    if (firstTick < middle && middle < lastTick) break;
    const tilt = tiltFor(to - from);
    const share = (middle - from) / (to - from) + (hash(seed, -middle) & 1 ? tilt : -tilt);
    const earlyVariance = share * variance;
    const earlyMove = share * move + sqrt(earlyVariance * (1 - share)) * normal(seed, middle);
    if (firstTick < middle) {
      to = middle;
      move = earlyMove;
      variance = earlyVariance;
    } else {
      logReturn += earlyMove - earlyVariance / 2;
      spentVariance += earlyVariance;
      from = middle;
      move -= earlyMove;
      variance -= earlyVariance;
    }
  }
  return { seed, from, to, move, variance, logReturn, spentVariance };
}

export type Progress = Pick<Bridge, 'logReturn' | 'spentVariance'>;

export const progressAt = (bridge: Bridge, tick: number): Progress => narrowed(bridge, tick, tick);
