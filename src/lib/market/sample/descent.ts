import { quotedTickFrom } from '@/lib/market/sample/feeds';
import { halvesOf, type Point, type Span, spanFrom } from '@/lib/market/sample/legs';
import type { SamplePool } from '@/lib/market/sample/types';

/**
 * A walk from a to b with variance v passes a level L beyond both with a chance of
 * exp(−2(L−a)(L−b)/v). At this many variances, that is under one in ten billion.
 */
const FULL_REACH = 12;
/** The likeliest spans go first. What is found in them rules out many of the others. */
const REACHES = [1, FULL_REACH];

/** What is looked for: ticks up to `lastTick` whose log return is outside low to high. */
export interface Watch {
  low: number;
  high: number;
  lastTick: number;
}

function mayLeave({ low, high }: Watch, { first, last }: Span, variances: number): boolean {
  const reach = variances * (last.variance - first.variance);
  const [a, b] = [first.logReturn, last.logReturn];
  const staysBelow = a < high && b < high && (high - a) * (high - b) > reach;
  const staysAbove = a > low && b > low && (a - low) * (b - low) > reach;
  return reach > 0 && !(staysBelow && staysAbove);
}

/**
 * Calls `onOutside` for the quoted ticks that the watch looks for, without reading the others.
 * They come in no set order, and `onOutside` may widen or shorten the watch as they do.
 */
export function descend(
  pool: SamplePool,
  firstTick: number,
  watch: Watch,
  onOutside: (point: Point) => void
): void {
  function read(point: Point): void {
    const { tick, logReturn } = point;
    const isOutside = logReturn < watch.low || logReturn > watch.high;
    if (isOutside && tick <= watch.lastTick && quotedTickFrom(pool, tick) === tick)
      onOutside(point);
  }

  let queue: Span[] = [];
  for (let tick = firstTick; tick <= watch.lastTick;) {
    const span = spanFrom(pool, tick, watch.lastTick);
    read(span.first);
    read(span.last);
    queue.push(span);
    tick = span.last.tick + 1;
  }
  for (const reach of REACHES) {
    const passedOver: Span[] = [];
    for (const span of queue) {
      if (span.last.tick - span.first.tick < 2 || span.first.tick >= watch.lastTick) continue;
      if (!mayLeave(watch, span, reach)) passedOver.push(span);
      else if (quotedTickFrom(pool, span.first.tick + 1) < span.last.tick) {
        const halves = halvesOf(span);
        read(halves[0].last);
        queue.push(halves[0], halves[1]);
      }
    }
    queue = passedOver;
  }
}
