import { hash, normal } from '@/lib/market/sample/portableMath';
import { TICKS_PER_DAY, TICKS_PER_HOUR } from '@/lib/market/sample/time';

const { sqrt } = Math;

/** How far from even a span's variance is split. Most clustering is between an hour and days. */
function tiltFor(spanTicks: number): number {
  if (spanTicks > 4 * TICKS_PER_DAY) return 0.08;
  return spanTicks > TICKS_PER_HOUR ? 0.27 : 0.1;
}

export interface Progress {
  logReturn: number;
  /** How much of the walk's variance has been spent, from 0 to 1. */
  spentShare: number;
}

const NOT_STARTED: Progress = { logReturn: 0, spentShare: 0 };

/**
 * The state after `elapsedTicks` of a random walk that lasts `lengthTicks` and then rests.
 *
 * The walk's end is drawn first, then the midpoint of whichever half holds the tick, and so on
 * down (a Brownian bridge), so the cost is the logarithm of the length. Each split gives one half
 * more of the variance, which clusters volatility and fattens the tails. Half the variance so far
 * is subtracted, which leaves the price itself with no expected gain.
 */
export function walk(
  seed: number,
  hourlySd: number,
  lengthTicks: number,
  elapsedTicks: number
): Progress {
  if (elapsedTicks <= 0) return NOT_STARTED;
  const totalVariance = (hourlySd * hourlySd * lengthTicks) / TICKS_PER_HOUR;
  let variance = totalVariance;
  let move = sqrt(variance) * normal(seed, 0);
  if (elapsedTicks >= lengthTicks) return { logReturn: move - variance / 2, spentShare: 1 };

  let logReturn = 0;
  let spentVariance = 0;
  let from = 0;
  let to = lengthTicks;
  while (from < elapsedTicks) {
    const middle = (from + to) >>> 1;
    const tilt = tiltFor(to - from);
    const share = (middle - from) / (to - from) + (hash(seed, -middle) & 1 ? tilt : -tilt);
    const earlyVariance = share * variance;
    const earlyMove = share * move + sqrt(earlyVariance * (1 - share)) * normal(seed, middle);
    if (elapsedTicks < middle) {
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
  return { logReturn, spentShare: spentVariance / totalVariance };
}
